import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!executablePath)
  throw new Error('Chromium was not found on PATH; set CHROMIUM_PATH to its executable');

const VIEWPORTS = { small: { width: 375, height: 667 }, large: { width: 440, height: 956 } };

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 393, height: 852 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 1_800_000 },
    ...Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
      (['light', 'dark'] as const).map((colorScheme) => ({
        name: `screenshots-${size}-${colorScheme}`,
        testDir: 'e2e/screenshots',
        use: { viewport, colorScheme, deviceScaleFactor: 2 },
        metadata: { isScanned: size === 'large' },
      })),
    ),
    {
      name: 'screenshots-small-200-percent',
      testDir: 'e2e/screenshots',
      use: { viewport: VIEWPORTS.small, deviceScaleFactor: 2 },
      metadata: { textScale: 2 },
    },
  ],
  webServer: {
    command: `serve dev/dist --single --no-compression --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${port}`,
    url: `http://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
