export function NextReminderCard() {
  return null;
}
