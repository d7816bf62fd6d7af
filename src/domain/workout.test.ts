import { parseWorkoutMinutes, stepWorkoutMinutes } from './workout';

test.each([
  ['1', 1],
  [' 600 ', 600],
  ['30,0', 30],
  ['0', null],
  ['601', null],
  ['30.5', null],
  ['30 min', null],
  ['', null],
])('parses the minutes %j as %j', (text, expectedMinutes) => {
  expect(parseWorkoutMinutes(text)).toBe(expectedMinutes);
});

test.each([
  ['30', 1, '35'],
  ['32', -1, '30'],
  ['5', -1, '1'],
  ['600', 1, '600'],
  ['', 1, '5'],
] as const)('steps %j in direction %i to %j', (text, direction, expectedText) => {
  expect(stepWorkoutMinutes(text, direction)).toBe(expectedText);
});
