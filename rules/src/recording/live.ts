import { arrivalOf, type Fix, FIX_LIFETIME_MS, isUsable } from './fix';
import type { Reading } from './recorder';

const STRONG_ACCURACY_M = 12;
/** Longer than a queue or a prayer on the way usually takes. */
export const LONG_STILL_MS = 20 * 60_000;

export type GpsSignal = 'none' | 'weak' | 'fair' | 'strong';
export type LiveState = 'moving' | 'auto_paused' | 'gps_lost' | 'paused';
export type LiveHint = 'in_vehicle' | 'too_fast_for_type' | 'long_still';

export interface LatestFix extends Fix {
  /** Its time came shortly after that of the fix before, as a cached fix's does not. */
  followsOn?: boolean;
}

export function nextLatestFix(previous: Fix | null, fix: Fix): LatestFix {
  const afterMs = fix.t - (previous?.t ?? -Infinity);
  return { ...fix, followsOn: afterMs > 0 && afterMs <= FIX_LIFETIME_MS };
}

function isFresh(fix: LatestFix, now: number): boolean {
  const clocksAgree = Math.abs(arrivalOf(fix) - fix.t) < FIX_LIFETIME_MS;
  return now - arrivalOf(fix) < FIX_LIFETIME_MS && (clocksAgree || fix.followsOn === true);
}

/** `weak` is a fresh fix that cannot be measured with; recording can start on `fair` or `strong`. */
export function gpsSignal(latest: LatestFix | null, now: number): GpsSignal {
  if (!latest || !isFresh(latest, now)) return 'none';
  if (!isUsable(latest)) return 'weak';
  return (latest.accuracyM ?? 0) <= STRONG_ACCURACY_M ? 'strong' : 'fair';
}

export function liveState(reading: Reading, now: number): LiveState {
  if (reading.phase !== 'recording') return 'paused';
  if (now - reading.signalAt >= FIX_LIFETIME_MS) return 'gps_lost';
  return reading.autoPaused ? 'auto_paused' : 'moving';
}

/** The clock on screen, which ticks between fixes. Without a signal it holds, and catches up afterwards. */
export function liveSeconds(reading: Reading, now: number): number {
  const ticking = reading.phase === 'recording' && !reading.autoPaused;
  const unconfirmedMs = ticking ? Math.min(Math.max(0, now - reading.clockAt), FIX_LIFETIME_MS) : 0;
  return Math.round(reading.movingMs / 1000) + Math.floor(unconfirmedMs / 1000);
}

/** Why the distance is not growing, where the runner could do something about it. */
export function liveHint(reading: Reading, now: number): LiveHint | null {
  if (reading.phase !== 'recording') return null;
  if (reading.inVehicle) return 'in_vehicle';
  if (reading.tooFastForType) return 'too_fast_for_type';
  return now - reading.movedAt >= LONG_STILL_MS ? 'long_still' : null;
}

/** The stopwatch of a training session: it runs through stops and lost signal, but not through a pause. */
export function activeMs(reading: Reading, now: number): number {
  return reading.activeMs + (reading.phase === 'recording' ? Math.max(0, now - reading.activeSince) : 0);
}
