import assert from 'node:assert/strict';
import fs from 'node:fs';

import { ANDROID_RESOURCE_DIRECTORY, readTextFile } from '../projectFiles';
import { findElements, getElement, MAIN_MANIFEST } from './androidXml';
import {
  APPLICATION_ID,
  assertSourceContains,
  type ChecksByTitle,
  readAppIdentity,
  readSourceFile,
} from './checks';

const APP_GRADLE = 'android/app/build.gradle';
const MAIN_ACTIVITY =
  'android/app/src/main/java/com/tallydock/app/MainActivity.kt';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const REMOVED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function getActivityAttribute(attributeName: string): string | null {
  return getElement(MAIN_MANIFEST, 'activity', '.MainActivity').getAttribute(
    attributeName,
  );
}

function getResourceValue(
  relativePath: string,
  tagName: string,
  name: string,
): string | null {
  return getElement(
    `${ANDROID_RESOURCE_DIRECTORY}/${relativePath}`,
    tagName,
    name,
  ).textContent;
}

export const androidChecks: ChecksByTitle = {
  "Android: the identity and version are the app's"() {
    const { name, displayName, version } = readAppIdentity();
    assertSourceContains(
      APP_GRADLE,
      `applicationId "${APPLICATION_ID}"`,
      `versionName "${version}"`,
    );
    assertSourceContains(
      MAIN_ACTIVITY,
      `getMainComponentName(): String = "${name}"`,
    );
    assert.equal(
      getResourceValue('values/strings.xml', 'string', 'app_name'),
      displayName,
    );
  },

  'Android: every XML resource is well-formed'() {
    const relativePaths = fs.readdirSync(ANDROID_RESOURCE_DIRECTORY, {
      encoding: 'utf8',
      recursive: true,
    });
    for (const relativePath of relativePaths.filter(name =>
      name.endsWith('.xml'),
    )) {
      assert.doesNotThrow(
        () =>
          findElements(`${ANDROID_RESOURCE_DIRECTORY}/${relativePath}`, '*'),
        relativePath,
      );
    }
  },

  'Android: the screens fragment factory is set before super.onCreate'() {
    assertSourceContains(
      MAIN_ACTIVITY,
      'supportFragmentManager.fragmentFactory = RNScreensFragmentFactory()',
      'super.onCreate(',
    );
  },

  'Android: the orientation is portrait'() {
    assert.equal(getActivityAttribute('android:screenOrientation'), 'portrait');
  },

  'Android: the camera permission is declared'() {
    getElement(MAIN_MANIFEST, 'uses-permission', 'android.permission.CAMERA');
  },

  'Android: the launch screen has a light and a dark background'() {
    assert.equal(getActivityAttribute('android:theme'), '@style/LaunchTheme');
    assert.equal(
      getResourceValue('values/colors.xml', 'color', 'window_background'),
      '#F2F2F6',
    );
    assert.equal(
      getResourceValue('values-night/colors.xml', 'color', 'window_background'),
      '#000000',
    );
  },

  'Android: the release manifest removes INTERNET and the storage permissions'() {
    for (const permission of REMOVED_PERMISSIONS) {
      const element = getElement(
        RELEASE_MANIFEST,
        'uses-permission',
        permission,
      );
      assert.equal(
        element.getAttribute('tools:node'),
        'remove',
        `${permission} lacks tools:node="remove".`,
      );
    }
  },

  'Android: cloud backup is off'() {
    assert.equal(
      getElement(MAIN_MANIFEST, 'application').getAttribute(
        'android:allowBackup',
      ),
      'false',
    );
  },

  'Android: the release is signed only from ignored local configuration'() {
    assertSourceContains(
      APP_GRADLE,
      'rootProject.file("keystore.properties")',
      'signingConfig = signingConfigs.findByName("release")',
    );
    assert.ok(
      !/signingConfigs\W+(\w+\W+)?debug|Password\W*["']\w+["']\s*$/m.test(
        readSourceFile(APP_GRADLE),
      ),
      `${APP_GRADLE} refers to the debug key or contains a password.`,
    );
    const ignorePatterns = readTextFile('.gitignore').split(/\r?\n/);
    for (const pattern of ['keystore.properties', '*.keystore', '*.jks']) {
      assert.ok(
        ignorePatterns.includes(pattern),
        `.gitignore lacks ${pattern}.`,
      );
    }
  },
};
