export function RecentActivities() {
  return null;
}
