import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { z } from 'zod';

import { ICON_FILES } from '../assets/iconFiles';
import { createLicenseList, LICENSES_PATH } from '../assets/licenses';
import {
  ANDROID_RESOURCE_DIRECTORY,
  IOS_ASSET_CATALOG,
  readJsonFile,
} from '../projectFiles';
import { getElement, MAIN_MANIFEST } from './androidXml';
import {
  assertFileExists,
  assertSourceContains,
  type ChecksByTitle,
} from './checks';
import {
  assertBuildSetting,
  assertFileInBuildPhase,
  readInfoPropertyList,
} from './iosProject';

/** The icon package's own pod and Gradle script copy this font into the app. */
const ICON_FONT =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
const PNG_COLOR_TYPE_RGB = 2;

const imageSetSchema = z.object({
  images: z.array(z.object({ filename: z.string().optional() })),
});

/** Asserts that both apps bundle every file of `sourceDirectory`, and returns the file names. */
function assertAssetsBundled(
  sourceDirectory: string,
  androidDirectory: string,
): string[] {
  const fileNames = fs
    .readdirSync(sourceDirectory)
    .filter(name => !name.startsWith('.'));
  assert.ok(fileNames.length > 0, `${sourceDirectory} is empty.`);
  for (const fileName of fileNames) {
    const sourcePath = `${sourceDirectory}/${fileName}`;
    const androidPath = `${androidDirectory}/${fileName}`;
    assertFileInBuildPhase('PBXResourcesBuildPhase', sourcePath);
    assert.ok(
      fs.readFileSync(androidPath).equals(fs.readFileSync(sourcePath)),
      `${androidPath} differs from ${sourcePath}.`,
    );
  }
  return fileNames;
}

function readPngHeader(filePath: string): {
  width: number;
  height: number;
  colorType: number;
} {
  const png = fs.readFileSync(filePath);
  return {
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png.readUInt8(25),
  };
}

/** Asserts that the image set lists exactly its generated icons, and returns their paths. */
function assertImageSetComplete(imageSetName: string): string[] {
  const directory = `${IOS_ASSET_CATALOG}/${imageSetName}`;
  const { images } = imageSetSchema.parse(
    readJsonFile(`${directory}/Contents.json`),
  );
  const listedPaths = images.flatMap(({ filename }) =>
    filename === undefined ? [] : [`${directory}/${filename}`],
  );
  const generatedPaths = ICON_FILES.map(({ filePath }) => filePath).filter(
    filePath => filePath.startsWith(directory),
  );
  assert.deepEqual(new Set(listedPaths), new Set(generatedPaths));
  return generatedPaths;
}

export const assetChecks: ChecksByTitle = {
  'Assets: both platforms bundle the fonts'() {
    const fileNames = assertAssetsBundled(
      'assets/fonts',
      'android/app/src/main/assets/fonts',
    );
    assertFileExists(ICON_FONT);
    assert.deepEqual(
      new Set(z.array(z.string()).parse(readInfoPropertyList().UIAppFonts)),
      new Set([...fileNames, path.basename(ICON_FONT)]),
    );
  },

  'Assets: both platforms bundle the sounds that the app loads'() {
    for (const fileName of assertAssetsBundled(
      'assets/sounds',
      `${ANDROID_RESOURCE_DIRECTORY}/raw`,
    )) {
      assertSourceContains(
        'app/modules/native/createSoundService.ts',
        `new Sound('${fileName}'`,
      );
    }
  },

  'Assets: every icon file has its size'() {
    for (const { filePath, sizePixels } of ICON_FILES) {
      const { width, height } = readPngHeader(filePath);
      assert.ok(
        width === sizePixels && height === sizePixels,
        `${filePath} is ${width} × ${height} pixels, expected ${sizePixels} × ${sizePixels}.`,
      );
    }
  },

  'Assets: iOS references its icons, and the app icon is opaque'() {
    assertFileInBuildPhase('PBXResourcesBuildPhase', IOS_ASSET_CATALOG);
    assertBuildSetting('ASSETCATALOG_COMPILER_APPICON_NAME', 'AppIcon');
    assertImageSetComplete('LaunchIcon.imageset');
    for (const filePath of assertImageSetComplete('AppIcon.appiconset')) {
      assert.ok(
        readPngHeader(filePath).colorType === PNG_COLOR_TYPE_RGB,
        `${filePath} is not an opaque RGB image.`,
      );
    }
  },

  'Assets: Android references an adaptive icon with a monochrome layer'() {
    assert.equal(
      getElement(MAIN_MANIFEST, 'application').getAttribute('android:icon'),
      '@mipmap/ic_launcher',
    );
    const adaptiveIcon = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`;
    const drawables = ['background', 'foreground', 'monochrome'].map(layer =>
      getElement(adaptiveIcon, layer).getAttribute('android:drawable'),
    );
    assert.deepEqual(drawables, [
      '@color/icon_background',
      '@mipmap/ic_launcher_foreground',
      '@mipmap/ic_launcher_foreground',
    ]);
  },

  'Assets: the license list is up to date'() {
    assert.ok(
      isDeepStrictEqual(readJsonFile(LICENSES_PATH), createLicenseList()),
      `${LICENSES_PATH} differs from the installed packages. Run npm run generate:licenses.`,
    );
  },
};
