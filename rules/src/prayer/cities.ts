import type { Language } from '../format';

/** The bundled list, most populous first, in columns because they compress far better than rows. */
export interface CityTable {
  names: string[];
  /** Other spellings, parted by commas. */
  aliases: string[];
  /** Thousandths of a degree. */
  lats: number[];
  lons: number[];
  /** Indexes into `areas`. */
  areaOf: number[];
  areas: { region: string; regionCode?: string; county?: string; countryCode: string; timeZone: string }[];
  /** The cities under the first part of a postcode: a French department's digits, or a British area's letters. */
  postalAreas: Record<string, number[]>;
  countries: Record<string, Record<Language, string>>;
}

export interface City {
  id: number;
  /** As the user spelt it, where that is one of its names. */
  name: string;
  /** Its name in the list. */
  mainName: string;
  county?: string;
  region: string;
  countryCode: string;
  country: Record<Language, string>;
  lat: number;
  lon: number;
  timeZone: string;
}

export function cityAt(table: CityTable, id: number): City {
  const [name, lat, lon] = [table.names[id], table.lats[id], table.lons[id]];
  const area = table.areas[table.areaOf[id] ?? -1];
  const country = area && table.countries[area.countryCode];
  if (name === undefined || lat === undefined || lon === undefined || !area || !country) {
    throw new RangeError(`The city list has no entry ${id}.`);
  }
  return { id, name, mainName: name, ...area, country, lat: lat / 1000, lon: lon / 1000 };
}

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ə: 'a', þ: 'th', ة: 'ه', ى: 'ي',
  ی: 'ي', ک: 'ك',
}; // prettier-ignore

/** Lower-case words without accents or punctuation, and with "St" spelt out. */
export function foldedWords(text: string): string[] {
  const lower = text.toLowerCase();
  // Most names are plain ASCII, many one word, and normalising them all is slow on a phone.
  if (/^[a-z]+$/.test(lower)) return [lower];
  const plain = /^[ -~]*$/.test(lower)
    ? lower
    : lower
        .normalize('NFD')
        .replace(/[\u0300-\u036f\u0640\u064b-\u065f\u02bb-\u02bf‘’]/g, '')
        .replace(/[^ -~]/g, (letter) => PLAIN[letter] ?? letter);
  return plain
    .replace(/\bst(e?)(?=[ .-]+\w)/g, 'saint$1')
    .split(/[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/)
    .filter(Boolean);
}

export const fold = (text: string) => foldedWords(text).join('');
