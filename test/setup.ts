import 'react-native-gesture-handler/jestSetup';
import fc from 'fast-check';
import { MONDAY_MORNING } from './builders';

fc.configureGlobal({ seed: 20270111 });

// The shipped mock has no `css`. It is extended here because expo-router's test helpers load it too.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  css: { keyframes: (keyframes: object) => keyframes },
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
// With no measured sizes, FlashList mounts every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(MONDAY_MORNING.now);
});
