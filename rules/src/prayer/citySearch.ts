import { toLatinDigits } from '../digits';
import { cityAt, fold, foldedWords, type City, type CityTable } from './cities';
import { buildCityIndex, type CityEntry } from './cityIndex';

const MAX_RESULTS = 40;
const MAX_WORDS = 8;

/** What people type for a country besides its name and its ISO code. */
const COUNTRY_NICKNAMES: Record<string, string> = { GB: 'uk', US: 'usa', AE: 'uae', SA: 'ksa', TR: 'turkey' };

/** "93" of 93200, "974" of 97400, and "bd" of BD1 or BD11AA. */
const POSTAL_AREA = /^(?:97\d(?=(?:\d\d)?$)|\d\d(?=(?:\d{3})?$)|[a-z]{1,2}(?=\d[a-z\d]?(?:\d[a-z]{2})?$))/;

const hasDigit = (word: string) => /\d/.test(word);

/** Whether the text is some of these names run together, the last perhaps unfinished: "texasus". */
const isMadeOf = (text: string, names: string[]): boolean =>
  names.some(
    (name) => name.startsWith(text) || (text.startsWith(name) && isMadeOf(text.slice(name.length), names)),
  );

/** Indexes the list once, and returns a search for "trappes", "La Mecque", "Houston TX" or "75015 Paris". */
export function createCitySearch(table: CityTable): (typed: string) => City[] {
  const index = buildCityIndex(table);
  const areaNames = table.areas.map(({ region, regionCode = '', county = '', countryCode }) =>
    [region, regionCode, county, countryCode, COUNTRY_NICKNAMES[countryCode] ?? '']
      .concat(Object.values(table.countries[countryCode] ?? {}))
      .map(fold)
      .filter(Boolean),
  );
  const areaNamesOf = (id: number) => areaNames[table.areaOf[id] ?? -1] ?? [];
  const entriesFor = (name: string) => index.get(name.slice(0, 2)) ?? [];

  /** Whole names in any spelling first, then names that begin so, then other spellings and later words. */
  function find(name: string, area: string): CityEntry[] {
    const [exact, whole, begun, other]: [CityEntry[], CityEntry[], CityEntry[], CityEntry[]] = [
      [],
      [],
      [],
      [],
    ];
    for (const entry of entriesFor(name)) {
      const { key, id, kind } = entry;
      if (!key.startsWith(name) || (area && !isMadeOf(area, areaNamesOf(id)))) continue;
      // "MI" is Michigan before it is the start of Mississippi.
      if (key === name && kind !== 'laterWord') (areaNamesOf(id).includes(area) ? exact : whole).push(entry);
      else if (kind !== 'name') other.push(entry);
      else if (begun.length < MAX_RESULTS) begun.push(entry);
    }
    return exact.concat(whole, begun, other);
  }

  function findIn(words: string[]): CityEntry[] {
    // Words that fit no city's name are tried as its county, region or country.
    for (let cut = words.length; cut > 0; cut--) {
      const found = find(words.slice(0, cut).join(''), words.slice(cut).join(''));
      if (found.length > 0) return found;
    }
    // Failing that they may be a street or district that the list lacks, so any whole name among them will do.
    const found: CityEntry[] = [];
    for (let length = words.length - 1; length > 0; length--) {
      for (let from = 0; from + length <= words.length; from++) {
        const name = words.slice(from, from + length).join('');
        const isNamed = ({ key, kind }: CityEntry) => key === name && kind !== 'laterWord';
        if (name.length > 2) found.push(...entriesFor(name).filter(isNamed));
      }
    }
    return found;
  }

  return (typed) => {
    const words = foldedWords(toLatinDigits(typed.slice(0, 100))).slice(0, MAX_WORDS);
    // A house number can pass for a department, so the longest code is the one that counts.
    const [postcode = ''] = words
      .filter((word) => POSTAL_AREA.test(word))
      .sort((a, b) => b.length - a.length);
    const [postalArea] = POSTAL_AREA.exec(postcode) ?? [];
    const posted = (postalArea && table.postalAreas[postalArea]) || [];
    const named = findIn(words.filter((word) => !hasDigit(word)));
    if (named.length === 0) return posted.slice(0, MAX_RESULTS).map((id) => cityAt(table, id));

    const cities = new Map<number, City>();
    const postedFirst =
      posted.length > 0 ? named.filter(({ id }) => posted.includes(id)).concat(named) : named;
    for (const { id, spelling } of postedFirst) {
      if (!cities.has(id)) cities.set(id, { ...cityAt(table, id), name: spelling });
      if (cities.size === MAX_RESULTS) break;
    }
    return [...cities.values()];
  };
}
