// Usage: npm run screenshots -- [STORY_ID_SUBSTRING...]
import { execSync } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { type Browser, chromium } from '@playwright/test';
import { preview } from 'vite';

import { getLaunchOptions } from '../automation/chromium';
import {
  fetchStories,
  getStorybookBuildCommand,
  openStory,
} from '../automation/stories';
import { COLOR_SCHEMES, PHONE_SIZES } from '../automation/storyConventions';

const BUILD_DIRECTORY = 'build';
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
const MAX_PAGE_COUNT = 8;

interface ScreenshotTask {
  storyId: string;
  colorScheme: (typeof COLOR_SCHEMES)[number];
  viewport: { width: number; height: number };
}

async function createTasks(
  storybookUrl: string,
  filters: string[],
): Promise<ScreenshotTask[]> {
  const stories = (await fetchStories(storybookUrl)).filter(
    ({ id }) =>
      filters.length === 0 || filters.some(filter => id.includes(filter)),
  );
  if (stories.length === 0) {
    throw new Error(`No story id matches the filters [${filters.join(', ')}]`);
  }
  return stories.flatMap(({ id }) =>
    COLOR_SCHEMES.flatMap(colorScheme =>
      Object.values(PHONE_SIZES).map(viewport => ({
        storyId: id,
        colorScheme,
        viewport,
      })),
    ),
  );
}

/** Takes tasks from `queue`, which other pages share, until it is empty. */
async function captureScreenshots(
  browser: Browser,
  storybookUrl: string,
  queue: Iterable<ScreenshotTask>,
): Promise<void> {
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  for (const { storyId, colorScheme, viewport } of queue) {
    const fileName = `${storyId}.${colorScheme}.${viewport.width}x${viewport.height}.png`;
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    const errors = await openStory(page, storybookUrl, storyId);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    for (const error of errors) {
      console.error(`${fileName}: ${error}`);
      process.exitCode = 1;
    }
  }
}

async function renderStories(
  storybookDirectory: string,
  filters: string[],
): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const server = await preview({
    configFile: false,
    build: { outDir: storybookDirectory },
    preview: { host: '127.0.0.1', port: 0 },
  });
  try {
    const storybookUrl = server.resolvedUrls?.local[0];
    if (!storybookUrl) {
      throw new Error(`The server for ${storybookDirectory} has no local URL`);
    }
    const tasks = await createTasks(storybookUrl, filters);
    const queue = tasks.values();
    await Promise.all(
      Array.from(
        { length: Math.min(availableParallelism(), MAX_PAGE_COUNT) },
        () => captureScreenshots(browser, storybookUrl, queue),
      ),
    );
    console.log(`Wrote ${tasks.length} screenshots to ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    await server.close();
  }
}

async function main(filters: string[]): Promise<void> {
  if (filters.length === 0) {
    await rm(OUTPUT_DIRECTORY, { force: true, recursive: true });
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  // A directory for each run lets runs with different filters coexist.
  const storybookDirectory = await mkdtemp(
    path.join(BUILD_DIRECTORY, 'storybook-'),
  );
  try {
    execSync(getStorybookBuildCommand(storybookDirectory), {
      stdio: 'inherit',
    });
    await renderStories(storybookDirectory, filters);
  } finally {
    await rm(storybookDirectory, { force: true, recursive: true });
  }
}

main(process.argv.slice(2)).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
