import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@tests/support/renderApp';
import { enterText, pressButton, settleApp } from '@tests/support/userActions';
import { DeviceEventEmitter, Modal } from 'react-native';

/** A modal is a window of its own, which receives the button instead of `BackHandler`. */
async function pressBackInSheet() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await settleApp();
}

async function pressBackOnScreen() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settleApp();
}

async function openEditedSheet() {
  await renderApp({ scenario: 'day-1' });
  await pressButton('Log weight');
  await enterText('Weight', '70');
}

test('closes an unchanged sheet', async () => {
  await renderApp({ scenario: 'day-1' });
  await pressButton('Log weight');

  await pressBackInSheet();

  expect(screen.queryByRole('button', { name: 'Save weight' })).toBeNull();
});

test('asks before closing an edited sheet', async () => {
  await openEditedSheet();

  await pressBackInSheet();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('closes a dialog and keeps the sheet below it', async () => {
  await openEditedSheet();
  await pressButton('Close');

  await pressBackInSheet();

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('70');
});

test('closes a dialog and keeps the screen below it', async () => {
  await renderApp({ scenario: 'day-9', initialUrl: '/(today)/settings' });
  await pressButton(/^Abandon/);

  await pressBackOnScreen();

  expect(screen.queryByText('Abandon this cleanse?')).toBeNull();
  expect(screen).toHavePathname('/settings');
});

test('closes a pushed screen', async () => {
  await renderApp({ scenario: 'day-9', initialUrl: '/(today)/settings' });

  await pressBackOnScreen();

  expect(screen).toHavePathname('/');
});
