import isEqual from 'fast-deep-equal';

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The fields that name an item of a list. An item with none, such as one not saved yet, is known by its content. */
const ID_FIELDS = ['id', 'sessionId', 'sha256'];

function idOf(item: unknown): string {
  return JSON.stringify((isRecord(item) && ID_FIELDS.map((field) => item[field]).find(Boolean)) || item);
}

const byId = (items: unknown[]) => new Map(items.map((item) => [idOf(item), item]));

/** An item that one side removed stays only if the other side edited it. */
function rebaseList(base: unknown[], typed: unknown[], latest: unknown[]): unknown[] {
  const [before, mine, theirs] = [byId(base), byId(typed), byId(latest)];
  return [...new Set([...theirs.keys(), ...mine.keys()])].flatMap((id) => {
    if (mine.has(id) && theirs.has(id)) return [rebase(before.get(id), mine.get(id), theirs.get(id))];
    const item = mine.get(id) ?? theirs.get(id);
    return isEqual(item, before.get(id)) ? [] : [item];
  });
}

/** Lays what was typed over newer saved values. Fields and list items that were left alone follow the newer ones. */
export function rebase<Values>(base: unknown, typed: unknown, latest: Values): Values {
  if (typed === undefined || isEqual(base, typed)) return latest;
  if (Array.isArray(base) && Array.isArray(typed) && Array.isArray(latest))
    return rebaseList(base, typed, latest) as Values;
  if (!isRecord(base) || !isRecord(typed) || !isRecord(latest)) return typed as Values;
  return Object.fromEntries(
    Object.entries(latest).map(([key, value]) => [key, rebase(base[key], typed[key], value)]),
  ) as Values;
}
