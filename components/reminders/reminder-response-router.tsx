export function ReminderResponseRouter(): null {
  return null;
}
