import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const PORT = 4173;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 0 },
  ],
  webServer: {
    command: `sirv dev/dist --single --quiet --host localhost --port ${PORT}`,
    port: PORT,
  },
});
