export const today = {
  start: 'Start session',
  startLowEnergy: 'Start low-energy session',
  startInstead: 'Start it today instead',
  next: 'Next: {{day}}',
  tomorrow: 'tomorrow',
  onWeekday: 'on {{day}}',
  /** Saturday and Sunday take another article in Portuguese. */
  onWeekendDay: 'on {{day}}',
  week: {
    today: 'today',
    done: 'session done',
    planned: 'session planned',
    rest: 'rest day',
  },
  exercises: {
    open_one: 'See the {{count}} exercise',
    open_other: 'See the {{count}} exercises',
  },
  lowEnergy: {
    title: 'Low-energy day',
    description: 'Shorter, slower, all seated',
    suggestions: {
      worse: 'Suggested as you felt worse',
      veryHard: 'Suggested after a very hard session',
      longPause: 'Suggested after your pause',
      consecutiveDay: 'Suggested for a second day in a row',
    },
  },
  options: {
    sore: 'Sore today?',
    routine: '2-min routine',
    pause: 'Pause plan',
    soreCount_one: '{{count}} sore area',
    soreCount_other: '{{count}} sore areas',
    plan: 'Your plan',
    wholePlan: 'See the whole plan',
  },
  rest: {
    title: 'Today is a rest day',
    firstTitle: 'Your plan is ready',
    first: 'It starts {{onDay}}.',
    upcoming: 'Session {{index}} is {{onDay}}.',
    moved: 'Session {{index}} has moved to {{day}}.',
  },
  done: {
    title: 'Done for today',
    body: 'Rest is part of the plan too. Your next session is {{onDay}}.',
  },
  paused: {
    title: 'Plan paused',
    body: 'Take as long as you need. Reminders are off and your streak is kept. Session {{index}} will wait for you.',
    resume: 'Resume plan',
  },
  finished: {
    title: 'Plan finished',
    body: 'You did it at your own pace. Rest as long as you like, then begin again.',
    sessions_one: 'session',
    sessions_other: 'sessions',
    minutes_one: 'minute',
    minutes_other: 'minutes',
    weeks_one: 'week',
    weeks_other: 'weeks',
    newPlan: 'Build a new plan',
  },
  dismiss: 'Dismiss',
  checkIn: {
    question: 'How have you felt since your last session?',
    better: 'Better',
    same: 'Same',
    worse: 'Worse',
    answered: 'You answered “{{answer}}”',
    change: 'Change my answer',
  },
  worse: {
    title: 'Let’s go gently',
    body: 'Resting is a good choice, and your plan will wait. If you keep feeling worse, talk to a healthcare professional.',
    rest: 'Rest today',
    lowEnergy: 'Use low energy',
    keep: 'Keep my session',
  },
  pauseSuggestion: {
    pause: 'Pause my plan',
    title: 'A pause may suit you',
    body: 'You felt worse twice in a row. Your plan can wait while you talk to a healthcare professional.',
  },
  change: {
    accept: 'OK',
    undo: 'Undo',
    undoLabel: 'Undo and change to {{minutes}} minutes',
    reasons: {
      worse: 'You felt worse, so a full session now lasts {{minutes}} minutes.',
      veryHard:
        'Your last session felt very hard, so a full session now lasts {{minutes}} minutes.',
      longPause: 'After your pause, a full session now lasts {{minutes}} minutes.',
      heldAfterReduction:
        'Sessions stay at {{minutes}} minutes this week, to give you time after a harder spell.',
      heldAfterDemand:
        'Sessions stay at {{minutes}} minutes this week, as the last few took more out of you.',
      accepted: 'Sessions now last {{minutes}} minutes, as you chose.',
    },
  },
  offer: {
    title: 'One minute more?',
    body: 'Eight sessions at {{minutes}} minutes have felt comfortable. Staying there is just as good.',
    keep: 'Keep it as it is',
    accept: 'Try {{minutes}} minutes',
  },
  sore: {
    body: 'Choose the joints to leave out, for today only.',
    alwaysLeftOut: 'Your plan already leaves out: {{joints}}.',
    restored: 'Too few exercises would remain, so today brings back: {{exercises}}.',
  },
};
