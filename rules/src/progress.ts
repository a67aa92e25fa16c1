import { dateOfDay, dayAt, dayOfDate, weekdayOf, zoneNamed, type Day } from './clock';
import type { ActivityLine } from './contract/activities';
import type { Best, Progress } from './contract/progress';

export const BEST_DISTANCES_KM = [1, 5, 10] as const;
export const RECENT_WEEKS = 8;

export const mondayOf = (day: Day): Day => day - ((weekdayOf(day) + 6) % 7);

/** The least time for `km` whole kilometres in a row; null if the activity is shorter. */
export function bestSeconds(splitSeconds: readonly number[], km: number): number | null {
  let [seconds, best] = [0, Infinity];
  splitSeconds.forEach((split, index) => {
    seconds += split - (splitSeconds[index - km] ?? 0);
    if (index + 1 >= km) best = Math.min(best, seconds);
  });
  return best === Infinity ? null : best;
}

/** Every recent week, the empty ones too, ending with this one. */
export function recentWeeks({ weeks }: Progress, today: Day): Progress['weeks'] {
  return Array.from({ length: RECENT_WEEKS }, (_, index) => {
    const monday = dateOfDay(mondayOf(today) - 7 * (RECENT_WEEKS - 1 - index));
    return weeks.find((week) => week.monday === monday) ?? { monday, distanceM: 0 };
  });
}

/** A streak lasts until a whole day has passed with no scoring activity. */
export function streakDays({ streak }: Progress, today: Day): number {
  if (!streak || dayOfDate(streak.lastDate) < today - 1) return 0;
  return dayOfDate(streak.lastDate) - dayOfDate(streak.firstDate) + 1;
}

export const localDayOf = ({ startedAt, timeZone }: Pick<ActivityLine, 'startedAt' | 'timeZone'>) =>
  dayAt(Date.parse(startedAt), zoneNamed(timeZone));

function withDistance(progress: Progress, activity: ActivityLine, sign: 1 | -1): Progress {
  const monday = dateOfDay(mondayOf(localDayOf(activity)));
  const add = (distanceM = 0) => Math.max(0, distanceM + sign * activity.distanceM);
  const own = progress.weeks.find((week) => week.monday === monday);
  return {
    ...progress,
    distanceM: add(progress.distanceM),
    activityCount: Math.max(0, progress.activityCount + sign),
    weeks: [...progress.weeks.filter((week) => week !== own), { monday, distanceM: add(own?.distanceM) }],
  };
}

function streakWith(streak: Progress['streak'], day: Day): Progress['streak'] {
  const date = dateOfDay(day);
  if (!streak || day > dayOfDate(streak.lastDate) + 1) return { firstDate: date, lastDate: date };
  if (date > streak.lastDate) return { ...streak, lastDate: date };
  return day === dayOfDate(streak.firstDate) - 1 ? { ...streak, firstDate: date } : streak;
}

/** The phone's estimate of the server's next answer, once it has this activity too. */
export function progressWith(progress: Progress, activity: ActivityLine, splitSeconds: number[]): Progress {
  const counted = withDistance(progress, activity, 1);
  if (activity.zeroReason) return counted;
  const day = localDayOf(activity);
  const bests = BEST_DISTANCES_KM.flatMap((km): Best | [] => {
    const held = progress.bests.find((best) => best.km === km);
    const seconds = activity.type === 'run' ? bestSeconds(splitSeconds, km) : null;
    if (seconds === null || (held && held.seconds <= seconds)) return held ?? [];
    return { km, seconds, activityId: activity.id, date: dateOfDay(day) };
  });
  return { ...counted, streak: streakWith(progress.streak, day), bests };
}

/** The same, for a deletion. Only the server can find the next best, or tell whether the streak holds. */
export function progressWithout(progress: Progress, activity: ActivityLine): Progress {
  const bests = progress.bests.filter(({ activityId }) => activityId !== activity.id);
  return { ...withDistance(progress, activity, -1), bests };
}
