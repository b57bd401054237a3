import {configure} from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The library's own mock returns undefined for every id.
jest.mock('expo-crypto', () => ({randomUUID: jest.requireActual('node:crypto').randomUUID}));

// FlashList renders no row until it has measured itself, and Jest has no layout engine.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = {x: 0, y: 0, width: 390, height: 844};
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({...viewport, height: 40}),
  };
});

// The test renderer has no native view handles, and the sheet warns when it finds none.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({findNodeHandle: () => 1}));

// A `findBy` query may wait for a callable and then for a listener.
configure({asyncUtilTimeout: 15_000});
