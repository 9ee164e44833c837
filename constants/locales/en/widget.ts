export const widget = {
  today: 'Today',
  todayWithDate: 'Today, {{date}}',
  restDay: 'Rest day',
  doneToday: 'Done for today',
  next: 'Next: {{day}}',
  noPlan: 'Open the app to build your plan',
  paused: 'Your plan is paused.\nTake your time.',
  finished: 'Plan finished.\nBegin again when you like.',
  outdated: 'Open the app to see your next session',
};
