import isEqual from 'fast-deep-equal';

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Lays what was typed over newer saved values. Fields that were left alone follow the newer ones; a list counts as one field. */
export function rebase<Values>(base: unknown, typed: unknown, latest: Values): Values {
  if (typed === undefined || isEqual(base, typed)) return latest;
  if (!isRecord(base) || !isRecord(typed) || !isRecord(latest)) return typed as Values;
  return Object.fromEntries(
    Object.entries(latest).map(([key, value]) => [key, rebase(base[key], typed[key], value)]),
  ) as Values;
}
