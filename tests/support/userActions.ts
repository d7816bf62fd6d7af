import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { GestureDetector, State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

type Name = string | RegExp;

const SETTLE_STEP_MS = 60;
const SETTLE_STEP_COUNT = 5;

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets writes, the reads that follow them and a sheet's exit animation finish. */
export async function settleApp(): Promise<void> {
  for (let stepIndex = 0; stepIndex < SETTLE_STEP_COUNT; stepIndex += 1) {
    await advanceTime(SETTLE_STEP_MS);
  }
}

export async function pressControl(role: string, name: Name): Promise<void> {
  const control = screen.getByRole(role, { name });
  // userEvent advances timers outside act(), and a query notifies its observers from a timer.
  await userEvent.setup({ advanceTimers: advanceTime }).press(control);
  await settleApp();
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

/** Replaces the text of the field that has `label`. */
export async function enterText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

/** Opens the picker behind the button `name` and chooses `value`: `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(name: Name, value: string): Promise<void> {
  await pressButton(name);
  await enterText('Picker value', value);
  await pressButton('Done');
}

/** Drags the row that shows `text` to the left by `distance`. */
export async function swipeRow(text: Name, distance: number): Promise<void> {
  let detector = screen.getByText(text).parent;
  while (detector && detector.type !== GestureDetector) detector = detector.parent;
  if (!detector) throw new Error(`text "${String(text)}" is not inside a swipeable row`);
  const gesture = detector.props.gesture as PanGesture;
  act(() => {
    fireGestureHandler<PanGesture>(gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -distance },
      { state: State.END, translationX: -distance },
    ]);
  });
  await settleApp();
}

export function swipeToDelete(text: Name): Promise<void> {
  return swipeRow(text, 175);
}

/** Sends the app to the foreground, through the listeners that React Native's mock recorded. */
export async function foregroundApp(): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  act(() => {
    calls.forEach(([eventName, listener], index) => {
      const subscription = results[index]?.value as { remove: jest.Mock };
      const isSubscribed = subscription.remove.mock.calls.length === 0;
      if (eventName === 'change' && isSubscribed) listener('active');
    });
  });
  await settleApp();
}
