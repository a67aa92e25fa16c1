import { z } from 'zod';

const points = z.int().min(0).max(1000);
const percent = z.int().min(0).max(100);

/** The point parameters, which an operator can change. */
export const pointConfig = z.object({
  ptsPerKmRun: points.min(1),
  /** What a walk or a hike earns of a run's distance points. */
  walkFactor: z.number().min(0).max(1).multipleOf(0.01, 'Use at most two decimals.'),
  paceBonusPts: points,
  planBonusPct: z.object({ essentiel: percent, solidaire: percent }),
  streakBonusPts: points,
  /** How many scoring activities a day can earn pace and streak bonuses. */
  bonusActivitiesPerDay: z.int().min(1).max(20),
});
export type PointConfig = z.infer<typeof pointConfig>;

export const DEFAULT_POINT_CONFIG: PointConfig = {
  ptsPerKmRun: 10,
  walkFactor: 0.5,
  paceBonusPts: 5,
  planBonusPct: { essentiel: 10, solidaire: 20 },
  streakBonusPts: 10,
  bonusActivitiesPerDay: 3,
};
