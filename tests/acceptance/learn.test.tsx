import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, type TestApp } from '@tests/support/renderApp';
import { openTab, pressButton, pressControl, settleApp } from '@tests/support/userActions';

function renderRoute(initialUrl: string): Promise<TestApp> {
  return renderApp({ scenario: 'not-started', initialUrl });
}

/** The linked recipes are ranked from the content, so their titles are not fixed. */
async function pressFirstLink(): Promise<void> {
  const [link] = screen.getAllByRole('link');
  if (!link) throw new Error('the screen must have a link, found none');
  fireEvent.press(link);
  await settleApp();
}

describe('Learn', () => {
  test.each([
    [/^Essential info/, 'Who should not start'],
    [/^Healthy living tips/, 'Eat enough'],
    [/^Detox tips/, 'What the evidence says'],
    [/^Essential nutrients/, 'Vitamin B12'],
    [/^Recommended equipment & products/, 'Chopping board'],
  ])('opens the topic %s', async (topicName, expectedText) => {
    await renderRoute('/learn');
    await pressButton(topicName);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the name, status and purpose of an equipment item', async () => {
    await renderRoute('/topic/equipment');
    expect(screen.getByRole('heading', { name: 'Cutting' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Spiraliser, Optional, Cuts vegetables/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Knife, Essential, Does most of the work/)).toBeOnTheScreen();
  });

  test.each(['/topic/unknown', '/(learn)/article/unknown'])(
    'shows not found for %s',
    async (url) => {
      await renderRoute(url);
      expect(screen.getByText('There is nothing here')).toBeOnTheScreen();
    },
  );
});

describe('an article', () => {
  test('renders Markdown without its syntax', async () => {
    await renderRoute('/(learn)/article/what-the-cleanse-is');
    expect(screen.getByRole('heading', { name: 'How the weeks go' })).toBeOnTheScreen();
    expect(screen.queryByText(/\*\*|###|\]\(/)).toBeNull();
  });

  test('sets its sources smaller than its body', async () => {
    await renderRoute('/(learn)/article/food-safety');
    expect(screen.getByText(/^Cooking kills germs/)).toHaveStyle({ fontSize: 16 });
    expect(screen.getByText(/Bad Bug Book/)).toHaveStyle({ fontSize: 13 });
  });

  test('joins an amount and its unit with a no-break space', async () => {
    await renderRoute('/(learn)/article/calcium');
    expect(screen.getByText(/^1,300\u00a0mg/, { normalizer: (text) => text })).toBeOnTheScreen();
  });

  test('opens a linked article', async () => {
    await renderRoute('/(learn)/article/what-the-cleanse-is');
    await pressControl('link', 'who should not start');
    expect(screen).toHavePathname('/article/who-should-not-start');
  });

  test('opens a linked recipe within the Learn tab', async () => {
    await renderRoute('/');
    await openTab('Learn');
    await pressButton(/^Essential nutrients/);
    await pressButton(/^Calcium/);
    await pressFirstLink();
    expect(screen).toHaveSegments(['(tabs)', '(learn)', 'recipe', '[recipeId]']);
  });

  test('returns from the next article to the list in one step', async () => {
    await renderRoute('/topic/living');
    await pressButton(/^Eat enough/);
    await pressButton('Drink to suit your day, Read next');
    await pressButton('Back');
    expect(screen).toHavePathname('/topic/living');
  });

  test('offers no next article at the end of its section', async () => {
    await renderRoute('/(learn)/article/coming-off-the-cleanse');
    expect(screen.getByRole('heading', { name: 'Coming off the cleanse' })).toBeOnTheScreen();
    expect(screen.queryByText('Read next')).toBeNull();
  });
});
