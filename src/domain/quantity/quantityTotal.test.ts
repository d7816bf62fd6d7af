import * as fc from 'fast-check';

import { sumValues } from '@/domain/numbers';

import { parseQuantity } from './quantityParsing';
import { getQuantityTotal } from './quantityTotal';

function getBaseAmount(text: string | null): number {
  return parseQuantity(text ?? '')?.amount ?? NaN;
}

test.each([
  ['3 + 2', '5'],
  ['½+1/2', '1'],
  ['⅓ cup + ⅓ cup + ⅓ cup', '1 cup'],
  ['1 tbsp + 3 tsp', '2 tbsp'],
  ['1 1/2 cups + 2 Cups', '3½ cups'],
  ['1,5 kg + 300g', '1.8 kg'],
  ['125 g + 32 g', '157 g'],
  ['2 tbsp + 120 ml', '150 ml'],
  ['8 oz + 1 lb', '1½ lb'],
  ['1 bunch + 1 bunch', '2 bunches'],
])('totals "%s" as "%s"', (text, expectedTotal) => {
  expect(getQuantityTotal(text)).toBe(expectedTotal);
});

test.each(['3', '1 + 300 g', '1 cup + 100 g', '1 bag + 1 jar', '2 + some', 'a + b', '2 + '])(
  'has no total for "%s"',
  (text) => {
    expect(getQuantityTotal(text)).toBeNull();
  },
);

test('never totals less than the sum of the terms', () => {
  const termLists = fc
    .constantFrom([''], ['pinch', 'tsp', 'tbsp', 'cups', 'ml', 'fl oz'], ['g', 'kg', 'oz', 'lb'])
    .chain((units) =>
      fc.array(
        fc
          .tuple(fc.constantFrom('⅛', '⅓', '1½', '2', '0,7', '45'), fc.constantFrom(...units))
          .map((parts) => parts.join(' ')),
        { minLength: 2, maxLength: 5 },
      ),
    );
  fc.assert(
    fc.property(termLists, (terms) => {
      expect(getBaseAmount(getQuantityTotal(terms.join(' + ')))).toBeGreaterThan(
        sumValues(terms.map(getBaseAmount)) - 1e-6,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
