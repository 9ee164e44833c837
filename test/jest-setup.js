const { notifyManager } = require('@tanstack/react-query');
const { configure } = require('@testing-library/react-native');
const { View } = require('react-native');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's mock of View lacks this method. Without a layout engine, a view has no size.
View.prototype.getBoundingClientRect = () => ({ width: 0, height: 0 });

// Query results then reach React inside the `act` scope of the step that caused them.
notifyManager.setScheduler(queueMicrotask);
// These components update from real timers, which no test step can wrap in `act`.
const TIMER_DRIVEN_COMPONENTS = ['BottomTabView', 'VirtualizedList'];
const logError = console.error;
console.error = (message, ...args) => {
  const isExpected = TIMER_DRIVEN_COMPONENTS.includes(args[0]) && String(message).includes('act(');
  if (!isExpected) logError(message, ...args);
};

configure({ asyncUtilTimeout: 10_000 });
