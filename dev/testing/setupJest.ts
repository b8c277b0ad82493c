import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock('../../global.css', () => ({}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual<object>('./bottomSheetMock'));

jest.mock('zustand', () => jest.requireActual<object>('./zustandMock'));

// Jest has no layout, and FlashList renders no row into a list of zero height.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual<typeof import('react-native')>('react-native').FlatList,
}));
