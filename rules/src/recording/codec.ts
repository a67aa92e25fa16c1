import { type Entry, type Fix, MARKS } from './fix';

/*
 * A chunk is entries parted by ";". A mark is "!", its name, "," and its time. A fix is seven base-36 integers
 * parted by ",": milliseconds, latitude and longitude in 1e-7 degrees, accuracy and altitude in decimetres,
 * speed in centimetres a second, and the milliseconds of its arrival. Release 1.0.0 wrote only the first five.
 * Each is the change since the previous fix of the chunk; a missing value is left empty.
 * Phones hold recordings in this format, so every later release must read it.
 */
const FIELDS = [
  ['t', 1],
  ['lat', 1e7],
  ['lon', 1e7],
  ['accuracyM', 10],
  ['altitudeM', 10],
  ['speedMps', 100],
  ['receivedAt', 1],
] as const;
const RADIX = 36;
const FIX_FORMAT = /^-?[0-9a-z]+(,-?[0-9a-z]+){2}((,(-?[0-9a-z]+)?){2}){1,2}$/;

function mapFields(valueOf: (field: (typeof FIELDS)[number], index: number) => number | undefined): Fix {
  const [t = NaN, lat = NaN, lon = NaN, accuracyM, altitudeM, speedMps, receivedAt] = FIELDS.map(valueOf);
  return { t, lat, lon, accuracyM, altitudeM, speedMps, receivedAt };
}

/** A fix as storage will give it back. Measure this one, so that a replay gives the very same figures. */
export function asStored(fix: Fix): Fix {
  const stored = mapFields(([name, scale]) => {
    const value = fix[name];
    // Adding 0 turns -0 into 0, as the text does.
    return value !== undefined && Number.isFinite(value) ? Math.round(value * scale) / scale + 0 : undefined;
  });
  // Never stored, but the recorder must see it to refuse the fix.
  return fix.mocked ? { ...stored, mocked: true } : stored;
}

/** Builds one chunk, an entry at a time. It takes fixes that have been through `asStored`. */
export class ChunkWriter {
  text = '';
  count = 0;
  private readonly previous = FIELDS.map(() => 0);

  add(entry: Entry): void {
    const encoded =
      'mark' in entry ? `!${entry.mark},${Math.round(entry.t).toString(RADIX)}` : this.delta(entry);
    this.text += this.count++ === 0 ? encoded : `;${encoded}`;
  }

  private delta(fix: Fix): string {
    return FIELDS.map(([name, scale], index) => {
      const value = fix[name];
      if (value === undefined) return '';
      const change = Math.round(value * scale) - (this.previous[index] ?? 0);
      this.previous[index] = Math.round(value * scale);
      return change.toString(RADIX);
    }).join(',');
  }
}

/** Reads up to the first damaged entry, since the fixes after it are relative to it. */
export function readChunk(text: string): Entry[] {
  const entries: Entry[] = [];
  const previous = FIELDS.map(() => 0);
  for (const encoded of text.split(';')) {
    const parts = encoded.split(',');
    const mark = MARKS.find((name) => parts[0] === `!${name}`);
    if (mark && parts[1]) {
      entries.push({ mark, t: parseInt(parts[1], RADIX) });
      continue;
    }
    if (!FIX_FORMAT.test(encoded)) break;
    entries.push(
      mapFields(([, scale], index) => {
        const part = parts[index];
        return part ? (previous[index] = (previous[index] ?? 0) + parseInt(part, RADIX)) / scale : undefined;
      }),
    );
  }
  return entries;
}
