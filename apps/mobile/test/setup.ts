import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';

// Measured on the fake clock. It covers two retries with backoff, and is shorter than the app's own timeouts.
configure({ asyncUtilTimeout: 5000 });

// React captures a stack trace for every element, which is slow at Jest's default of 100 frames.
Error.stackTraceLimit = 10;

const consoleErrors = [];
console.error = (...values) => consoleErrors.push(format(...values));

beforeEach(() => jest.clearAllTimers());
afterEach(() => expect(consoleErrors.splice(0)).toEqual([]));

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The bottom sheet calls two functions that the Reanimated mock does not implement. The mock module itself is
// extended, because expo-router/testing-library registers it again.
jest.mock('react-native-reanimated/mock', () => {
  const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
  return { ...reanimatedMock, makeMutable: reanimatedMock.useSharedValue, useReducedMotion: () => false };
});
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// The sheet's own scroll view needs a native view handle, which the test renderer does not have.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: require('react-native').ScrollView,
}));
