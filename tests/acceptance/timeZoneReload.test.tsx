import { renderApp } from '@tests/support/renderApp';
import { foregroundApp, pressButton } from '@tests/support/userActions';

async function renderWithTimeZone({ isStale }: { isStale: boolean }) {
  const reloadApp = jest.fn(() => Promise.resolve());
  const jsRuntime = { isTimeZoneStale: () => isStale, reloadApp };
  await renderApp({ scenario: 'day-1', services: { jsRuntime } });
  return { reloadApp };
}

test('reloads on foreground after the device timezone has changed', async () => {
  const { reloadApp } = await renderWithTimeZone({ isStale: true });

  await foregroundApp();

  expect(reloadApp).toHaveBeenCalledTimes(1);
});

test('does not reload in an unchanged timezone', async () => {
  const { reloadApp } = await renderWithTimeZone({ isStale: false });

  await foregroundApp();

  expect(reloadApp).not.toHaveBeenCalled();
});

test('does not reload while a sheet is open', async () => {
  const { reloadApp } = await renderWithTimeZone({ isStale: true });
  await pressButton('Log weight');

  await foregroundApp();

  expect(reloadApp).not.toHaveBeenCalled();
});
