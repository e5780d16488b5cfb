import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/automation/chromium';
import { getStorybookBuildCommand } from './dev/automation/stories';
import {
  OUTPUT_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  STORYBOOK_PORT,
  STORYBOOK_URL,
} from './e2e/support/environment';

const STORYBOOK_DIRECTORY = `${OUTPUT_DIRECTORY}/storybook`;
// The timeouts allow for empty caches on two cores.
const SERVER_TIMEOUT_MS = 300_000;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  outputDir: `${OUTPUT_DIRECTORY}/results`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
    viewport: { width: 1280, height: 920 },
  },
  webServer: [
    {
      name: 'preview',
      command: `npx vite --port ${PREVIEW_PORT} --strictPort`,
      url: PREVIEW_URL,
      timeout: SERVER_TIMEOUT_MS,
    },
    {
      name: 'storybook',
      command: `${getStorybookBuildCommand(STORYBOOK_DIRECTORY)} && npx vite preview . --outDir ${STORYBOOK_DIRECTORY} --port ${STORYBOOK_PORT} --strictPort`,
      url: `${STORYBOOK_URL}/index.json`,
      timeout: SERVER_TIMEOUT_MS,
    },
  ],
});
