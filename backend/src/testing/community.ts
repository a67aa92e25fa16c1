import { saveActivity } from '@charity/rules/contract/activities';
import { requestCode } from '@charity/rules/contract/auth';
import { cheerActivity } from '@charity/rules/contract/feed';
import { requestFriend } from '@charity/rules/contract/friends';
import { saveRevenue, startRevision } from '@charity/rules/contract/fund';
import { setAvatar, updateMe } from '@charity/rules/contract/me';
import { listReports, reportRunner } from '@charity/rules/contract/moderation';
import { recordPaidPeriod } from '@charity/rules/contract/plans';
import { setPointConfig, voidActivity } from '@charity/rules/contract/pointsAdmin';
import { enrollInProgram, listEditablePrograms } from '@charity/rules/contract/programs';
import { DEFAULT_POINT_CONFIG } from '@charity/rules/scoring/config';
import { uploadOf } from '@charity/rules/testing/uploads';
import { TransactionRollbackError } from 'drizzle-orm';
import sharp from 'sharp';
import { befriend } from './friends';
import { subscribe } from './plans';
import { TEST_NOW, type TestMember, type TestServer } from './server';
import { saveSettings, TEST_REVENUE, treasurerOf } from './treasurer';

/** The fund has a month in each state. */
async function keepTheBooks(operator: TestMember) {
  const settings = await saveSettings(operator);
  const [published, revising, closed, open] = ['09', '10', '11', '12'].map((mm) =>
    treasurerOf(operator, `2026-${mm}`),
  );
  await published.publishInFull();
  await revising.publishInFull();
  await revising.step(startRevision, { kind: 'correction' });
  await closed.close();
  await closed.payInFull();
  await open.step(saveRevenue, TEST_REVENUE);
  return {
    settings,
    published: await published.read(),
    revising: await revising.read(),
    closed: await closed.read(),
    open: await open.read(),
  };
}

/** A small community, made through the API, whose `owner` has one of everything and is nothing to `other`. */
export async function buildCommunity(server: TestServer) {
  server.clock.set('2026-09-01T00:00:00Z');
  const owner = await server.signUp({
    email: 'owner@example.com',
    username: 'owner',
    displayName: 'ليلى 🏃',
  });
  const [friend, asker, other] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const operator = await server.signUp({ email: server.ctx.settings.operatorEmails[0] });
  await operator.call(setPointConfig, { body: { ...DEFAULT_POINT_CONFIG, paceBonusPts: 6, version: 0 } });
  server.clock.set(TEST_NOW);

  const period = await operator.call(recordPaidPeriod, {
    params: { id: owner.id },
    body: { plan: 'solidaire', startsAt: '2026-09-01T00:00:00Z', endsAt: '2027-03-01T00:00:00Z' },
  });
  await subscribe(server, friend, 'essentiel');
  const [program] = (await operator.call(listEditablePrograms)).programs;
  await owner.call(enrollInProgram, { params: { id: program.id } });

  const save = async (member: TestMember, changes: Parameters<typeof uploadOf>[0]) =>
    (await member.call(saveActivity, { body: uploadOf(changes) })).activity;
  await save(owner, { startedAt: '2026-09-10T08:00:00Z' });
  const voided = await save(owner, { startedAt: '2027-01-02T08:00:00Z' });
  await operator.call(voidActivity, { params: { id: voided.id }, body: { reason: 'A ride' } });
  const run = await save(owner, {
    startedAt: '2027-01-14T08:00:00Z',
    distanceM: 5432,
    title: 'Home\u2028"loop" \\ é',
    sessionId: program.sessions[0].id,
  });
  const friendsRun = await save(friend, { startedAt: '2027-01-13T08:00:00Z' });

  await befriend(owner, friend);
  await asker.call(requestFriend, { params: { id: owner.id } });
  await friend.call(cheerActivity, { params: { id: run.id } });
  await owner.call(cheerActivity, { params: { id: friendsRun.id } });
  await owner.call(reportRunner, { params: { id: asker.id }, body: { reason: 'harassment' } });
  const [report] = (await operator.call(listReports, { query: {} })).reports;

  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await owner.call(setAvatar, { body: { imageBase64: photo.toString('base64') } });
  const { avatarUrl } = await owner.call(updateMe, { body: { houseId: 'nature' } });
  await server.call(requestCode, { body: { email: owner.email } });
  const fund = await keepTheBooks(operator);

  const code = server.codes.get(owner.email);
  return {
    owner,
    friend,
    asker,
    other,
    operator,
    run,
    voided,
    friendsRun,
    report,
    period,
    program,
    photo,
    avatarUrl,
    code,
    fund,
  };
}

export type Community = Awaited<ReturnType<typeof buildCommunity>>;

/** Runs requests and then takes back all that they stored, so that each case starts from the same state. */
export async function thenUndo<T>(server: TestServer, work: () => Promise<T>): Promise<T> {
  let result: T;
  await server.db
    .transaction(async (tx) => {
      server.ctx.db = tx;
      result = await work().finally(() => (server.ctx.db = server.db));
      tx.rollback();
    })
    .catch((error: unknown) => {
      if (!(error instanceof TransactionRollbackError)) throw error;
    });
  return result;
}
