import { cityAt, fold, foldedWords, type City, type CityTable } from './cities';

const MAX_RESULTS = 40;

interface Entry {
  key: string;
  id: number;
  kind: 'name' | 'alias' | 'laterWord';
}

/** Everything a city can be found by, filed under its first two letters in order of population. */
function buildIndex({ names, aliases }: CityTable): Map<string, Entry[]> {
  const index = new Map<string, Entry[]>();
  function file(under: string, entry: Entry) {
    const entries = index.get(under);
    if (entries) entries.push(entry);
    else index.set(under, [entry]);
  }
  function add(key: string, id: number, kind: Entry['kind']) {
    const entry = { key, id, kind };
    if (key.length > 1) file(key.slice(0, 2), entry);
    // One letter says too little to search other spellings by.
    if (kind === 'name') file(key.charAt(0), entry);
  }
  names.forEach((name, id) => {
    const words = foldedWords(name);
    words.forEach((_, from) => add(words.slice(from).join(''), id, from === 0 ? 'name' : 'laterWord'));
    for (const alias of aliases[id]?.match(/\S+/g) ?? []) add(alias, id, 'alias');
  });
  return index;
}

/** What people type for a country besides its name and its ISO code. */
const COUNTRY_NICKNAMES: Record<string, string> = { GB: 'uk', US: 'usa', AE: 'uae', SA: 'ksa', TR: 'turkey' };

/** Indexes the list once, and returns a search for "trappes", "La Mecque", "st denis" or "Paris, Texas". */
export function createCitySearch(table: CityTable): (typed: string) => City[] {
  const index = buildIndex(table);
  const areaKeys = table.areas.map(({ region, countryCode }) =>
    [
      region,
      countryCode,
      COUNTRY_NICKNAMES[countryCode] ?? '',
      ...Object.values(table.countries[countryCode] ?? {}),
    ].map(fold),
  );
  const liesIn = (id: number, area: string) =>
    areaKeys[table.areaOf[id] ?? -1]?.some((key) => key.startsWith(area));

  /** Whole names in any spelling first, then names that begin so, then other spellings and later words. */
  function find(name: string, area: string): number[] {
    const [whole, begun, other]: [number[], number[], number[]] = [[], [], []];
    for (const { key, id, kind } of index.get(name.slice(0, 2)) ?? []) {
      if (!key.startsWith(name) || (area && !liesIn(id, area))) continue;
      if (key === name && kind !== 'laterWord') whole.push(id);
      else if (kind !== 'name') other.push(id);
      else if (begun.length < MAX_RESULTS) begun.push(id);
    }
    const ids = new Set<number>();
    for (const id of whole.concat(begun, other)) if (ids.add(id).size === MAX_RESULTS) break;
    return [...ids];
  }

  return (typed) => {
    const words = foldedWords(typed.slice(0, 100));
    // Words that fit no city's name are tried as its region or country.
    for (let cut = words.length; cut > 0; cut--) {
      const ids = find(words.slice(0, cut).join(''), words.slice(cut).join(''));
      if (ids.length > 0) return ids.map((id) => cityAt(table, id));
    }
    return [];
  };
}
