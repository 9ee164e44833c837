export const settings = {
  sections: { plan: 'Your plan', app: 'App', data: 'Your data' },
  editQuestionnaire: 'Edit questionnaire',
  seePlan: 'See your plan',
  language: { title: 'Language', en: 'English', 'pt-PT': 'Português (Portugal)' },
  theme: {
    title: 'Theme',
    system: 'System',
    systemDescription: 'Follows your device',
    light: 'Light',
    dark: 'Dark',
  },
  figure: {
    title: 'Figure',
    message: 'Choose who shows you the movements.',
    medium: 'Hair in a bun',
    full: 'Curly hair',
    senior: 'Grey hair',
  },
  showStreak: 'Show weeks in a row',
  export: {
    title: 'Export my data',
    description: 'All your records, as a JSON file',
    pending: 'Preparing the file…',
    fileName: 'brando-data',
  },
  aboutDescription: 'Safety, privacy and licences',
  footer: 'No ads. No tracking.\nA general fitness guide, not a medical device.',
};
