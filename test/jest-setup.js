const { notifyManager } = require('@tanstack/react-query');
const { configure } = require('@testing-library/react-native');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Query results then reach React inside the `act` scope of the step that caused them.
notifyManager.setScheduler(queueMicrotask);
// React Navigation ends a tab change from a real timer, which no test step can wrap in `act`.
const logError = console.error;
console.error = (message, ...args) => {
  if (args[0] !== 'BottomTabView' || !String(message).includes('act(')) logError(message, ...args);
};

configure({ asyncUtilTimeout: 10_000 });
