import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';

import { z } from 'zod';

import { readManifest } from '../packageManifest';
import { readJsonFile, readTextFile } from '../projectFiles';

/** Maps a title to a function that throws when the statement in the title is false. */
export type ChecksByTitle = Record<string, () => void>;

export const APPLICATION_ID = 'com.tallydock.app';
export const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

/** Returns the values that each native project repeats from app.json and package.json. */
export function readAppIdentity(): {
  name: string;
  displayName: string;
  version: string;
} {
  const names = z
    .object({ name: z.string(), displayName: z.string() })
    .parse(readJsonFile('app.json'));
  return { ...names, version: readManifest('.').version };
}

export function assertFileExists(filePath: string): void {
  assert.ok(fs.existsSync(filePath), `${filePath} does not exist.`);
}

/** Reads Gradle, Kotlin or Swift source without its comment lines. */
export function readSourceFile(filePath: string): string {
  return readTextFile(filePath).replace(/^\s*\/\/.*$/gm, '');
}

/** Asserts that `filePath` contains all `fragments`, in the given order. */
export function assertSourceContains(
  filePath: string,
  ...fragments: string[]
): void {
  const source = readSourceFile(filePath);
  let index = 0;
  for (const fragment of fragments) {
    index = source.indexOf(fragment, index);
    assert.ok(
      index >= 0,
      `In ${filePath}, \`${fragment}\` is missing or out of order.`,
    );
  }
}

/** Returns the standard output, and throws with all output when the exit code is not 0. */
export function runCommand(
  executable: string,
  commandArguments: string[],
): string {
  const { error, status, stdout, stderr } = spawnSync(
    executable,
    commandArguments,
    { encoding: 'utf8' },
  );
  assert.ifError(error);
  assert.ok(
    status === 0,
    `${executable} ${commandArguments.join(' ')} exited with code ${status}:\n${stdout}${stderr}`,
  );
  return stdout;
}
