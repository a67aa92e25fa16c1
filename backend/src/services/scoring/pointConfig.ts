import type { PointSettings } from '@charity/rules/contract/pointsAdmin';
import { DEFAULT_POINT_CONFIG, type PointConfig } from '@charity/rules/scoring/config';
import { desc, sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { Context, Operator } from '../../core/context';
import { requireVersion } from '../../core/refusals';
import { pointConfigs } from '../../db/schema/pointConfigs';
import type { Db } from '../../db/types';
import { recordAudit } from '../operators/audit';

export async function readPointSettings(db: Db): Promise<PointSettings> {
  const changes = await db.select().from(pointConfigs).orderBy(desc(pointConfigs.effectiveAt));
  return {
    version: changes.length,
    config: changes[0]?.config ?? DEFAULT_POINT_CONFIG,
    history: changes.map(({ effectiveAt, config }) => ({ effectiveAt: effectiveAt.toISOString(), config })),
  };
}

/** It holds for activities that start from now on; no score that is already given changes. */
export function changePointConfig(
  { db, clock }: Context,
  operator: Operator,
  { version, ...config }: PointConfig & { version: number },
) {
  return db.transaction(async (tx) => {
    // Operators take turns, so that each audit entry names what it really replaced. Saves still read freely.
    await tx.execute(sql`lock table ${pointConfigs} in exclusive mode`);
    const before = await readPointSettings(tx);
    if (isDeepStrictEqual(config, before.config)) return before;
    requireVersion(before.version, version);
    const at = clock.now();
    // Later than the last change even if that was made by a server whose clock is ahead.
    const earliestMs = before.history[0] ? Date.parse(before.history[0].effectiveAt) + 1 : 0;
    await tx
      .insert(pointConfigs)
      .values({ effectiveAt: new Date(Math.max(at.getTime(), earliestMs)), config });
    await recordAudit(tx, {
      operator,
      at,
      action: 'point_config_changed',
      subject: 'points',
      details: { before: before.config, after: config },
    });
    return readPointSettings(tx);
  });
}
