import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import * as calls from '../contract/transparency';
import { checkSums } from '../fund/checkSums';
import { statement, statementText } from '../fund/statement';
import { csvLines } from './csv';
import { pageOf, type Sealed, type TakeDowns } from './pages';
import { CannotVerify, parsed, type PublicServer } from './publicServer';

// Each check returns what it found wrong, in English.

const jsonDownload = z.object({ statements: z.array(z.object({ hash: z.string(), statement })) });
const anyFormat = z.object({ format: z.int().min(1) });

/** Each pair is a claim that should hold, and what to say if it does not. */
const failed = (...claims: [holds: boolean, message: string][]) =>
  claims.filter(([holds]) => !holds).map(([, message]) => message);

export async function fetchStatement(server: PublicServer, { sequence, revision }: calls.ChainLink) {
  const file = await server.file(calls.getStatement, { params: { sequence } });
  const [text, what] = [file.text(), `revision ${revision}`];
  if (!statement.shape.format.safeParse(parsed(anyFormat, text, what).format).success) {
    throw new CannotVerify(
      'outdated',
      `Statement ${sequence} has a newer format. Check with a newer release.`,
    );
  }
  return { text, sealed: { ...parsed(statement, text, what), hash: await file.sha256() } };
}

/** `before` is the revision that it replaces. */
export function checkStatement(
  { sealed, text }: { sealed: Sealed; text: string },
  link: calls.ChainLink,
  links: calls.ChainLink[],
  before?: Sealed,
): string[] {
  const place = links.indexOf(link);
  const earlierCount = links.slice(0, place).filter(({ month }) => month === link.month).length;
  const { sequence, month, revision, hash } = sealed;
  return [
    ...failed(
      [hash === link.hash, 'it does not match its hash'],
      [text === statementText(sealed), 'it is not in canonical form'],
      [isEqual({ ...link, sequence, month, revision }, link), 'it is listed as another statement'],
      [sequence === place + 1 && revision === earlierCount + 1, 'a statement before it is missing'],
      [
        sealed.previousHash === (links[place - 1]?.hash ?? null),
        'it does not follow the statement before it',
      ],
      [(sealed.kind === 'original') === (revision === 1), 'only a first revision is an original'],
      [sealed.kind !== 'correction' || sealed.reason !== null, 'it is a correction with no reason'],
      [!before || isEqual(before.points, sealed.points), 'it changes the frozen points'],
    ),
    ...checkSums(sealed),
  ].map((message) => `revision ${link.revision}: ${message}`);
}

export async function checkProof(server: PublicServer, sha256: string): Promise<string[]> {
  const file = await server.file(calls.getProof, { params: { sha256 }, query: {} });
  return failed([(await file.sha256()) === sha256, `the proof ${sha256} does not match its hash`]);
}

/** The downloads for one month, or for all, must be what `statements` say. */
export async function checkDownloads(server: PublicServer, statements: Sealed[], month?: string) {
  const csv = (await server.file(calls.downloadCsv, { query: { month } })).text();
  const json = (await server.file(calls.downloadJson, { query: { month } })).text();
  const downloaded = parsed(jsonDownload, json, 'the JSON download').statements.map((entry) => ({
    ...entry.statement,
    hash: entry.hash,
  }));
  const latest = [...new Map(statements.map((sealed) => [sealed.month, sealed])).values()];
  const lines = latest.sort((a, b) => (a.month < b.month ? 1 : -1)).map(csvLines);
  return failed(
    [csv.replace(/^.*\r\n/, '') === lines.join(''), 'the CSV download differs from the statements'],
    [isEqual(downloaded, statements), 'the JSON download differs from the statements'],
  );
}

/** `listed` is the month's entry in the list of months, unless that list could not be read. */
export async function checkPages(
  server: PublicServer,
  revisions: Sealed[],
  takeDowns: TakeDowns,
  listed?: unknown[],
) {
  const latest = revisions.at(-1);
  if (!latest) return ['it is listed, but has no statement'];
  const { month } = latest;
  const page = await server.json(calls.getMonthPage, { params: { month } });
  const expected = pageOf(revisions.slice(0, -1), latest, takeDowns);
  return [
    ...failed(
      [!listed || isEqual(listed, [expected.latest]), 'the list of months differs from its statement'],
      [isEqual(page, expected), 'its page differs from its statements'],
    ),
    ...(await checkDownloads(server, revisions, month)),
  ];
}
