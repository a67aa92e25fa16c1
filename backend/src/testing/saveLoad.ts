import { saveActivity, type ActivityUpload } from '@charity/rules/contract/activities';
import { ApiError } from '@charity/rules/contract/errors';
import { HOUSE_IDS } from '@charity/rules/houses';
import { uploadOf } from '@charity/rules/testing/uploads';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { readSettings } from '../core/settings';
import { openDatabase } from '../db/open';
import { httpClient, type startProcess } from './process';
import { expectTotalsToMatch } from './recomputation';

const HOUR_MS = 3_600_000;

export const UNLIMITED = { RATE_LIMIT_PER_MINUTE: '100000000' };

/** Phones that save one run after another. Like the app, each retries a run until it is acknowledged. */
export async function startSaving(server: Awaited<ReturnType<typeof startProcess>>, phoneCount: number) {
  const load = {
    /** Requests take these in turn. */
    addresses: [server.address],
    acknowledged: new Set<string>(),
    unacknowledged: new Set<string>(),
    failures: [] as ApiError[],
  };
  const firstStartMs = Date.now() - 2 * HOUR_MS;
  let requestCount = 0;
  let isSaving = true;
  onTestFinished(() => void (isSaving = false));

  async function upload(token: string, body: ActivityUpload) {
    load.unacknowledged.add(body.id);
    while (isSaving) {
      try {
        await httpClient(load.addresses[requestCount++ % load.addresses.length], token)(saveActivity, {
          body,
        });
        load.unacknowledged.delete(body.id);
        return void load.acknowledged.add(body.id);
      } catch (error) {
        load.failures.push(error as ApiError);
        await sleep(20);
      }
    }
  }

  // Each run is older than the last, so a save also re-scores the bonuses of those already stored.
  async function phone(token: string) {
    for (let run = 0; isSaving; run++) {
      const startedAt = new Date(firstStartMs - run * 17 * HOUR_MS).toISOString();
      await upload(token, uploadOf({ startedAt, distanceM: 2000 + (run % 7) * 500, movingSeconds: 1200 }));
    }
  }

  const tokens = await Promise.all(
    Array.from({ length: phoneCount }, (_, n) => server.signUp(`phone${n}@example.com`, HOUSE_IDS[n % 4])),
  );
  const phones = Promise.all(tokens.map(phone));

  return Object.assign(load, {
    async waitForSaves(count: number) {
      const goal = load.acknowledged.size + count;
      await vi.waitUntil(() => load.acknowledged.size >= goal, { timeout: 60_000, interval: 1 });
    },
    stop() {
      isSaving = false;
      return phones;
    },
    /** Every acknowledged run is stored once, nothing unsent is, and all scores and totals add up. */
    async expectNothingLost(env: Record<string, string>) {
      const { db, close } = await openDatabase(readSettings(env));
      const stored = (await expectTotalsToMatch(db).finally(close)).map(({ id }) => id);
      expect(stored.filter((id) => !load.unacknowledged.has(id)).sort()).toEqual(
        [...load.acknowledged].sort(),
      );
    },
  });
}
