import { parseQuantity } from './quantityParsing';

test.each([
  ['1,5 kg', 1500, 'weight'],
  ['0,250 kg', 250, 'weight'],
  ['300g', 300, 'weight'],
  ['1 1/2 cups', 72, 'volume'],
  [' 2  Cups ', 96, 'volume'],
  ['2 Tbsp.', 6, 'volume'],
  ['1 fl. oz', 6, 'volume'],
  ['1½', 1.5, 'count'],
  ['1 ½', 1.5, 'count'],
  ['⅜', 0.375, 'count'],
  ['.5', 0.5, 'count'],
  ['3x', 3, 'count'],
  ['2 bunches', 2, 'bunch'],
])('parses "%s" as %d in the base unit of %s', (text, amount, family) => {
  expect(parseQuantity(text)).toMatchObject({ amount, family });
});

test.each(['', 'some', '0', '-1', '1/0', '1e2', '2-3', '1,250 g', '2 handfuls', '2 s', '1 2'])(
  'returns null for "%s"',
  (text) => {
    expect(parseQuantity(text)).toBeNull();
  },
);
