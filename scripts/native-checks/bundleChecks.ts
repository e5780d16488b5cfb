import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { createLicenseList } from '../assets/licenses';
import { readJsonFile } from '../projectFiles';
import { type ChecksByTitle, REACT_NATIVE_CLI, runCommand } from './checks';

type Platform = 'android' | 'ios';

const HERMESC_PATHS_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const NON_RELEASE_PATTERNS = [
  /^(\.storybook|benchmarks|dev|e2e|scripts|test)\//,
  /^app\/.*\.(stories|test|web)\./,
  /node_modules\/(react-dom|react-native-web)\//,
];
/** Importing the ML Kit scanner on iOS throws, because its native side is not linked. */
const ANDROID_ONLY_PATTERN =
  /node_modules\/react-native-vision-camera-barcode-scanner\//;

/** Builds the bundle as a release build does, and returns its source paths relative to the project root. */
function buildBundle(platform: Platform, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  fs.mkdirSync(path.dirname(bundlePath), { recursive: true });
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = z
    .object({ sources: z.array(z.string()) })
    .parse(readJsonFile(sourceMapPath));
  return sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
}

function compileBundle(bundlePath: string): void {
  const hermescPath = HERMESC_PATHS_BY_HOST[process.platform];
  assert.ok(
    hermescPath,
    `hermes-compiler has no binary for ${process.platform}.`,
  );
  runCommand(`node_modules/hermes-compiler/hermesc/${hermescPath}`, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
}

function assertOnlyReleaseSources(
  platform: Platform,
  sourcePaths: string[],
): void {
  // Also proves that the paths have the form that the patterns expect.
  const platformFile = `app/modules/native/camera/useBarcodeOutput.${platform}.ts`;
  assert.ok(
    sourcePaths.includes(platformFile),
    `The bundle lacks ${platformFile}.`,
  );

  const patterns =
    platform === 'ios'
      ? [...NON_RELEASE_PATTERNS, ANDROID_ONLY_PATTERN]
      : NON_RELEASE_PATTERNS;
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    patterns.some(pattern => pattern.test(sourcePath)),
  );
  assert.ok(
    forbiddenPaths.length === 0,
    `The bundle contains ${forbiddenPaths.slice(0, 10).join(', ')}.`,
  );
}

function assertPackagesInLicenseList(sourcePaths: string[]): void {
  const listedNames = new Set(
    createLicenseList().packages.map(({ name }) => name),
  );
  for (const sourcePath of sourcePaths) {
    const packageName = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(
      sourcePath,
    )?.[1];
    assert.ok(
      packageName === undefined || listedNames.has(packageName),
      `The bundle contains ${packageName}, which the license list omits.`,
    );
  }
}

function checkBundle(platform: Platform): void {
  const bundlePath = `build/bundles/${platform}.js`;
  const sourcePaths = buildBundle(platform, bundlePath);
  assertOnlyReleaseSources(platform, sourcePaths);
  assertPackagesInLicenseList(sourcePaths);
  compileBundle(bundlePath);
}

export const bundleChecks: ChecksByTitle = {
  'Bundles: the Android release has only release code and compiles with hermesc':
    () => checkBundle('android'),
  'Bundles: the iOS release has only release code and compiles with hermesc':
    () => checkBundle('ios'),
};
