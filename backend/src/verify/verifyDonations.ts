import type { ReplyOf } from '@charity/rules/contract/endpoint';
import * as calls from '@charity/rules/contract/transparency';
import { checkSums } from '@charity/rules/fund/checkSums';
import { statement, statementText } from '@charity/rules/fund/statement';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { sha256 } from '../core/hash';
import { citedHashes, pageOf, type Sealed, type TakeDowns } from '../services/fund/chain';
import { csvLines } from '../services/transparency/downloads';
import { BadAnswer, CannotVerify, parsed, type PublicServer } from './publicServer';

type Chain = ReplyOf<typeof calls.getChain>;
type Link = Chain['statements'][number];

export interface Problem {
  /** Null where no one month is to blame. */
  month: string | null;
  message: string;
}

export interface Verdict {
  problems: Problem[];
  /** Those that could be read, oldest first. */
  statements: Sealed[];
  takenDown: Chain['takenDown'];
  proofsChecked: number;
}

const jsonDownload = z.object({ statements: z.array(z.object({ hash: z.string(), statement })) });

/** Each pair is a claim that should hold, and what to say if it does not. */
const failed = (...claims: [holds: boolean, message: string][]) =>
  claims.filter(([holds]) => !holds).map(([, message]) => message);

function checkStatement(sealed: Sealed, bytes: Buffer, link: Link, links: Link[], before?: Sealed): string[] {
  const place = links.indexOf(link);
  const earlierCount = links.slice(0, place).filter(({ month }) => month === link.month).length;
  const { sequence, month, revision, hash } = sealed;
  return [
    ...failed(
      [hash === link.hash, 'it does not match its hash'],
      [bytes.toString() === statementText(sealed), 'it is not in canonical form'],
      [
        isDeepStrictEqual(
          { sequence, month, revision },
          { sequence: link.sequence, month: link.month, revision: link.revision },
        ),
        'it is listed as another statement',
      ],
      [sequence === place + 1 && revision === earlierCount + 1, 'a statement before it is missing'],
      [
        sealed.previousHash === (links[place - 1]?.hash ?? null),
        'it does not follow the statement before it',
      ],
      [(sealed.kind === 'original') === (revision === 1), 'only a first revision is an original'],
      [sealed.kind !== 'correction' || sealed.reason !== null, 'it is a correction with no reason'],
      [!before || isDeepStrictEqual(before.points, sealed.points), 'it changes the frozen points'],
    ),
    ...checkSums(sealed),
  ].map((message) => `revision ${link.revision}: ${message}`);
}

/** The downloads for one month, or for all, must be what `statements` say. */
async function checkDownloads(server: PublicServer, statements: Sealed[], month?: string) {
  const csv = await server.file(calls.downloadCsv, { query: { month } });
  const json = await server.file(calls.downloadJson, { query: { month } });
  const downloaded = parsed(jsonDownload, json, 'the JSON download').statements;
  const latest = [...new Map(statements.map((sealed) => [sealed.month, sealed])).values()];
  const lines = latest.sort((a, b) => b.month.localeCompare(a.month)).map(csvLines);
  return failed(
    [
      csv.toString().replace(/^.*\r\n/, '') === lines.join(''),
      'the CSV download differs from the statements',
    ],
    [
      isDeepStrictEqual(
        downloaded.map((entry) => ({ ...entry.statement, hash: entry.hash })),
        statements,
      ),
      'the JSON download differs from the statements',
    ],
  );
}

/** `listed` is the month's entry in the list of months, unless that list could not be read. */
async function checkPages(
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
      [
        !listed || isDeepStrictEqual(listed, [expected.latest]),
        'the list of months differs from its statement',
      ],
      [isDeepStrictEqual(page, expected), 'its page differs from its statements'],
    ),
    ...(await checkDownloads(server, revisions, month)),
  ];
}

async function checkEverything(server: PublicServer, chain: Chain): Promise<Verdict> {
  const problems: Problem[] = [];
  async function check(month: string | null, find: () => Promise<string[]>) {
    const messages = await find().catch((error: unknown) => {
      if (error instanceof BadAnswer) return [error.message];
      throw error;
    });
    problems.push(...messages.map((message) => ({ month, message })));
  }

  const statements: Sealed[] = [];
  const takeDowns: TakeDowns = new Map(chain.takenDown.map(({ sha256, ...takeDown }) => [sha256, takeDown]));
  for (const link of chain.statements) {
    await check(link.month, async () => {
      const bytes = await server.file(calls.getStatement, { params: { sequence: link.sequence } });
      const sealed = { ...parsed(statement, bytes, `revision ${link.revision}`), hash: sha256(bytes) };
      const before = statements.findLast(({ month }) => month === sealed.month);
      statements.push(sealed);
      return checkStatement(sealed, bytes, link, chain.statements, before);
    });
  }

  let listed: calls.PublishedMonth[] | undefined;
  await check(null, async () => {
    listed = (await server.json(calls.getTransparency)).months;
    return [];
  });

  let proofsChecked = 0;
  for (const month of new Set([...chain.statements, ...(listed ?? [])].map((entry) => entry.month))) {
    const revisions = statements.filter((sealed) => sealed.month === month);
    for (const hash of new Set(revisions.flatMap(citedHashes).filter((hash) => !takeDowns.has(hash)))) {
      proofsChecked++;
      await check(month, async () => {
        const bytes = await server.file(calls.getProof, { params: { sha256: hash }, query: {} });
        return failed([sha256(bytes) === hash, `the proof ${hash} does not match its hash`]);
      });
    }
    // Pages drawn from a statement that is already at fault would only repeat the finding.
    if (problems.some((problem) => problem.month === month)) continue;
    const entries = listed?.filter((entry) => entry.month === month);
    await check(month, () => checkPages(server, revisions, takeDowns, entries));
  }
  if (problems.length === 0) await check(null, () => checkDownloads(server, statements));
  return { problems, statements, takenDown: chain.takenDown, proofsChecked };
}

/** Fetches everything public and checks it against itself, and against a hash noted earlier if there is one. */
export async function verifyDonations(server: PublicServer, seenHash?: string): Promise<Verdict> {
  const readChain = () =>
    server.json(calls.getChain).catch((cause: unknown) => {
      if (!(cause instanceof BadAnswer)) throw cause;
      throw new CannotVerify(`This does not look like a Charity Running Tracker server: ${cause.message}.`);
    });
  const chain = await readChain();
  let verdict = await checkEverything(server, chain);
  // A month published while we were reading is no mismatch, unless the chain was changed rather than added to.
  const later = verdict.problems.length > 0 ? await readChain() : chain;
  const isContinued = isDeepStrictEqual(later.statements.slice(0, chain.statements.length), chain.statements);
  if (isContinued && !isDeepStrictEqual(later, chain)) verdict = await checkEverything(server, later);

  if (seenHash && !verdict.statements.some(({ hash }) => hash === seenHash)) {
    const message = `the statement ${seenHash} is not in the chain: published history has been rewritten`;
    verdict.problems.push({ month: null, message });
  }
  return verdict;
}
