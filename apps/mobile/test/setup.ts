import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// The real sheet lays itself out on the UI thread, which jest does not have.
jest.mock('@gorhom/bottom-sheet', () => require('./bottom-sheet-mock'));
