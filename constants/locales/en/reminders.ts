export const reminders = {
  title: 'Reminders',
  remindMe: 'Remind me',
  days: 'Days',
  noDays: 'Choose at least one day, or turn reminders off.',
  time: 'Time',
  change: 'Change',
  changeTime: 'Change the time, {{time}}',
  timeTitle: 'Reminder time',
  everyDay: 'every day',
  next: {
    sentence: 'Next reminder: {{day}}, around {{time}}.',
    off: 'Reminders are off.',
    today: 'today',
    tomorrow: 'tomorrow',
    paused: 'No reminders while your plan is paused. They come back when you resume it.',
    blocked: 'Reminders begin once you allow notifications.',
    failed: 'Your next reminder is not set yet.',
  },
  row: {
    off: 'Off',
    paused: 'Paused',
    planDaysChanged: 'Your plan’s days have changed',
  },
  problems: {
    undetermined: {
      title: 'Notifications need your permission',
      body: 'Allow them on this device and your reminders will arrive.',
    },
    denied: {
      title: 'Notifications are turned off',
      body: 'Allow them in your phone’s settings and your reminders will arrive.',
    },
    channelBlocked: {
      title: 'Reminder notifications are turned off',
      body: 'In your phone’s settings, open Notifications and turn on Reminders.',
    },
    failed: {
      title: 'Reminders could not be set',
      body: 'Your choices are saved. Brando tries again each time you open it.',
    },
  },
  allow: 'Allow notifications',
  provisional: {
    title: 'Reminders arrive silently',
    body: 'They go straight to Notification Centre. You can turn on sound and banners in your phone’s settings.',
  },
  planDays: {
    title: 'Your plan has new days',
    body: 'It now runs on {{days}}.',
    follow: 'Use these days',
    keep: 'Keep my days',
  },
  unsaved: 'Until you save, your reminders stay as they were.',
  saved: 'Your choices are saved.',
  offer: {
    title: 'Would you like reminders?',
    body: 'One quiet notification on {{days}}. You can change this in Settings.',
  },
  snoozed: {
    title: 'No rush',
    body: 'You will get another reminder around {{time}}.',
    confirm: 'OK',
  },
  notification: {
    title: 'A moment for you',
    body: 'If today suits you, move gently for a few minutes. Resting is fine too.',
  },
  labels: {
    channels: { reminder: 'Reminders', transition: 'Session guidance' },
    actions: {
      start: 'Start',
      startLowEnergy: 'Low-energy session',
      snooze: 'Remind me in an hour',
    },
  },
};
