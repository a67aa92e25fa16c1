/** Months are "YYYY-MM" in UTC, so they sort as text. */
export function monthOf(instant: Date | number | string): string {
  return new Date(instant).toISOString().slice(0, 7);
}

export function monthStart(month: string): Date {
  return new Date(`${month}-01T00:00:00Z`);
}

export function addMonths(month: string, count: number): string {
  const start = monthStart(month);
  return monthOf(start.setUTCMonth(start.getUTCMonth() + count));
}
