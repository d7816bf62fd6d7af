import { parseCut } from './cut';

describe('parseCut', () => {
  test.each([
    ['thinly sliced', 'sliced'],
    ['sliced into ribbons', 'ribbon'],
    ['cored and cut into matchsticks', 'shredded'],
    ['cut into sticks', 'baton'],
    ['deseeded and finely chopped', 'minced'],
    ['peeled and diced', 'diced'],
    ['Quartered', 'wedge'],
    ['ripe, cored', undefined],
  ])('parses "%s" as %s', (preparation, expectedCut) => {
    expect(parseCut(preparation)).toBe(expectedCut);
  });
});
