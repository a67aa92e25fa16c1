import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 } as const;
export const GUTTER = SPACE.xl;
export const RADIUS = { sm: 10, md: 14, lg: 18, xl: 24, pill: 999 } as const;
/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

type Weight = 400 | 600 | 700 | 800 | 900;

/** Android cannot pick a weight within a bundled family, so each weight is a family of its own. */
export const fontFamily = (weight: Weight) => `Inter${weight}`;

const face = (fontSize: number, lineHeight: number, weight: Weight, letterSpacing = 0): TextStyle => ({
  fontFamily: fontFamily(weight),
  fontSize,
  lineHeight,
  letterSpacing,
});
const figures = (...args: Parameters<typeof face>): TextStyle => ({
  ...face(...args),
  fontVariant: ['tabular-nums'],
});

export const TYPE = {
  countdown: figures(160, 176, 900),
  hero: figures(56, 64, 900, -2),
  display: figures(48, 54, 900, -1.5),
  headline: face(28, 34, 900, -0.6),
  figure: figures(24, 30, 900, -0.5),
  stat: figures(20, 26, 800, -0.3),
  liveStat: figures(38, 42, 900, -1.2),
  timer: figures(72, 76, 900, -2.5),
  live: figures(104, 108, 900, -4),
  value: figures(15, 20, 800),
  title: face(20, 26, 700, -0.2),
  heading: face(17, 22, 700),
  strong: face(15, 20, 600),
  body: face(15, 22, 400),
  label: face(13, 18, 600),
  small: face(13, 18, 400),
  section: { ...face(13, 18, 700, 0.8), textTransform: 'uppercase' },
  caption: face(11, 15, 600),
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPE;

/** A second tap this soon and this near is the same tap. */
export const DOUBLE_TAP = { withinMs: 500, radius: 24 };
