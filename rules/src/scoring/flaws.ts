import type { ActivityUpload, Flaw } from '../contract/activities';
import type { ScoringFacts } from '../contract/points';
import { isRide } from '../recording/ride';
import { summarizeRoute } from '../route';

export const MIN_SCORING_DISTANCE_M = 500;
export const MAX_SCORING_SECONDS = 6 * 3600;

export const CLOCK_ERROR_MS = 15 * 60_000;
/** The recorder drops anything faster, so no recording can average it. */
const IMPOSSIBLE_SPEED_MPS = 12;
const TIME_SLACK_SECONDS = 60;

const elapsedSeconds = ({ startedAt, endedAt }: ActivityUpload) =>
  (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;

/**
 * A stored route keeps a point every few metres, so it is a little shorter than the distance measured along it.
 * The slower the going, the more bends fall between two points: a real steep hike came out 11% longer than its route.
 */
function longestDistanceM(routeM: number, movingSeconds: number): number {
  return 100 + 1.1 * routeM + Math.min(0.2 * movingSeconds, 0.4 * routeM);
}

/** Only a claim of too much is a contradiction: claiming too little gains nothing. */
function contradictsItself(upload: ActivityUpload, routeM: number): boolean {
  return (
    upload.movingSeconds > elapsedSeconds(upload) + TIME_SLACK_SECONDS ||
    upload.distanceM > upload.movingSeconds * IMPOSSIBLE_SPEED_MPS ||
    upload.distanceM > longestDistanceM(routeM, upload.movingSeconds)
  );
}

/** The type plays no part, so a flaw is settled once, on arrival, and no edit can bring or remove one. */
function flawOf(upload: ActivityUpload, routeM: number, receivedAtMs: number): Flaw | null {
  if (upload.distanceM < MIN_SCORING_DISTANCE_M) return 'too_short';
  if (upload.movingSeconds > MAX_SCORING_SECONDS) return 'too_long';
  if (Date.parse(upload.startedAt) > receivedAtMs + CLOCK_ERROR_MS) return 'future';
  if (contradictsItself(upload, routeM)) return 'inconsistent';
  return isRide(upload, elapsedSeconds(upload)) ? 'too_fast' : null;
}

/** All that scoring needs to remember of an upload. */
export function factsOf(
  upload: ActivityUpload,
  receivedAtMs: number,
  routeM = summarizeRoute(upload).lengthM,
): ScoringFacts {
  return {
    id: upload.id,
    type: upload.type,
    startedAtMs: Date.parse(upload.startedAt),
    endedAtMs: Date.parse(upload.endedAt),
    timeZone: upload.timeZone,
    distanceM: upload.distanceM,
    movingSeconds: upload.movingSeconds,
    flaw: flawOf(upload, routeM, receivedAtMs),
    voided: false,
  };
}
