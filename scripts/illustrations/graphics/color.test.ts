import * as fc from 'fast-check';

import { mixPigments, parseColor } from './color';

const colorArbitrary = fc
  .tuple(...Array.from({ length: 3 }, () => fc.integer({ min: 1, max: 255 })))
  .map((channels) => `#${Buffer.from(channels).toString('hex').toUpperCase()}`);

describe('mixPigments', () => {
  test('returns the geometric mean of each channel for equal weights', () => {
    expect(
      mixPigments([
        { color: '#104090', weight: 1 },
        { color: '#404010', weight: 1 },
      ]),
    ).toBe('#204030');
  });

  test('ignores a pigment with zero weight', () => {
    expect(
      mixPigments([
        { color: '#C86432', weight: 5 },
        { color: '#000000', weight: 0 },
      ]),
    ).toBe('#C86432');
  });

  test('returns a single pigment unchanged at any weight', () => {
    fc.assert(
      fc.property(colorArbitrary, fc.integer({ min: 1, max: 5000 }), (color, weight) => {
        expect(mixPigments([{ color, weight }])).toBe(color);
      }),
      { seed: 28 },
    );
  });

  test('throws when the total weight is zero', () => {
    expect(() => mixPigments([])).toThrow('pigments must have a positive total weight, received 0');
  });
});

describe('parseColor', () => {
  test('throws for a colour that is not #RRGGBB', () => {
    expect(() => parseColor('#FFF')).toThrow('color must be #RRGGBB, received #FFF');
  });
});
