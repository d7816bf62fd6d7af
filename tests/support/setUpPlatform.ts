import 'expo-router/testing-library';

import { format } from 'node:util';

import type { PropsWithChildren } from 'react';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

// The measurement mock of FlashList's jestSetup, whose other mock breaks FlashList 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// Reanimated's published mock omits this component.
Object.assign(jest.requireMock<object>('react-native-reanimated'), {
  LayoutAnimationConfig: ({ children }: PropsWithChildren) => children,
});

const EXPECTED_ERROR_PATTERNS = [
  // React logs the error that a boundary catches.
  /injected failure/,
];

let consoleErrors: string[] = [];

beforeEach(() => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...values: unknown[]) => {
    const message = format(...values);
    if (!EXPECTED_ERROR_PATTERNS.some((pattern) => pattern.test(message))) {
      consoleErrors.push(message);
    }
  });
});

afterEach(() => {
  expect(consoleErrors).toEqual([]);
});
