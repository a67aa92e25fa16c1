import { paceSecPerKm } from '@charity/rules/format';

/** Any shorter, and the stretch would read "0.00". */
const LEAST_REMAINDER_M = 10;

export interface Split {
  /** From the start of the activity to the end of this split. */
  endM: number;
  elapsedSeconds: number;
  distanceM: number;
  secPerKm: number;
  isFastest: boolean;
}

/** Each whole kilometre, then what is left over. Only a whole one can be the fastest. */
export function splitsOf(splitSeconds: number[], distanceM: number, movingSeconds: number): Split[] {
  const fastest = splitSeconds.length > 1 ? splitSeconds.indexOf(Math.min(...splitSeconds)) : -1;
  let elapsedSeconds = 0;
  const whole = splitSeconds.map((seconds, index) => ({
    endM: (index + 1) * 1000,
    elapsedSeconds: (elapsedSeconds += seconds),
    distanceM: 1000,
    secPerKm: seconds,
    isFastest: index === fastest,
  }));
  const leftM = distanceM - whole.length * 1000;
  if (leftM < LEAST_REMAINDER_M || movingSeconds <= elapsedSeconds) return whole;
  const secPerKm = paceSecPerKm(leftM, movingSeconds - elapsedSeconds);
  return [
    ...whole,
    { endM: distanceM, elapsedSeconds: movingSeconds, distanceM: leftM, secPerKm, isFastest: false },
  ];
}
