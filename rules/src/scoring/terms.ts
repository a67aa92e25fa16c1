import type { PlanId } from '../contract/fields';
import type { HouseId } from '../houses';
import { DEFAULT_POINT_CONFIG, type PointConfig } from './config';

export interface ConfigChange {
  effectiveAtMs: number;
  config: PointConfig;
}

/** It holds from its start up to, but not including, its end. */
export interface PlanSpan {
  plan: PlanId;
  startsAtMs: number;
  endsAtMs: number;
}

/** Takes the changes newest first. */
export function configAt(changes: readonly ConfigChange[], instantMs: number): PointConfig {
  return changes.find(({ effectiveAtMs }) => effectiveAtMs <= instantMs)?.config ?? DEFAULT_POINT_CONFIG;
}

/** Where spans overlap, Solidaire wins. */
export function planAt(spans: readonly PlanSpan[], instantMs: number): PlanId {
  const held = spans.filter(({ startsAtMs, endsAtMs }) => startsAtMs <= instantMs && instantMs < endsAtMs);
  return (held.find(({ plan }) => plan === 'solidaire') ?? held[0])?.plan ?? 'free';
}

export interface HousePick {
  sinceMs: number;
  houseId: HouseId;
}

/** Takes the picks oldest first. Before the first pick, it is the first House. */
export function houseAt(picks: readonly HousePick[], instantMs: number): HouseId | undefined {
  return (picks.filter(({ sinceMs }) => sinceMs <= instantMs).at(-1) ?? picks[0])?.houseId;
}
