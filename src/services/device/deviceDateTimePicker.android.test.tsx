import { act, render } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';

import { deviceDateTimePicker } from './deviceDateTimePicker';

// The library's published helpers still import its native modules, so those are mocked instead.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual<typeof TurboModuleRegistry>(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const nativePicker = { open: jest.fn(), dismiss: jest.fn() };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      /^RNC\w+Picker$/.test(name) ? nativePicker : registry.getEnforcing(name),
  };
});

const nativePicker = TurboModuleRegistry.getEnforcing<{
  getConstants?: () => object;
  open: jest.Mock;
}>('RNCTimePicker');

async function openPicker(nativeResult: { action: string; timestamp?: number }) {
  const callbacks = { onValueChange: jest.fn(), onDismiss: jest.fn() };
  nativePicker.open.mockResolvedValueOnce(nativeResult);
  render(
    <deviceDateTimePicker.Picker
      mode="time"
      value={new Date(1_000)}
      themeName="dark"
      accentColor="#7440E0"
      uses24HourClock={false}
      {...callbacks}
    />,
  );
  await act(() => Promise.resolve());
  return callbacks;
}

test('is a system dialog', () => {
  expect(deviceDateTimePicker.isSystemDialog).toBe(true);
});

test("opens on the value, with the device's clock format", async () => {
  await openPicker({ action: 'dismissedAction' });

  expect(nativePicker.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ value: 1_000, is24Hour: false }),
  );
});

test('reports the confirmed value', async () => {
  const { onValueChange } = await openPicker({ action: 'timeSetAction', timestamp: 5_000 });

  expect(onValueChange.mock.calls).toEqual([[new Date(5_000)]]);
});

test('reports a dismissal', async () => {
  const { onDismiss } = await openPicker({ action: 'dismissedAction' });

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
