export const about = {
  title: 'About Brando',
  tagline: 'Gentle exercise at home, at your own pace.',
  version: 'Version {{version}}',
  disclaimer: {
    title: 'Not a medical device',
    paragraphs: [
      'Brando is a general fitness guide. It gives no medical advice and does not replace your care team.',
      'Talk to a healthcare professional before you start, and again if your health changes.',
    ],
  },
  privacy: {
    title: 'Privacy policy',
    highlights: {
      noTracking: 'No ads, no tracking, nothing sold',
      ownerOnly: 'No other user can see your answers',
      deletable: 'Export or delete it all at any time',
    },
    sections: [
      {
        title: 'What Brando keeps',
        paragraphs: [
          'Your account: your e-mail address, a one-way hash of your password if you set one, and when each device signed in.',
          'Your health answers: conditions, painful joints, energy and the rest of the questionnaire.',
          'Your activity: plans, sessions, effort, notes, check-ins, achievements, reminders and settings.',
        ],
      },
      {
        title: 'What it is used for',
        paragraphs: [
          'To build and adjust your plan, to show your progress, and to keep your devices in step. Your plan is worked out on your device.',
          'Your address is used only for sign-in codes and links, and for a notice when your password changes.',
        ],
      },
      {
        title: 'Where it is kept',
        paragraphs: [
          'On your device, outside its backups, and on Brando’s server, which the app reaches over an encrypted connection. The app contacts no other server.',
          'The server gives your records only to devices signed in to your account. They are not end-to-end encrypted, so the people who run the server have technical access to them. The service that delivers Brando’s e-mails sees your address and those messages.',
          'The server’s logs hold no addresses and none of your records. To limit sign-in attempts, it keeps a coded form of your e-mail and network addresses for about a day.',
        ],
      },
      {
        title: 'What leaves Brando',
        paragraphs: [
          'If you turn on saving to your health app, Brando adds the type, start and end of each session to Apple Health or Health Connect. It reads nothing from them.',
          'The widget shows a session’s name and length to anyone who sees your screen. Neither the widget nor reminders show your health answers.',
          'A summary or an export is made on your device and goes only where you send it.',
        ],
      },
      {
        title: 'How long it is kept',
        paragraphs: [
          'Until you delete it. Deleting your account removes it and all its records from the server at once, and from each device when it next connects. Only a code that does not name you remains, so that those devices know to clear themselves.',
          'Backups of the server keep their copy until they expire. Sessions already in your health app stay there until you delete them in that app.',
          'A sign-up that is never confirmed is removed after 30 days.',
        ],
      },
      {
        title: 'Your choices',
        paragraphs: [
          'In Settings you can change your answers, export all your records, sign out or delete your account. In Progress you can edit or delete any entry.',
          'You can also complain to your data protection authority. In Portugal, that is the CNPD.',
        ],
      },
    ],
  },
  licences: {
    title: 'Licences',
    font: {
      title: 'Typeface',
      text: 'Figtree, by the Figtree Project Authors, under the SIL Open Font License 1.1.',
    },
    voices: {
      title: 'Voices',
      text: 'The spoken countdown is synthesised: with CMU Flite in English, and with eSpeak NG in Portuguese. The app holds only the recordings.',
    },
    software: {
      title: 'Open-source software',
      text: 'Brando is built with these packages. Tap one to read its licence.',
    },
  },
};
