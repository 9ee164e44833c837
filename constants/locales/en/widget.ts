export const widget = {
  today: 'Today',
  todayWithDate: 'Today, {{date}}',
  restDay: 'Rest day',
  doneToday: 'Done for today',
  next: 'Next: {{day}}',
  noPlan: 'Open the app to build your plan',
  paused: 'Your plan is paused. Take your time.',
  finished: 'Plan finished. Begin again when you like.',
  outdated: 'Open the app to see your next session',
};
