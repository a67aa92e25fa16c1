import type { PlanId } from '../contract/fields';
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
