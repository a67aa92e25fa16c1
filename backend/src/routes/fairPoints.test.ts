import { activityType, deleteActivity, editActivity, saveActivity } from '@charity/rules/contract/activities';
import { ApiError } from '@charity/rules/contract/errors';
import { getLeaderboard } from '@charity/rules/contract/leaderboards';
import { deleteMe, updateMe } from '@charity/rules/contract/me';
import { recordPaidPeriod } from '@charity/rules/contract/plans';
import { getMyPoints } from '@charity/rules/contract/points';
import {
  getPointSettings,
  restoreActivity,
  setPointConfig,
  voidActivity,
} from '@charity/rules/contract/pointsAdmin';
import { HOUSE_IDS } from '@charity/rules/houses';
import { monthOf } from '@charity/rules/months';
import { DEFAULT_POINT_CONFIG } from '@charity/rules/scoring/config';
import { uploadOf } from '@charity/rules/testing/uploads';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { ActivityRow } from '../db/schema/activities';
import { expectTotalsToMatch } from '../testing/recomputation';
import { startTestServer, type TestMember } from '../testing/server';

const HOUR_MS = 3_600_000;
const RUNNERS = 3;
const ACTIVITY_COUNT = 36;
const plain = { noNullPrototype: true };

// Few distinct days and hours, so that overlaps, streaks and the edges of the pace window all come up.
const anyActivity = fc.record(
  {
    daysAgo: fc.constantFrom(-9, 1, 1, 1, 2, 2, 3, 16, 31, 32, 33),
    hour: fc.constantFrom(0, 0.25, 1, 6, 12, 22, 23.5),
    distanceM: fc.constantFrom(499, 500, 2300, 3200, 3200, 10_010, 21_100),
    secPerKm: fc.constantFrom(130, 270, 330, 360, 400, 700),
    type: fc.constantFrom('run', 'run', 'run', 'walk', 'hike'),
    timeZone: fc.constantFrom('UTC', 'Europe/Paris', 'Pacific/Kiritimati', 'America/Los_Angeles'),
  },
  plain,
);
const ACTIONS = {
  upload: 60,
  edit: 10,
  delete: 6,
  void: 5,
  restore: 4,
  house: 5,
  plan: 4,
  config: 2,
  leave: 1,
};
const step = fc.record(
  {
    action: fc.constantFrom(...Object.entries(ACTIONS).flatMap(([name, weight]) => Array(weight).fill(name))),
    position: fc.nat(ACTIVITY_COUNT - 1),
    choice: fc.nat(59),
  },
  plain,
);
/** The steps of a round are sent at once. Only on PostgreSQL do they also run at once. */
const story = fc.record({
  recorded: fc.array(anyActivity, { minLength: ACTIVITY_COUNT, maxLength: ACTIVITY_COUNT }),
  rounds: fc.array(fc.array(step, { minLength: 1, maxLength: 24, size: 'max' }), {
    minLength: 6,
    maxLength: 6,
  }),
});

const pick = <T>(options: readonly T[], choice: number) => options[choice % options.length] as T;
const sum = (items: { points: number }[]) => items.reduce((total, { points }) => total + points, 0);

async function expectScreensToAgree(member: TestMember, month: string, rows: ActivityRow[]) {
  const inMonth = rows.filter((row) => monthOf(row.startedAt) === month);
  const pointsOf = (userId: string) => sum(inMonth.filter((row) => row.userId === userId));
  const points = pointsOf(member.id);
  const ahead = [...new Set(inMonth.map((row) => row.userId))].filter((id) => pointsOf(id) > points);
  const mine = await member.call(getMyPoints, { query: { month } });
  const board = await member.call(getLeaderboard, { query: { month } });
  expect([mine.points, sum(mine.activities), board.own?.points]).toEqual([points, points, points]);
  expect(board.own?.rank).toBe(ahead.length + 1);
  expect([sum(board.houses), sum(board.rows)]).toEqual([sum(inMonth), sum(inMonth)]);
}

