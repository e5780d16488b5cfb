import assert from 'node:assert/strict';
import fs from 'node:fs';

import { z } from 'zod';

import { readManifest } from '../packageManifest';
import { readTextFile } from '../projectFiles';
import {
  assertFileExists,
  assertSourceContains,
  type ChecksByTitle,
  REACT_NATIVE_CLI,
  runCommand,
} from './checks';

const ANDROID_ONLY_LIBRARY = 'react-native-vision-camera-barcode-scanner';
const CODEGEN_DIRECTORY = 'build/codegen';

const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({
      platforms: z.object({
        android: z.object({ packageInstance: z.string() }).nullable(),
        ios: z.object({ podspecPath: z.string() }).nullable(),
      }),
    }),
  ),
});

/** Returns the configuration that Gradle and CocoaPods link from. */
function readAutolinkedLibraries(): z.infer<
  typeof autolinkingSchema
>['dependencies'] {
  const output = runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']);
  return autolinkingSchema.parse(JSON.parse(output)).dependencies;
}

/** Identifies native libraries by their podspec, independently of autolinking. */
function listNativeLibraries(): string[] {
  return Object.keys(readManifest('.').dependencies).filter(
    name =>
      name !== 'react-native' &&
      fs
        .readdirSync(`node_modules/${name}`)
        .some(fileName => fileName.endsWith('.podspec')),
  );
}

export const libraryChecks: ChecksByTitle = {
  'Libraries: every native library autolinks'() {
    assertSourceContains(
      'android/app/build.gradle',
      'autolinkLibrariesWithApp()',
    );
    assertSourceContains('ios/Podfile', 'use_native_modules!');
    const libraries = readAutolinkedLibraries();
    for (const name of listNativeLibraries()) {
      const platforms = libraries[name]?.platforms;
      assert.ok(platforms?.android, `${name} does not autolink on Android.`);
      assert.ok(
        platforms.ios ?? name === ANDROID_ONLY_LIBRARY,
        `${name} does not autolink on iOS.`,
      );
    }
  },

  'Libraries: ML Kit is absent from iOS'() {
    const podspecPaths = Object.values(readAutolinkedLibraries()).flatMap(
      ({ platforms }) => platforms.ios?.podspecPath ?? [],
    );
    for (const filePath of ['ios/Podfile', ...podspecPaths]) {
      assert.ok(
        !readTextFile(filePath).includes('MLKit'),
        `${filePath} depends on ML Kit.`,
      );
    }
  },

  'Libraries: codegen succeeds for both platforms'() {
    fs.rmSync(CODEGEN_DIRECTORY, { force: true, recursive: true });
    runCommand(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${CODEGEN_DIRECTORY}`,
      // Without this flag, React Native's own artifacts are written into node_modules.
      '--forceOutputPath',
    ]);
    const specNames = listNativeLibraries().flatMap(
      name => readManifest(`node_modules/${name}`).codegenConfig?.name ?? [],
    );
    for (const specName of specNames) {
      assertFileExists(
        `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen/jni/${specName}.h`,
      );
      assertFileExists(
        `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen/${specName}/${specName}.h`,
      );
    }
  },
};
