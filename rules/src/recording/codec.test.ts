import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { asStored, ChunkWriter, readChunk } from './codec';
import { type Entry, MARKS } from './fix';
import { measureEntries } from './replay';
import { course } from './testing/courses';

function write(entries: Entry[]): string {
  const writer = new ChunkWriter();
  entries.forEach((entry) => writer.add(entry));
  return writer.text;
}

it('gives back exactly what was measured', () => {
  const number = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  const maybe = (limit: number) => fc.option(number(limit), { nil: undefined });
  const t = fc.integer({ min: 0, max: 4e12 });
  const fix = fc.record({
    t,
    lat: number(90),
    lon: number(180),
    accuracyM: maybe(30),
    altitudeM: maybe(9000),
    speedMps: maybe(300),
    receivedAt: fc.option(t, { nil: undefined }),
  });
  const mark = fc.record({ mark: fc.constantFrom(...MARKS), t });
  const entries = fc.array(fc.oneof(fix.map(asStored), mark));
  fc.assert(
    fc.property(entries, (some) => void expect(readChunk(write(some))).toEqual(some)),
    { seed: 1 },
  );
});

it('keeps what precedes a damaged entry', () => {
  const fixes = course([4, 1, 1]).map(asStored);
  expect(readChunk(`${write(fixes)};rs,\u0000;rs,1,1,0,`)).toEqual(fixes);
});

it('opens a recording stored by release 1.0.0 whole', () => {
  const chunks = readFileSync(new URL('fixtures/chunks-1.0.0.txt', import.meta.url), 'utf8').split('\n');
  const entries = chunks.flatMap(readChunk);
  expect(entries).toHaveLength(405);
  const totals = measureEntries('run', entries[0]!.t, entries);
  expect(totals).toMatchObject({ distanceM: 1200, movingSeconds: 400, splitSeconds: [333] });
  expect(totals.route).toHaveLength(2);
});
