import type { ActivityUpload } from '../contract/activities';

const SHORTEST_RIDE_KM = 2;
const LONGEST_COMPARED_KM = 100;
/** Splits leave out rests, so sprints with longer rests between them can add up to a world best; but only to these. */
const SPRINTS = { km: 6, speedMps: 8.2 };
/** About the fastest that each distance has been run. */
const WORLD_BESTS = [
  { km: 2, seconds: 285 },
  { km: 3, seconds: 437 },
  { km: 5, seconds: 755 },
  { km: 10, seconds: 1570 },
  { km: 21.1, seconds: 3400 },
  { km: 42.2, seconds: 7170 },
  { km: 50, seconds: 9480 },
  { km: 100, seconds: 21_500 },
] as const;

/** On the line between the two nearest bests. */
function worldBestSeconds(km: number): number {
  const index = WORLD_BESTS.findLastIndex((best) => best.km <= km && best.km < LONGEST_COMPARED_KM);
  const below = WORLD_BESTS[index] ?? WORLD_BESTS[0];
  const above = WORLD_BESTS[index + 1] ?? WORLD_BESTS[1];
  return below.seconds + ((above.seconds - below.seconds) * (km - below.km)) / (above.km - below.km);
}

function fastestSeconds(splitSeconds: readonly number[], km: number): number {
  let fastest = Infinity;
  let sum = 0;
  splitSeconds.forEach((seconds, index) => {
    sum += seconds - (index < km ? 0 : (splitSeconds[index - km] ?? 0));
    if (index >= km - 1) fastest = Math.min(fastest, sum);
  });
  return fastest;
}

function isTooFast(km: number, seconds: number, restSeconds: number): boolean {
  const couldBeSprints =
    km <= SPRINTS.km && 1000 * km <= SPRINTS.speedMps * seconds && restSeconds >= seconds;
  return seconds < worldBestSeconds(km) && !couldBeSprints;
}

/** Whether 2 km or more, the whole or any kilometres in a row, went faster than the world best for that distance. */
export function isRide(
  {
    distanceM,
    movingSeconds,
    splitSeconds,
  }: Pick<ActivityUpload, 'distanceM' | 'movingSeconds' | 'splitSeconds'>,
  elapsedSeconds: number,
): boolean {
  const restSeconds = elapsedSeconds - movingSeconds;
  for (let km = SHORTEST_RIDE_KM; km <= Math.min(splitSeconds.length, LONGEST_COMPARED_KM); km++) {
    if (isTooFast(km, fastestSeconds(splitSeconds, km), restSeconds)) return true;
  }
  return distanceM >= 1000 * SHORTEST_RIDE_KM && isTooFast(distanceM / 1000, movingSeconds, restSeconds);
}
