import { screen } from '@testing-library/react-native';
import { renderApp } from '@tests/support/renderApp';
import { pressButton } from '@tests/support/userActions';

import { changeWaterGlasses } from '@/database/repositories/waterRepository';
import { parseLocalDate } from '@/domain/localDate';

const DATE = parseLocalDate('2027-03-09');

test('acceptance check 6: water stops at 0, then counts three glasses', async () => {
  await renderApp({ scenario: 'day-1' });

  await pressButton(/^−1/);
  expect(screen.getByLabelText(/^Water: 0 of 8/)).toBeOnTheScreen();
  await pressButton(/^\+1 glass/);
  await pressButton(/^\+1 glass/);
  await pressButton(/^\+1 glass/);

  expect(screen.getByLabelText('Water: 3 of 8 glasses, 750 ml')).toBeOnTheScreen();
});

test('plays a haptic effect on a tap', async () => {
  const { services } = await renderApp({ scenario: 'day-1' });

  await pressButton(/^\+1 glass/);

  expect(services.haptics.playEffect).toHaveBeenCalledWith('impact');
});

test('changes only the viewed day', async () => {
  const { database } = await renderApp({ scenario: 'day-9' });
  await pressButton('Previous day');
  await pressButton('Previous day');

  await pressButton(/^\+1 glass/);

  expect(await database.selectRows("SELECT * FROM water_log WHERE date >= '2027-03-07'")).toEqual([
    { date: '2027-03-07', glasses: 8 },
    { date: '2027-03-08', glasses: 8 },
    { date: '2027-03-09', glasses: 5 },
  ]);
});

test('says that more is not better at 13 glasses', async () => {
  await renderApp({
    scenario: 'day-1',
    prepare: (transaction) => changeWaterGlasses(transaction, { date: DATE, glassDelta: 12 }, DATE),
  });

  await pressButton(/^\+1 glass/);

  expect(screen.getByText(/More is not better/)).toBeOnTheScreen();
});

test('keeps the count and shows a message when the write fails', async () => {
  const { driver } = await renderApp({ scenario: 'day-9' });
  driver.injectFailure((sql) => sql === 'COMMIT');

  await pressButton(/^\+1 glass/);

  expect(screen.getByLabelText(/^Water: 5 of 8/)).toBeOnTheScreen();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});
