import { monthStart } from '@charity/rules/months';

const formatter = (options: Intl.DateTimeFormatOptions) => {
  const format = new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });
  return (instant: string | number | Date) => format.format(new Date(instant));
};
const monthAndYear = formatter({ month: 'long', year: 'numeric' });
const dayAndTime = formatter({ dateStyle: 'medium', timeStyle: 'short' });

// All in UTC, like the months themselves, so that two operators read the same dates.
export const formatMonth = (month: string) => monthAndYear(monthStart(month));
export const formatDay = formatter({ dateStyle: 'medium' });
export const formatInstant = (instant: string) => `${dayAndTime(instant)} UTC`;
