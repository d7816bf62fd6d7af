import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { createDeviceHaptics } from './deviceHaptics';

// expo-haptics publishes no mock.
jest.mock('expo-haptics');

test.each([
  ['selection', jest.mocked(selectionAsync), []],
  ['impact', jest.mocked(impactAsync), ['light']],
  ['success', jest.mocked(notificationAsync), ['success']],
] as const)('plays the %s effect', (effect, libraryFunction, expectedArguments) => {
  libraryFunction.mockResolvedValueOnce();

  createDeviceHaptics(jest.fn()).playEffect(effect);

  expect(libraryFunction.mock.lastCall).toEqual(expectedArguments);
});

test('logs the error of a rejected effect', async () => {
  const error = new Error('injected failure');
  jest.mocked(selectionAsync).mockRejectedValueOnce(error);

  const loggedError = await new Promise((logError) => {
    createDeviceHaptics(logError).playEffect('selection');
  });

  expect(loggedError).toBe(error);
});
