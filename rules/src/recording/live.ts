import { type Fix, FIX_LIFETIME_MS, isUsable } from './fix';
import { type Reading, unconfirmedMs } from './recorder';

const STRONG_ACCURACY_M = 12;

export type GpsSignal = 'none' | 'weak' | 'fair' | 'strong';
export type LiveState = 'moving' | 'auto_paused' | 'gps_lost' | 'paused';

/** `weak` is a fresh fix too vague to measure with; recording can start on `fair` or `strong`. */
export function gpsSignal(latest: Fix | null, now: number): GpsSignal {
  if (!latest || now - latest.t >= FIX_LIFETIME_MS) return 'none';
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
  return Math.round((reading.movingMs + (ticking ? unconfirmedMs(reading.clockAt, now) : 0)) / 1000);
}
