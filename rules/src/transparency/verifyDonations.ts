import isEqual from 'fast-deep-equal';
import type { ReplyOf } from '../contract/endpoint';
import { getChain, getTransparency, type PublishedMonth } from '../contract/transparency';
import { checkDownloads, checkPages, checkProof, checkStatement, fetchStatement } from './checks';
import { citedHashes, type Sealed, type TakeDowns } from './pages';
import { BadAnswer, CannotVerify, type PublicServer } from './publicServer';

type Chain = ReplyOf<typeof getChain>;

export const STAGES = ['statements', 'proofs', 'pages'] as const;
type Stage = (typeof STAGES)[number];

export interface Progress {
  stage: Stage;
  done: number;
  total: number;
}

export interface Problem {
  stage: Stage | 'history';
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

interface Options {
  /** A statement's hash that was noted earlier, and must still be in the chain. */
  seenHash?: string;
  onProgress?: (progress: Progress) => void;
}

async function checkEverything(
  server: PublicServer,
  chain: Chain,
  { onProgress }: Options,
): Promise<Verdict> {
  const problems: Problem[] = [];
  async function check(stage: Stage, month: string | null, find: () => Promise<string[]>) {
    const messages = await find().catch((error: unknown) => {
      if (error instanceof BadAnswer) return [error.message];
      throw error;
    });
    problems.push(...messages.map((message) => ({ stage, month, message })));
  }
  async function checkEach<T extends { month: string }>(
    stage: Stage,
    items: T[],
    find: (item: T) => Promise<string[]>,
  ) {
    for (const [done, item] of items.entries()) {
      onProgress?.({ stage, done, total: items.length });
      await check(stage, item.month, () => find(item));
    }
  }

  const statements: Sealed[] = [];
  const revisionsOf = (month: string) => statements.filter((sealed) => sealed.month === month);
  await checkEach('statements', chain.statements, async (link) => {
    const fetched = await fetchStatement(server, link);
    const before = revisionsOf(fetched.sealed.month).at(-1);
    statements.push(fetched.sealed);
    return checkStatement(fetched, link, chain.statements, before);
  });

  const takeDowns: TakeDowns = new Map(chain.takenDown.map(({ sha256, ...takeDown }) => [sha256, takeDown]));
  const monthByProof = new Map(
    statements.flatMap((sealed) => citedHashes(sealed).map((sha256) => [sha256, sealed.month] as const)),
  );
  const proofs = [...monthByProof].flatMap(([sha256, month]) =>
    takeDowns.has(sha256) ? [] : { sha256, month },
  );
  await checkEach('proofs', proofs, ({ sha256 }) => checkProof(server, sha256));

  let listed: PublishedMonth[] | undefined;
  await check('pages', null, async () => {
    listed = (await server.json(getTransparency)).months;
    return [];
  });
  const months = [...new Set([...chain.statements, ...(listed ?? [])].map(({ month }) => month))]
    // Pages drawn from a statement that is already at fault would only repeat the finding.
    .filter((month) => !problems.some((problem) => problem.month === month))
    .map((month) => ({ month, entries: listed?.filter((entry) => entry.month === month) }));
  await checkEach('pages', months, ({ month, entries }) =>
    checkPages(server, revisionsOf(month), takeDowns, entries),
  );
  if (problems.length === 0) await check('pages', null, () => checkDownloads(server, statements));
  return { problems, statements, takenDown: chain.takenDown, proofsChecked: proofs.length };
}

/** Fetches everything public and checks it against itself. The command and the app both run this. */
export async function verifyDonations(server: PublicServer, options: Options = {}): Promise<Verdict> {
  const readChain = () =>
    server.json(getChain).catch((cause: unknown) => {
      if (!(cause instanceof BadAnswer)) throw cause;
      const message = `This does not look like a Charity Running Tracker server: ${cause.message}.`;
      throw new CannotVerify('unreachable', message);
    });
  const chain = await readChain();
  let verdict = await checkEverything(server, chain, options);
  // A month published while we were reading is no mismatch, unless the chain was changed rather than added to.
  const later = verdict.problems.length > 0 ? await readChain() : chain;
  const isContinued = isEqual(later.statements.slice(0, chain.statements.length), chain.statements);
  if (isContinued && !isEqual(later, chain)) verdict = await checkEverything(server, later, options);

  const { seenHash } = options;
  if (seenHash && !verdict.statements.some(({ hash }) => hash === seenHash)) {
    const message = `the statement ${seenHash} is not in the chain: published history has been rewritten`;
    verdict.problems.push({ stage: 'history', month: null, message });
  }
  return verdict;
}
