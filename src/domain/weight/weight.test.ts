import * as fc from 'fast-check';

import {
  convertToKilograms,
  convertWeightInput,
  formatWeight,
  formatWeightChange,
  formatWeightValue,
  parseWeightEdit,
  parseWeightInput,
  stepWeightInput,
} from './weight';

describe('parseWeightInput', () => {
  test.each(['70.5', '70,5', ' 70.5 ', '70.50', '070,5\n'])('reads %j as 70.5 kg', (text) => {
    expect(parseWeightInput(text, 'metric')).toEqual({ isValid: true, weightKg: 70.5 });
  });

  test.each(['', '70abc', '1e2', '-70', '7 0', '70,5,1', '0x46', 'Infinity'])(
    'rejects %j as not a number',
    (text) => {
      expect(parseWeightInput(text, 'metric')).toEqual({ isValid: false, reason: 'notANumber' });
    },
  );

  test.each([
    ['44', 'standard'],
    ['660', 'standard'],
    ['20', 'metric'],
    ['300', 'metric'],
  ] as const)('accepts the limit %s in %s units', (text, unitSystem) => {
    expect(parseWeightInput(text, unitSystem).isValid).toBe(true);
  });

  test.each([
    ['30', 'standard', 'belowMinimum'],
    ['43.9', 'standard', 'belowMinimum'],
    ['300.1', 'metric', 'aboveMaximum'],
  ] as const)('rejects %s in %s units as %s', (text, unitSystem, reason) => {
    expect(parseWeightInput(text, unitSystem)).toEqual({ isValid: false, reason });
  });
});

describe('parseWeightEdit', () => {
  test('keeps exactly 70 kg when the field still shows 154.3 lb', () => {
    expect(parseWeightEdit('154.3', 'standard', 70)).toEqual({ isValid: true, weightKg: 70 });
  });

  test('keeps 300 kg although 661.4 lb is outside the input range', () => {
    expect(parseWeightEdit('661.4', 'standard', 300)).toEqual({ isValid: true, weightKg: 300 });
  });

  test('parses a changed value', () => {
    expect(parseWeightEdit('69', 'metric', 70)).toEqual({ isValid: true, weightKg: 69 });
  });
});

test('formats 70 kg as 154.3 lb', () => {
  expect(formatWeight(70, 'standard')).toBe('154.3 lb');
});

test('rounds 70.05 kg up', () => {
  expect(formatWeightValue(70.05, 'metric')).toBe('70.1');
});

test('reads back every weight in pounds as it was typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 440, max: 6600 }), (tenths) => {
      const weightKg = convertToKilograms(tenths / 10, 'standard');

      expect(formatWeightValue(weightKg, 'standard')).toBe((tenths / 10).toFixed(1));
    }),
    { seed: 2, numRuns: 500 },
  );
});

test.each([
  [69.98 - 70, '0.0'],
  [-2.44, '−2.4'],
  [0.1, '+0.1'],
])('formats a change of %d kg as %s', (changeKg, expectedText) => {
  expect(formatWeightChange(changeKg, 'metric')).toBe(expectedText);
});

test.each([
  ['70', '154.3'],
  ['', ''],
  ['abc', 'abc'],
])('converts the typed text %j from kg to %j', (text, expectedText) => {
  expect(convertWeightInput(text, 'metric', 'standard')).toBe(expectedText);
});

test.each([
  ['69,9', 1, '70.0'],
  ['20', -1, '20.0'],
  ['', 1, ''],
])('steps %j by %i to %j', (text, stepCount, expectedText) => {
  expect(stepWeightInput(text, stepCount, 'metric')).toBe(expectedText);
});
