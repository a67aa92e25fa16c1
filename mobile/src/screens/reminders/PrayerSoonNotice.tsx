export function PrayerSoonNotice() {
  return null;
}
