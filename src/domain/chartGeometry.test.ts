import * as fc from 'fast-check';

import { createArcPath, createLinePath, createValueAxis, downsampleLine } from './chartGeometry';

describe('createValueAxis', () => {
  test.each([
    { values: [70.6, 68.2], expectedTicks: [68, 69, 70, 71] },
    { values: [70, 70, 70], expectedTicks: [69.5, 70, 70.5] },
    { values: [44, 660], expectedTicks: [0, 200, 400, 600, 800] },
  ])('fits $values with the ticks $expectedTicks', ({ values, expectedTicks }) => {
    expect(createValueAxis(values).ticks).toEqual(expectedTicks);
  });

  const weights = fc.array(fc.double({ min: 19.9, max: 662, noNaN: true }), { minLength: 1 });

  test('contains every value', () => {
    fc.assert(
      fc.property(weights, (values) => {
        const { min, max } = createValueAxis(values);
        expect(min).toBeLessThanOrEqual(Math.min(...values));
        expect(max).toBeGreaterThanOrEqual(Math.max(...values));
      }),
      { seed: 28 },
    );
  });

  test('has three to five ticks', () => {
    fc.assert(
      fc.property(weights, (values) => {
        expect([3, 4, 5]).toContain(createValueAxis(values).ticks.length);
      }),
      { seed: 28 },
    );
  });
});

describe('downsampleLine', () => {
  const denseLine = Array.from({ length: 3675 }, (_, index) => ({
    x: (index * 270) / 3675,
    y: Math.sin(index),
  }));

  test('keeps a line with one coordinate per column whole', () => {
    const line = [
      { x: 0, y: 5 },
      { x: 10, y: 5 },
      { x: 20, y: 7 },
    ];
    expect(downsampleLine(line)).toEqual(line);
  });

  test('reduces 3,675 coordinates to at most two per column and the ends', () => {
    expect(downsampleLine(denseLine).length).toBeLessThanOrEqual(542);
  });

  test('keeps the ends and the extremes of a column', () => {
    const line = [5, 4, 9, 6, 1, 3].map((y, index) => ({ x: index / 10, y }));
    expect(downsampleLine(line).map(({ y }) => y)).toEqual([5, 9, 1, 3]);
  });
});

test('createLinePath rounds coordinates to 0.1', () => {
  const line = [
    { x: 0, y: 1.26 },
    { x: 10, y: 2 },
  ];
  expect(createLinePath(line)).toBe('M0.0 1.3L10.0 2.0');
});

test.each([
  [0, ''],
  [0.5, 'M20.0 10.0A10 10 0 0 1 30.0 20.0A10 10 0 0 1 20.0 30.0'],
  [1, 'M20.0 10.0A10 10 0 0 1 20.0 30.0A10 10 0 0 1 20.0 10.0'],
])('createArcPath draws the fraction %d', (fraction, expectedPath) => {
  expect(createArcPath({ x: 20, y: 20 }, 10, fraction)).toBe(expectedPath);
});
