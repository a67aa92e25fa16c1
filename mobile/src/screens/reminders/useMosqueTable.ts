import type { Day } from '@charity/rules/clock';
import { conventionIn } from '@charity/rules/prayer/localConvention';
import { withTypedDays, type TypedDay } from '@charity/rules/prayer/mosqueFit';
import type { Place } from '@charity/rules/prayer/settings';
import { observerAt } from '@charity/rules/prayer/timetable';
import { readTypedTimes, unusualTimes } from '@charity/rules/prayer/typedTimes';
import { useAccountId } from '../../hooks/useAccountId';
import type { Reminders } from '../../hooks/useReminders';
import { changeSettings } from '../../stores/reminderStore';

/** Reads, checks and stores the days typed from the table of the mosque at a place. */
export function useMosqueTable({ settings, zone, countryCode }: Reminders, place: Place) {
  const accountId = useAccountId();
  const [observer, local] = [observerAt(place, zone, settings), conventionIn(countryCode, settings)];
  const replace = (gone: (Day | undefined)[], replacements: TypedDay[]) =>
    changeSettings(accountId, (now) =>
      withTypedDays(now, place, zone, (days) => [
        ...days.filter((each) => !gone.includes(each.day)),
        ...replacements,
      ]),
    );
  return {
    read: (typed: TypedDay) => readTypedTimes(typed, observer, local),
    unusualTimes: (typed: TypedDay) => unusualTimes(typed, observer, local),
    /** `formerDay` is the date that it had, when a typed day is edited. */
    save: (typed: TypedDay, formerDay?: Day) => replace([typed.day, formerDay], [typed]),
    remove: (day: Day) => replace([day], []),
  };
}

export type MosqueTable = ReturnType<typeof useMosqueTable>;
