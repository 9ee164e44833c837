export const summary = {
  title: 'Nicely done',
  endedEarlyTitle: 'Every minute counts',
  leaveUnsaved: 'Leave without my answers',
  missingTitle: 'This session is no longer here',
  missingMessage: 'It was deleted on another device.',
};
