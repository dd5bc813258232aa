import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

// The default of one second is too short for a full screen on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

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

// VirtualizedList sets its state from a timer after every render, which can fire between two `act` scopes.
const logError = console.error;
console.error = (message, ...values) => {
  const isListTimerWarning = String(message).includes('not wrapped in act') && values[0] === 'VirtualizedList';
  if (!isListTimerWarning) {
    logError(message, ...values);
  }
};
