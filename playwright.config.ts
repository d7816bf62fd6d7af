import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const EXPORTED_PREVIEW_URL = 'http://127.0.0.1:8090';

/** Set PREVIEW_URL to test a running `npm run dev` and not the exported preview. */
const previewUrl = process.env.PREVIEW_URL;

function findChromiumPath(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim()
  );
}

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: `dist/playwright/${process.env.TEST_OUTPUT_NAME ?? 'results'}`,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl ?? EXPORTED_PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
    {
      name: 'benchmark',
      testDir: 'benchmarks',
      testMatch: 'screens.benchmark.ts',
      timeout: 0,
      workers: 1,
    },
  ],
  webServer: previewUrl
    ? undefined
    : { command: 'tsx scripts/servePreview.ts 8090', url: EXPORTED_PREVIEW_URL },
});
