import { fold, foldedWords, type CityTable } from './cities';

export interface CityEntry {
  key: string;
  id: number;
  kind: 'name' | 'alias' | 'laterWord';
  /** The name to show for a city found by this entry. */
  spelling: string;
}

const ARABIC_ARTICLE = 'ال';

/** Everything a city can be found by, filed under its first two letters in order of population. */
export function buildCityIndex({ names, aliases }: CityTable): Map<string, CityEntry[]> {
  const index = new Map<string, CityEntry[]>();
  function file(under: string, entry: CityEntry) {
    const entries = index.get(under);
    if (entries) entries.push(entry);
    else index.set(under, [entry]);
  }
  function add(key: string, id: number, kind: CityEntry['kind'], spelling: string) {
    const entry = { key, id, kind, spelling };
    if (key.length > 1) file(key.slice(0, 2), entry);
    // One letter says too little to search other spellings by.
    if (kind === 'name') file(key.charAt(0), entry);
  }
  names.forEach((name, id) => {
    const words = foldedWords(name);
    words.forEach((_, from) => add(words.slice(from).join(''), id, from === 0 ? 'name' : 'laterWord', name));
    for (const alias of aliases[id]?.match(/[^,]+/g) ?? []) {
      const key = fold(alias);
      add(key, id, 'alias', alias);
      if (key.startsWith(ARABIC_ARTICLE)) add(key.slice(ARABIC_ARTICLE.length), id, 'laterWord', alias);
    }
  });
  return index;
}
