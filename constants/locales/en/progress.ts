export const progress = {
  totals: {
    sessions_one: 'session',
    sessions_other: 'sessions',
    minutes_one: 'minute',
    minutes_other: 'minutes',
    streak_one: 'week in a row',
    streak_other: 'weeks in a row',
  },
  chart: {
    title: 'Minutes per week',
    thisWeek: 'This week',
    thisWeekShort: 'This week',
    weekOf: 'Week of {{date}}',
    lowEnergyPart: '{{minutes}} in low energy',
  },
  empty: {
    title: 'Your first session will appear here',
    message: 'Even a few minutes count.',
    action: 'See today’s session',
  },
  achievements: {
    title: 'Achievements',
    count: '{{unlocked}} of {{total}}',
    new: 'New achievement',
    reached: 'Reached',
    reachedOn: 'Reached on {{date}}',
    notReached: 'Not reached yet',
    'first-session': {
      title: 'First session',
      unlocked: 'You made a start.',
      locked: 'It appears after your first session, however short.',
    },
    'four-sessions-in-week': {
      title: '4 in a week',
      unlocked: 'Four sessions found room in one week.',
      locked: 'It appears if a week happens to hold four sessions. Rest matters just as much.',
    },
    '100-minutes': {
      title: '100 minutes',
      unlocked: 'Small amounts add up.',
      locked: 'It appears at 100 minutes in total. Every kind of movement here counts.',
    },
    '10-sessions': {
      title: '10 sessions',
      unlocked: 'Ten times you made room for it.',
      locked: 'It appears after ten sessions, at any pace.',
    },
    'half-plan': {
      title: 'Half the plan',
      unlocked: 'Fourteen sessions, at your own pace.',
      locked: 'It appears after session 14 of a plan.',
    },
    'plan-complete': {
      title: 'Plan complete',
      unlocked: 'All 28 sessions, in your own time.',
      locked: 'It appears after the last session of a plan, however long that takes.',
    },
  },
  history: {
    title: 'History',
    session: 'Session {{index}}',
    showEarlier: 'Show earlier entries',
  },
  effort: {
    question: 'How much effort did it take?',
    optional: 'Optional',
    levels: {
      level1: 'Very light',
      level2: 'Light',
      level3: 'Moderate',
      level4: 'Hard',
      level5: 'Very hard',
    },
  },
  note: {
    label: 'Note',
    placeholder: 'Anything you want to remember',
    tooLong: 'Shorten the note to {{limit}} characters or fewer.',
  },
};
