export const summary = {
  title: 'Nicely done',
  endedEarlyTitle: 'Every minute counts',
  missingTitle: 'This session is no longer here',
  missingMessage: 'It was deleted on another device.',
};
