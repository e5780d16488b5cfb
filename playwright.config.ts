import path from 'node:path';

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
const SERVER_OPTIONS = {
  // Allows for empty caches on two cores.
  timeout: 300_000,
  // Lets Vite remove its lock file.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
} as const;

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
      ...SERVER_OPTIONS,
      name: 'preview',
      command: `npx vite --port ${PREVIEW_PORT} --strictPort`,
      env: { PREVIEW_CACHE_DIRECTORY: path.resolve(OUTPUT_DIRECTORY, 'cache') },
      url: PREVIEW_URL,
    },
    {
      ...SERVER_OPTIONS,
      name: 'storybook',
      command: `${getStorybookBuildCommand(STORYBOOK_DIRECTORY)} && npx vite preview ${OUTPUT_DIRECTORY} --outDir storybook --host 127.0.0.1 --port ${STORYBOOK_PORT} --strictPort`,
      url: `${STORYBOOK_URL}/index.json`,
    },
  ],
});
