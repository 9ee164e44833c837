const SESSION = {
  status: 'Today',
  longStatus: 'Today, 28 January',
  nextDay: '',
  title: 'Easy mobility',
  estMinutes: 12,
  minutesUnit: 'min',
  seated: true,
  seatedLabel: 'Seated',
};

export const TIMELINE = {
  theme: 'system',
  figureAppearance: 'medium',
  records: [
    { date: '2027-01-28', message: 'Today. Easy mobility', session: SESSION },
    {
      date: '2027-01-29',
      message: 'Rest day. Next: Saturday',
      session: {
        ...SESSION,
        status: 'Rest day',
        longStatus: 'Rest day',
        nextDay: 'Next: Saturday',
      },
    },
    { date: '2027-01-30', message: 'Open the app to see your next session' },
  ],
};
