import { hashOf, statementText, type Statement } from '@charity/rules/fund/statement';
import { paidDraft, sampleFigures } from '@charity/rules/fund/testing/sampleMonth';
import { HOUSE_IDS } from '@charity/rules/houses';
import { CSV_HEADER, csvLines } from '@charity/rules/transparency/csv';
import { pageOf } from '@charity/rules/transparency/pages';

/** Answers the app as a server with one published month would. Returns the files by path, for a test to alter. */
export function serveDecember() {
  const place = { sequence: 1, month: '2026-12', revision: 1 };
  const statement: Statement = {
    ...sampleFigures(paidDraft),
    ...place,
    format: 1,
    previousHash: null,
    kind: 'original',
    reason: null,
    publishedAt: '2027-01-05T10:00:00.000Z',
  };
  const hash = hashOf(statementText(statement));
  const page = pageOf([], { ...statement, hash }, new Map());
  const files = {
    '': { months: [page.latest], unpublishedMonths: [], currentMonth: '2027-01' },
    '/2026-12': page,
    '/statements': { statements: [{ ...place, hash }], takenDown: [] },
    '/statements/1': statementText(statement),
    '/donations.csv': CSV_HEADER + csvLines({ ...statement, hash }),
    '/donations.json': { statements: [{ hash, statement }] },
    ...Object.fromEntries(HOUSE_IDS.map((houseId) => [`/proofs/${hashOf(houseId)}`, houseId])),
  };
  const realFetch = fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const file = files[/\/transparency([^?]*)/.exec(url)?.[1]];
    if (file === undefined) return realFetch(url, options);
    return typeof file === 'string' ? new Response(file) : Response.json(file);
  });
  return files;
}
