export interface BundleReport {
  bytecodeBytes: number;
  assetBytes: number;
  /** From the source map, relative to the repository root with a leading slash. */
  sourcePaths: string[];
}

const MAX_BYTECODE_BYTES = 6_000_000;
const MAX_TOTAL_BYTES = 15_000_000;

/** Its presence shows that the paths have the form that the check for dev/ expects. */
const APP_SOURCE_PATH = '/src/App.tsx';

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

export function findBundleViolations(report: BundleReport): string[] {
  const { bytecodeBytes, assetBytes, sourcePaths } = report;
  const violations = sourcePaths
    .filter((sourcePath) => /^\/(dev|tests)\//.test(sourcePath))
    .map((sourcePath) => `the production bundle contains ${sourcePath}`);
  if (!sourcePaths.includes(APP_SOURCE_PATH)) {
    violations.push(`the source map does not list ${APP_SOURCE_PATH}`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
  }
  if (bytecodeBytes + assetBytes > MAX_TOTAL_BYTES) {
    violations.push(`bytecode with assets exceeds ${formatMegabytes(MAX_TOTAL_BYTES)}`);
  }
  return violations;
}
