// Native code cannot run here, so each library's own mock for Jest takes its place.
import 'react-native-gesture-handler/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// jest-expo's mock of the native module lacks the Android method.
jest.mock('expo-haptics');

// FlashList 2.0's jestSetup does this, but also replaces FlashList with an export that it lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});

// React Native's mock resolves to `false`; the real default is the argument.
AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementation(async (timeoutMs) => timeoutMs);

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// The automatic cleanup yields to the event loop first, so pending timers update state outside `act`.
afterEach(() => cleanupAsync());
