import type { HouseId } from '@charity/rules/houses';

const shared = {
  /** A fill. Its label is `onBrand`; orange text and icons use `accent`. */
  brand: '#FF7A33',
  onBrand: '#111111',
  /** The paused pill, also labelled `onBrand`. */
  paused: '#FFD60A',
  gold: '#FFD700',
  silver: '#9CA3AF',
  bronze: '#CD7F32',
  veil: '#000000B3',
  onVeil: '#FFFFFF',
};

export const LIGHT = {
  ...shared,
  isDark: false,
  accent: '#B23F08',
  page: '#FAFAFA',
  card: '#FFFFFF',
  inset: '#F1F1F1',
  insetStrong: '#E5E5E5',
  outline: '#E5E5E5',
  fieldEdge: '#767676',
  text: '#111111',
  muted: '#525252',
  faint: '#666666',
  good: '#046C4E',
  caution: '#92400E',
  bad: '#B91C1C',
  houses: { orphan: '#6D28D9', water: '#0B63A5', nature: '#166B34', sick: '#B4185A' } as Record<
    HouseId,
    string
  >,
};
export type Palette = typeof LIGHT;

export const DARK: Palette = {
  ...shared,
  isDark: true,
  accent: '#FF7A33',
  page: '#050505',
  card: '#121212',
  inset: '#1A1A1A',
  insetStrong: '#262626',
  outline: '#2A2A2A',
  fieldEdge: '#757575',
  text: '#F5F5F5',
  muted: '#A3A3A3',
  faint: '#949494',
  good: '#34D399',
  caution: '#FFB84D',
  bad: '#F87171',
  houses: { orphan: '#B79CFF', water: '#5CBDF7', nature: '#5BD68A', sick: '#FB8DB8' },
};

/** The colours that text may take. */
export type Tone = 'text' | 'muted' | 'faint' | 'accent' | 'good' | 'caution' | 'bad' | 'onBrand' | 'onVeil';

/** A faint wash of a six-digit colour, for badges, discs and chosen rows. */
export function tint(color: string, opacity = 0.1): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
