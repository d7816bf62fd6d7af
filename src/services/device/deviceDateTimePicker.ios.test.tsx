import { fireEvent, render, screen } from '@testing-library/react-native';

import { deviceDateTimePicker } from './deviceDateTimePicker';

function renderPicker() {
  const onValueChange = jest.fn();
  render(
    <deviceDateTimePicker.Picker
      mode="date"
      value={new Date(1_000)}
      maximumDate={new Date(9_000)}
      themeName="dark"
      accentColor="#7440E0"
      uses24HourClock
      onValueChange={onValueChange}
      onDismiss={jest.fn()}
    />,
  );
  return { onValueChange };
}

test('is an inline view', () => {
  expect(deviceDateTimePicker.isSystemDialog).toBe(false);
});

test("renders a wheel in the app's theme, with the value and its limit", () => {
  renderPicker();

  expect(screen.root.props).toMatchObject({
    displayIOS: 'spinner',
    themeVariant: 'dark',
    date: 1_000,
    maximumDate: 9_000,
  });
});

test('reports the value at which the wheel stops', () => {
  const { onValueChange } = renderPicker();

  fireEvent(screen.root, 'change', { nativeEvent: { timestamp: 5_000, utcOffset: 0 } });

  expect(onValueChange.mock.calls).toEqual([[new Date(5_000)]]);
});
