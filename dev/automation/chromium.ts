import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];
const FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  // Renders text as a phone does: unhinted and without color fringes.
  '--disable-lcd-text',
  '--font-render-hinting=none',
];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable.`,
    );
  }
  return executablePath;
}

export function getLaunchOptions(
  extraFlags: readonly string[] = [],
): LaunchOptions {
  return { executablePath: findChromium(), args: [...FLAGS, ...extraFlags] };
}
