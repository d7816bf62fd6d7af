import { findBundleViolations } from './nativeBundleRules';

const REPORT_AT_LIMITS = {
  bytecodeBytes: 6_000_000,
  assetBytes: 9_000_000,
  sourcePaths: ['/src/App.tsx', '/node_modules/library/dev/index.js'],
};

test('accepts a bundle at the limits', () => {
  expect(findBundleViolations(REPORT_AT_LIMITS)).toEqual([]);
});

test.each([
  [{ bytecodeBytes: 6_000_001, assetBytes: 0 }, 'bytecode exceeds 6.00 MB'],
  [{ assetBytes: 9_000_001 }, 'bytecode with assets exceeds 15.00 MB'],
  [{ sourcePaths: ['/src/App.tsx', '/dev/a.ts'] }, 'the production bundle contains /dev/a.ts'],
  [{ sourcePaths: ['src/App.tsx'] }, 'the source map does not list /src/App.tsx'],
])('reports %j', (fields, expectedViolation) => {
  expect(findBundleViolations({ ...REPORT_AT_LIMITS, ...fields })).toEqual([expectedViolation]);
});
