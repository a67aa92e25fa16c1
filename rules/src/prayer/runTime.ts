import { weekdayOf, type Day } from '../clock';
import { isRamadan } from './hijri';
import type { ReminderSettings, WeekdayTime } from './settings';
import { isTarawihNight } from './timetable';

/** When the user asks to run on a day. `ramadan` marks a Ramadan timing that took the weekday's place. */
export type RunTime = WeekdayTime & { ramadan?: Exclude<ReminderSettings['ramadanTiming'], 'keep'> };

export function runTimeOn(day: Day, settings: ReminderSettings): RunTime {
  const { ramadanTiming: ramadan, hijriShiftDays, bufferMin, tarawih } = settings;
  if (ramadan === 'keep' || !settings.avoidPrayer || !isRamadan(day, hijriShiftDays)) {
    return settings.weekdayTimes[weekdayOf(day)] ?? { kind: 'clock', time: settings.time };
  }
  if (ramadan === 'beforeIftar') return { kind: 'before', prayer: 'maghrib', ramadan };
  if (ramadan === 'afterTarawih' && isTarawihNight(day, hijriShiftDays)) {
    return { kind: 'after', prayer: 'isha', minutes: tarawih.lengthMin + bufferMin, ramadan };
  }
  // The last fast has no Tarawih after it.
  return { kind: 'after', prayer: 'maghrib', minutes: settings.afterIftarMin, ramadan: 'afterIftar' };
}

/** Changes when the user asks for another run on a day, and not when the same one is nudged. */
export function runTimeKey(runTime: RunTime): string {
  return runTime.kind === 'clock' ? runTime.time : `${runTime.kind} ${runTime.prayer}`;
}
