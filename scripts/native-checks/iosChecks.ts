import assert from 'node:assert/strict';

import { z } from 'zod';

import { IOS_ASSET_CATALOG, readJsonFile } from '../projectFiles';
import {
  APPLICATION_ID,
  assertSourceContains,
  type ChecksByTitle,
  readAppIdentity,
} from './checks';
import {
  assertBuildSetting,
  assertFileInBuildPhase,
  readInfoPropertyList,
  readPropertyList,
} from './iosProject';

const SCENE_DELEGATE = 'ios/Tallydock/SceneDelegate.swift';
const PRIVACY_MANIFEST = 'ios/Tallydock/PrivacyInfo.xcprivacy';

const privacyManifestSchema = z.object({
  NSPrivacyAccessedAPITypes: z
    .array(
      z.object({
        NSPrivacyAccessedAPIType: z.string(),
        NSPrivacyAccessedAPITypeReasons: z.array(z.string()).min(1),
      }),
    )
    .min(1),
  NSPrivacyCollectedDataTypes: z.array(z.never()),
  NSPrivacyTracking: z.literal(false),
});

const colorSetSchema = z.object({
  colors: z.array(
    z.object({
      appearances: z.array(z.object({ value: z.string() })).default([]),
      color: z.object({
        components: z.object({
          red: z.string(),
          green: z.string(),
          blue: z.string(),
        }),
      }),
    }),
  ),
});

function readColorsByAppearance(colorName: string): Record<string, string> {
  const { colors } = colorSetSchema.parse(
    readJsonFile(`${IOS_ASSET_CATALOG}/${colorName}.colorset/Contents.json`),
  );
  return Object.fromEntries(
    colors.map(({ appearances, color }) => {
      const { red, green, blue } = color.components;
      return [
        appearances[0]?.value ?? 'any',
        `#${red}${green}${blue}`.replaceAll('0x', ''),
      ];
    }),
  );
}

export const iosChecks: ChecksByTitle = {
  "iOS: the identity and version are the app's"() {
    const { name, displayName, version } = readAppIdentity();
    assertBuildSetting('PRODUCT_BUNDLE_IDENTIFIER', APPLICATION_ID);
    assertBuildSetting('MARKETING_VERSION', version);
    assertSourceContains(SCENE_DELEGATE, `withModuleName: "${name}"`);
    assert.equal(readInfoPropertyList().CFBundleDisplayName, displayName);
  },

  'iOS: a scene delegate creates the window and starts React Native'() {
    assert.deepEqual(readInfoPropertyList().UIApplicationSceneManifest, {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Default Configuration',
            UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
          },
        ],
      },
    });
    assertFileInBuildPhase(
      'PBXSourcesBuildPhase',
      'ios/Tallydock/AppDelegate.swift',
    );
    assertFileInBuildPhase('PBXSourcesBuildPhase', SCENE_DELEGATE);
    assertSourceContains(
      SCENE_DELEGATE,
      'class SceneDelegate: UIResponder, UIWindowSceneDelegate',
      'UIWindow(windowScene:',
      'appDelegate.window = window',
      'startReactNative(',
    );
  },

  'iOS: the orientation is portrait'() {
    assert.deepEqual(readInfoPropertyList().UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
    ]);
    // An iPad target would have to support every orientation.
    assertBuildSetting('TARGETED_DEVICE_FAMILY', '1');
  },

  'iOS: the camera has a usage text, and no usage text is empty'() {
    const info = readInfoPropertyList();
    const usageKeys = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription'),
    );
    for (const key of ['NSCameraUsageDescription', ...usageKeys]) {
      assert.ok(info[key], `Info.plist has no text for ${key}.`);
    }
  },

  'iOS: the privacy manifest is bundled and declares no data collection'() {
    assertFileInBuildPhase('PBXResourcesBuildPhase', PRIVACY_MANIFEST);
    privacyManifestSchema.parse(readPropertyList(PRIVACY_MANIFEST));
  },

  'iOS: the launch screen has a light and a dark background'() {
    assert.deepEqual(readInfoPropertyList().UILaunchScreen, {
      UIColorName: 'LaunchBackground',
      UIImageName: 'LaunchIcon',
    });
    assert.deepEqual(readColorsByAppearance('LaunchBackground'), {
      any: '#F2F2F6',
      dark: '#000000',
    });
  },
};
