import type { ReplyOf } from '@charity/rules/contract/endpoint';
import type { FundMonth, FundSettings, listFundMonths, MonthState } from '@charity/rules/contract/fund';
import { balancesOf } from '@charity/rules/fund/balances';
import { changesBetween } from '@charity/rules/fund/changes';
import { blocked, figuresOf, publishBlockers, type Blocker } from '@charity/rules/fund/draft';
import { deadlineOf } from '@charity/rules/fund/pledge';
import { textBlockers } from '@charity/rules/fund/textBlockers';
import { monthOf } from '@charity/rules/months';
import { pageOf, type Sealed, type TakeDowns } from '@charity/rules/transparency/pages';
import type { Context } from '../../core/context';
import { fundMonths, type FundMonthRow } from '../../db/schema/fund';
import type { Db } from '../../db/types';
import { proofBlockers } from '../proofs/proofBlockers';
import { endedMonths } from './calendar';
import { readLatestStatements, readStatements, readTakeDowns } from './chain';
import { monthsWithDonationsDue } from './directDonations';
import { readMonthRow } from './monthRow';
import { readFundSettings } from './settings';
import { liveTerms, missingSettings } from './terms';

const stateOf = (month: string, stage: FundMonthRow['stage'], now: Date): MonthState =>
  stage === 'open' && month >= monthOf(now) ? 'running' : stage;

function closeBlockers(state: MonthState, { draft }: FundMonthRow, settings: FundSettings): Blocker[] {
  const missing = missingSettings(settings);
  return [
    state === 'running' && blocked('month_not_ended', 'A month can be closed once it has ended in UTC.'),
    missing.length > 0 && blocked('settings_missing', `In the settings, enter ${missing.join(', ')}.`),
    draft.revenue?.currency !== settings.currency &&
      blocked('revenue_missing', `Enter the month's revenue in ${settings.currency}.`),
  ].filter((found) => found !== false);
}

function proofsOf(revisions: Sealed[], takeDowns: TakeDowns): FundMonth['publishedProofs'] {
  const cited = revisions
    .flatMap(({ payments }) => payments)
    .flatMap(({ houseId, proofs }) =>
      proofs.map((proof) => ({ ...proof, houseId, takenDown: takeDowns.get(proof.sha256) ?? null })),
    );
  return [...new Map(cited.map((proof) => [`${proof.houseId}/${proof.sha256}`, proof])).values()];
}

/** All that the treasurer sees of a month. */
export async function toFundMonth(db: Db, row: FundMonthRow, now: Date): Promise<FundMonth> {
  const { month, version, draft } = row;
  const state = stateOf(month, row.stage, now);
  const settings = await readFundSettings(db);
  const terms = row.terms ?? (await liveTerms(db, month, settings));
  const figures = terms && figuresOf(draft, terms);
  const revisions = await readStatements(db, month);
  const latest = revisions.at(-1) ?? null;
  const takeDowns = await readTakeDowns(db);
  const toPublish = state === 'closed' || state === 'revising' ? figures : null;
  const toPublishBlockers = toPublish
    ? [
        ...publishBlockers(draft, toPublish, latest),
        ...textBlockers(draft.reason, toPublish, latest),
        ...(await proofBlockers(db, draft, latest)),
      ]
    : [];
  return {
    month,
    version,
    state,
    currency: terms?.currency ?? settings.currency,
    draft,
    terms,
    figures,
    blockers: row.stage === 'open' ? closeBlockers(state, row, settings) : toPublishBlockers,
    changes: latest && toPublish ? changesBetween(latest, toPublish) : [],
    published: latest && pageOf(revisions.slice(0, -1), latest, takeDowns),
    publishedProofs: proofsOf(revisions, takeDowns),
  };
}

export async function readFundMonth({ db, clock }: Context, month: string): Promise<FundMonth> {
  return toFundMonth(db, await readMonthRow(db, month), clock.now());
}

function summaryOf(sealed: Sealed) {
  const { paid, shortfall } = balancesOf(sealed).total;
  return { revision: sealed.revision, currency: sealed.currency, paid, shortfall };
}

export async function listMonths({ db, clock }: Context): Promise<ReplyOf<typeof listFundMonths>> {
  const now = clock.now();
  const rows = await db.select({ month: fundMonths.month, stage: fundMonths.stage }).from(fundMonths);
  const stages = new Map(rows.map(({ month, stage }) => [month, stage]));
  const published = new Map(
    (await readLatestStatements(db)).map((sealed) => [sealed.month, summaryOf(sealed)]),
  );
  const { pledges } = await readFundSettings(db);
  const known = [...stages.keys(), ...(await monthsWithDonationsDue(db))];
  const months = [monthOf(now), ...(await endedMonths(db, monthOf(now), known))];
  return {
    months: months.map((month) => ({
      month,
      state: stateOf(month, stages.get(month) ?? 'open', now),
      published: published.get(month) ?? null,
      deadline:
        month < monthOf(now) && !published.has(month) ? deadlineOf(pledges, month, now.getTime()) : null,
    })),
  };
}
