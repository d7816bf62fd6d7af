import { getWaterVolume, needsWaterCaution } from './water';

test('8 glasses are 2,000 ml', () => {
  expect(getWaterVolume(8, 'metric')).toEqual({ amount: 2000, unit: 'ml' });
});

test('8 glasses are 64 fl oz', () => {
  expect(getWaterVolume(8, 'standard')).toEqual({ amount: 64, unit: 'fl oz' });
});

test.each([
  [12, false],
  [13, true],
])('the caution for %i glasses is %s', (glassCount, expectedCaution) => {
  expect(needsWaterCaution(glassCount)).toBe(expectedCaution);
});
