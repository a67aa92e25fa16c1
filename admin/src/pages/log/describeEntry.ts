import { id, month } from '@charity/rules/contract/fields';
import type { AuditEntry } from '@charity/rules/contract/operators';
import { pledgedDays, type Pledges } from '@charity/rules/fund/pledge';
import { HOUSE_NAMES } from '@charity/rules/houses';
import { formatMonth } from '../../utils/dates';
import { isRecord } from '../../utils/rebase';
import { capitalized } from '../../utils/words';

const NAMES: Record<string, string> = {
  ...HOUSE_NAMES,
  houseId: 'House',
  revenueAmount: 'revenue',
  solidaireRevenueAmount: 'Solidaire part',
  poolAmount: 'pool',
  baseSharePct: 'base rate (%)',
  solidaireExtraPct: 'Solidaire extra rate (%)',
  ptsPerKmRun: 'points per kilometre',
  paceBonusPts: 'pace bonus',
  streakBonusPts: 'streak bonus',
  planBonusPct: 'plan bonus (%)',
  sizeBytes: 'bytes',
  useCurrentSettings: 'uses current settings',
  useCurrentRates: 'uses current rates',
  useCurrentPartners: 'uses current partners',
  pledges: 'publish within (days)',
  addedCount: 'periods added',
  late_payment: 'late payment',
};
const BOOKKEEPING = ['id', 'version'];

const inWords = (key: string) => NAMES[key] ?? key.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

/** Every value with the words that lead to it, such as ["Partners, Water House, name", "Wells for All"]. */
function flatten(value: unknown, path: string[] = []): [string, string][] {
  const key = path.at(-1) ?? '';
  const line = (text: string): [string, string][] =>
    text ? [[capitalized(path.map(inWords).join(', ')), text]] : [];
  if (BOOKKEEPING.includes(key)) return [];
  if (key === 'pledges') return line(String(pledgedDays(value as Pledges) ?? ''));
  if (isRecord(value))
    return Object.entries(value).flatMap(([inner, each]) => flatten(each, [...path, inner]));
  if (Array.isArray(value)) {
    const proofs = value.filter(isRecord);
    return line(
      proofs.map(({ fileName, sha256 }) => `${String(fileName)} (${String(sha256).slice(0, 8)})`).join(', '),
    );
  }
  if (typeof value === 'boolean') return line(value ? 'yes' : 'no');
  if (typeof value === 'number') return line(String(value));
  if (typeof value !== 'string') return [];
  return line(key === 'houseId' || key === 'kind' ? inWords(value) : value);
}

const SETTINGS = { label: 'Settings', to: '/settings' };
const PAGES: Record<string, typeof SETTINGS> = {
  fund: SETTINGS,
  points: SETTINGS,
  prices: SETTINGS,
  operator: { label: 'Legal', to: '/legal' },
  subscribers: { label: 'Subscribers', to: '/subscribers' },
};

function subjectOf({ action, subject, subjectName, runner }: AuditEntry): { label: string; to?: string } {
  if (month.safeParse(subject).success) return { label: formatMonth(subject), to: `/months/${subject}` };
  if (runner) return { label: runner.displayName, to: `/runners/${runner.id}` };
  if (action.startsWith('program')) return { label: subjectName ?? subject, to: `/programs/${subject}` };
  if (action.startsWith('proof')) return { label: subjectName ?? 'A file in no payment' };
  if (!id.safeParse(subject).success) return PAGES[subject] ?? { label: subject };
  return { label: action.startsWith('activity') ? 'A deleted activity' : 'A deleted account' };
}

/** An entry as people read it: what was done, to what, the values that changed, and the other facts. */
export function describeEntry(entry: AuditEntry) {
  const { before, after, ...rest } = entry.details;
  const activity = entry.runner && entry.subjectName;
  const [old, now] = [new Map(flatten(before)), new Map(flatten(after))];
  const changedLabels = before
    ? [...new Set([...old.keys(), ...now.keys()])].filter((label) => old.get(label) !== now.get(label))
    : [];
  return {
    title: capitalized(entry.action.replace('point_config', 'point_parameters').replaceAll('_', ' ')),
    subject: subjectOf(entry),
    changes: changedLabels.map((label) => ({
      label,
      before: old.get(label) ?? null,
      after: now.get(label) ?? null,
    })),
    facts: [...now].filter(([label]) => !before || label === 'House').concat(flatten({ activity, ...rest })),
  };
}