test('whatever is done, in any order and at once, every total equals a recomputation', async () => {
  const server = await startTestServer();
  const operator = await server.signUpOperator();
  const seen = new Set<string>();

  const property = fc.asyncProperty(story, async ({ recorded, rounds }) => {
    server.clock.advance({ days: 1 });
    const members: TestMember[] = [];
    while (members.length < RUNNERS) members.push(await server.signUp());
    // House and parameter changes then fall among the activities' starts, not after them all.
    const todayMs = server.clock.now().getTime() + 4 * 24 * HOUR_MS;
    const iso = (daysAgo: number, hour = 0) =>
      new Date(todayMs + (hour - daysAgo * 24) * HOUR_MS).toISOString();
    const uploads = recorded.map(({ daysAgo, hour, secPerKm, ...rest }) =>
      uploadOf({
        ...rest,
        startedAt: iso(daysAgo, hour),
        movingSeconds: Math.round((rest.distanceM * secPerKm) / 1000),
      }),
    );
    const [saved, gone] = [new Set<string>(), new Set<string>()];

    function perform({ action, position, choice }: (typeof rounds)[number][number]): Promise<unknown> {
      const [member, body] = [pick(members, position), pick(uploads, position)];
      const params = { id: body.id };
      const actions: Record<string, () => Promise<unknown>> = {
        upload: () => member.call(saveActivity, { body }).then(() => saved.add(body.id)),
        edit: () => member.call(editActivity, { params, body: { type: pick(activityType.options, choice) } }),
        delete: () => member.call(deleteActivity, { params }).then(() => gone.add(body.id)),
        void: () => operator.call(voidActivity, { params, body: { reason: 'Forged' } }),
        restore: () => operator.call(restoreActivity, { params, body: { reason: 'A mistake' } }),
        house: () => member.call(updateMe, { body: { houseId: pick(HOUSE_IDS, choice) } }),
        plan: () =>
          operator.call(recordPaidPeriod, {
            params: { id: member.id },
            body: {
              plan: pick(['essentiel', 'solidaire'], choice),
              startsAt: iso((choice % 35) + 2),
              endsAt: iso(choice % 35),
            },
          }),
        config: async () =>
          operator.call(setPointConfig, {
            body: {
              ...DEFAULT_POINT_CONFIG,
              version: (await operator.call(getPointSettings)).version,
              walkFactor: choice / 100,
              bonusActivitiesPerDay: 1 + (choice % 3),
            },
          }),
        leave: () =>
          member.call(deleteMe).then(() => {
            uploads.forEach(({ id }, index) => pick(members, index) === member && gone.add(id));
          }),
      };
      return (actions[action] as () => Promise<unknown>)().catch((error: unknown) => {
        if (!(error instanceof ApiError && [401, 404, 409, 410].includes(error.status))) throw error;
      });
    }

    for (const round of rounds) {
      server.clock.advance({ hours: 20, seconds: 1 });
      await Promise.all(round.map(perform));
    }

    const rows = await expectTotalsToMatch(server.db);
    const ids = new Set(rows.map((row) => row.id));
    for (const { id } of uploads) expect(ids.has(id)).toBe(saved.has(id) && !gone.has(id));
    for (const member of members.filter(({ id }) => rows.some((row) => row.userId === id))) {
      for (const month of new Set([monthOf(iso(1)), monthOf(iso(33))]))
        await expectScreensToAgree(member, month, rows);
    }
    for (const row of rows) {
      seen.add(row.zeroReason ?? 'earned');
      for (const line of ['pacePoints', 'planPoints', 'streakPoints'] as const) if (row[line]) seen.add(line);
    }
  });

  await fc.assert(property, { seed: 3, numRuns: 15, endOnFailure: true }).finally(server.close);
  expect([...seen].sort()).toEqual([
    'earned',
    'future',
    'overlap',
    'pacePoints',
    'planPoints',
    'streakPoints',
    'too_fast',
    'too_short',
    'voided',
  ]);
});
