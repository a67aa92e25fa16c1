import { errorReply } from '@charity/rules/contract/errors';
import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { routes } from '.';
import { startAppleStandIn } from '../testing/apple';
import { buildCommunity, thenUndo, type Community } from '../testing/community';
import { EVERY_ROUTE, requestOf } from '../testing/everyRoute';
import type { Input } from '../testing/routeRows/row';
import { startTestServer, type TestServer } from '../testing/server';

const SEED = 2027;
/** Raise it to try every combination, which takes a minute or so. */
const CASES_PER_ROUTE = Number(process.env.MALFORMED_CASES ?? 40);

const ODD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '%', '\\', "'; --", '__proto__', 'constructor', '🏃', 'ليلى', 'x'.repeat(3000)],
  ...['-1', '0', '1e99', '9'.repeat(30), 'NaN', '0.001', '1,2,3', '~', '~~~~~~~~~~~~', '1_x', 'e30', 'W10'],
  ...['2000-01', '2999-12', '0000-01-01', '9999-12-31', '2027-02-30', 'Mars/Olympus', '+23:59', 'Etc/GMT+12'],
  ...['2000-01-01T00:00:00+23:59', '2999-12-31T23:59:59.999999-23:59', '2027-01-15T12:00:00Z'],
  ...['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-4fff-bfff-ffffffffffff', '0'.repeat(64)],
];
const ODD_NUMBERS = [-1, 0, 1, 0.5, 1e-9, 100_000, 2_000_000, 2 ** 31, 2 ** 53 - 1, 1e308];
const ODD_SHAPES = [undefined, null, true, [], {}, [null], [[]], [0, 0, 499_999], { toString: 1 }, '\ud800'];

const BROKEN_BODIES: [type: string, payload: string][] = [
  ['application/json', '{"a":'],
  ['application/json', '{"__proto__":{"isOperator":true}}'],
  ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['text/plain', 'hello'],
  ['nonsense', 'hello'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', '--x--'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
  ],
];

let apple: Awaited<ReturnType<typeof startAppleStandIn>>;
let server: TestServer;
let community: Community;
beforeAll(async () => {
  apple = await startAppleStandIn();
  server = await startTestServer({ env: apple.env });
  community = await buildCommunity(server);
});
afterAll(() => server.close().then(apple.close));

function pathsIn(value: unknown, path: string[]): string[][] {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => pathsIn(child, [...path, key]))];
}

function replaced(whole: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
    [key]: replaced(whole?.[key], rest, value),
  });
}

/** A valid request with one part spoiled gets past the first checks, and so reaches the deeper ones. */
function spoiled(route: string, valid: Input): InjectOptions[] {
  const { endpoint } = routes.find(({ endpoint }) => `${endpoint.method} ${endpoint.path}` === route);
  const inUrl = [
    ...Object.keys(valid.params ?? {}).map((key) => ['params', key]),
    ...Object.keys(endpoint.query?.shape ?? {}).map((key) => ['query', key]),
  ];
  const inBody = valid.body ? pathsIn(valid.body, ['body']) : [];
  const changes = [
    ...[...inUrl, ...inBody].flatMap((path) => ODD_TEXT.map((value) => replaced(valid, path, value))),
    ...inBody.flatMap((path) => [...ODD_NUMBERS, ...ODD_SHAPES].map((value) => replaced(valid, path, value))),
    ...(valid.file ? [0, 9, 40, 70].map((length) => ({ file: valid.file.subarray(0, length) })) : []),
  ];
  const shuffled = fc.shuffledSubarray(changes, { minLength: changes.length });
  const [chosen] = fc.sample(shuffled, { seed: SEED, numRuns: 1 });
  return chosen.slice(0, CASES_PER_ROUTE).map((input) => requestOf(route, input));
}

test.each(EVERY_ROUTE)('%s never fails on a malformed request', async (route, statuses, input) => {
  const caller = statuses[2] === 200 ? community.owner : community.operator;
  const valid = input?.(community) ?? {};
  const base = requestOf(route, valid);
  const requests = [
    ...spoiled(route, valid),
    ...(base.method === 'GET' ? [] : BROKEN_BODIES).map(([type, payload]) => ({
      ...base,
      payload,
      headers: { 'content-type': type },
    })),
    { ...base, url: `${base.url}${base.url.includes('?') ? '&' : '?'}month=%ff&month=%00&cursor[]=1` },
    { ...base, headers: { ...base.headers, authorization: 'Bearer é%00' } },
  ];

  const failures: string[] = [];
  for (const request of requests) {
    const response = await thenUndo(server, () => caller.inject(request));
    const isClear = response.statusCode < 400 || errorReply.safeParse(response.json()).success;
    if (response.statusCode >= 500 || !isClear)
      failures.push(`${request.url} ${request.payload}`.slice(0, 600));
  }
  expect(failures).toEqual([]);
});
