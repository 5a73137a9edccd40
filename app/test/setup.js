/* eslint-env jest */
// Stand-ins for the native halves of the libraries that screens draw with.
import '../src/i18n/namespaces';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('../src/services/afterPaint', () => ({
  afterPaint: jest.fn(async () => {}),
}));
jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('@shopify/react-native-skia', () => ({
  Canvas: 'Canvas',
  Circle: 'Circle',
  LinearGradient: 'SkiaGradient',
  Path: 'SkiaPath',
}));

// Nothing is laid out in Jest, so a long list is told that it has room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(60),
  };
});

// Its first-paint hook sets state on a later frame, outside any `act`.
jest.mock(
  '@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks',
  () => ({
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks',
    ),
    useUnmountAwareAnimationFrame: () => ({ requestAnimationFrame: () => {} }),
  }),
);
