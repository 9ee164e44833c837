import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { RESOURCES } from '@/constants/locales';
import { createNotifier } from '@/native/notifier';

// The enumerations are the library's own, so that the tests assert the values that native code gets.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/NotificationPermissions.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const LABELS = RESOURCES.en.reminders.labels;
const TEXT = { title: 'Title', body: 'Body' };
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const removeListener = jest.fn();

function createNotification(kind: string, identifier = 'id-1') {
  return { request: { identifier, content: { data: { kind } } } } as never;
}

function createResponse(actionIdentifier: string, kind = 'reminder') {
  return { actionIdentifier, notification: createNotification(kind) };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
});

describe('schedule', () => {
  test.each([
    [0, 1],
    [1, 2],
    [4, 5],
    [6, 7],
  ])('converts weekday %i to the library’s weekday %i', async (weekday, expectedWeekday) => {
    const trigger = { kind: 'weekly', weekday, hour: 18, minute: 5 } as const;

    await createNotifier().schedule({ kind: 'reminder', id: 'reminder-1', ...TEXT, trigger });

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: {
        ...TEXT,
        data: { kind: 'reminder' },
        categoryIdentifier: 'reminder',
        sound: true,
        interruptionLevel: 'active',
      },
      trigger: {
        type: 'weekly',
        channelId: 'reminders-v1',
        weekday: expectedWeekday,
        hour: 18,
        minute: 5,
      },
    });
  });

  test('gives a snoozed reminder a date trigger', async () => {
    const date = new Date('2027-01-28T19:00:00Z');

    await createNotifier().schedule({
      kind: 'reminder',
      id: 'reminder-snoozed',
      ...TEXT,
      trigger: { kind: 'date', date },
    });

    expect(library.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
      type: 'date',
      channelId: 'reminders-v1',
      date,
    });
  });

  test('gives a transition its own channel, the bundled sound and fractional seconds', async () => {
    const trigger = { kind: 'interval', delaySec: 31.2 } as const;

    await createNotifier().schedule({ kind: 'transition', id: 'transition-3', ...TEXT, trigger });

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'transition-3',
      content: {
        ...TEXT,
        data: { kind: 'transition' },
        sound: 'transition_tone.wav',
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'timeInterval', channelId: 'transitions-v1', seconds: 31.2, repeats: false },
    });
  });
});

describe('configure', () => {
  test('creates both channels on Android', async () => {
    await createNotifier().configure(LABELS);

    const { DEFAULT, HIGH } = Notifications.AndroidImportance;
    expect(library.setNotificationChannelAsync.mock.calls).toEqual([
      ['reminders-v1', { name: 'Reminders', importance: DEFAULT, showBadge: false }],
      [
        'transitions-v1',
        {
          name: 'Session guidance',
          importance: HIGH,
          sound: 'transition_tone.wav',
          showBadge: false,
        },
      ],
    ]);
  });

  test('registers three actions, and no channel, on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createNotifier().configure(LABELS);

    const options = { opensAppToForeground: true };
    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('reminder', [
      { identifier: 'start', buttonTitle: 'Start', options },
      { identifier: 'startLowEnergy', buttonTitle: 'Low-energy session', options },
      { identifier: 'snooze', buttonTitle: 'Remind me in an hour', options },
    ]);
    expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
  const ANDROID_NOT_GRANTED = { status: 'denied', granted: false, canAskAgain: true };
  const IOS_UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };

  test.each([
    ['ios', 'before the prompt', { ...IOS_UNDETERMINED, ios: { status: 0 } }, 'undetermined'],
    [
      'ios',
      'after a refusal',
      { status: 'denied', granted: false, canAskAgain: false, ios: { status: 1 } },
      'denied',
    ],
    ['ios', 'when authorized', { ...GRANTED, ios: { status: 2 } }, 'granted'],
    ['ios', 'with quiet delivery', { ...IOS_UNDETERMINED, ios: { status: 3 } }, 'provisional'],
    ['android', 'before the prompt', ANDROID_NOT_GRANTED, 'undetermined'],
    ['android', 'after the last refusal', { ...ANDROID_NOT_GRANTED, canAskAgain: false }, 'denied'],
    ['android', 'when granted but turned off', { ...GRANTED, status: 'denied' }, 'denied'],
    ['android', 'when granted', GRANTED, 'granted'],
  ] as const)('on %s %s', async (platform, _title, response, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    library.getPermissionsAsync.mockResolvedValue(response as never);

    expect(await createNotifier().getPermission()).toBe(expected);
  });

  test('is channelBlocked when the reminders channel has no importance', async () => {
    library.getPermissionsAsync.mockResolvedValue(GRANTED as never);
    const importance = Notifications.AndroidImportance.NONE;
    library.getNotificationChannelAsync.mockResolvedValue({ importance } as never);

    expect(await createNotifier().getPermission()).toBe('channelBlocked');
    expect(library.getNotificationChannelAsync).toHaveBeenCalledWith('reminders-v1');
  });

  test('is denied after a first refusal on Android, which could still ask again', async () => {
    library.getPermissionsAsync.mockResolvedValue(ANDROID_NOT_GRANTED as never);

    expect(await createNotifier().requestPermission()).toBe('denied');
    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });
});

test('cancel removes the pending and the delivered notification by identifier', async () => {
  await createNotifier().cancel('reminder-weekday-1');

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-weekday-1');
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('reminder-weekday-1');
});

test('cancelAll removes pending and delivered notifications, and an unhandled tap', async () => {
  await createNotifier().cancelAll();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('dismissReminders removes only delivered reminders', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([
    createNotification('transition', 'transition-1'),
    createNotification('reminder', 'reminder-weekday-1'),
  ]);

  await createNotifier().dismissReminders();

  expect(library.dismissNotificationAsync.mock.calls).toEqual([['reminder-weekday-1']]);
  expect(library.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});

test('listPendingIds returns the identifiers of the scheduled requests', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'a' },
    { identifier: 'b' },
  ] as never);

  expect(await createNotifier().listPendingIds()).toEqual(['a', 'b']);
});

test.each([
  ['reminder', false, true],
  ['reminder', true, false],
  ['transition', false, false],
])(
  'in the foreground, a %s with suppression %s is shown: %s',
  async (kind, isSuppressed, isShown) => {
    createNotifier().setRemindersSuppressed(isSuppressed);
    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    expect(await handler?.handleNotification(createNotification(kind))).toEqual({
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    });
  },
);

describe('subscribeToResponses', () => {
  function subscribeAndRespond(response: ReturnType<typeof createResponse>) {
    const listener = jest.fn();
    createNotifier().subscribeToResponses(listener);
    library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
    return listener;
  }

  test('delivers and clears the tap that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse(DEFAULT_ACTION));
    const listener = jest.fn();

    createNotifier().subscribeToResponses(listener);

    expect(listener.mock.calls).toEqual([[{ action: 'open' }]]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('delivers an action and dismisses its notification', () => {
    const listener = subscribeAndRespond(createResponse('snooze'));

    expect(listener.mock.calls).toEqual([[{ action: 'snooze' }]]);
    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('id-1');
  });

  test('ignores a tap on a transition', () => {
    expect(
      subscribeAndRespond(createResponse(DEFAULT_ACTION, 'transition')),
    ).not.toHaveBeenCalled();
  });

  test('returns the function that removes the listener', () => {
    createNotifier().subscribeToResponses(jest.fn())();

    expect(removeListener).toHaveBeenCalled();
  });
});
