import fs from 'node:fs';
import path from 'node:path';

import { readManifest } from '../packageManifest';
import { readTextFile } from '../projectFiles';

export const LICENSES_PATH = 'assets/licenses.json';

/** Dependencies of runtime packages that only run on a developer's machine. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@types\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-plugin-.*|convert-source-map|hermes-compiler|metro-source-map)$/,
  /^(commander|find-up|picocolors|plist|tinyglobby|ws|yargs)$/,
  /^react-(devtools-core|refresh)$/,
];

interface LicensedComponent {
  name: string;
  version: string;
  license: string;
  text: string;
}

interface LicenseList {
  packages: (Omit<LicensedComponent, 'text'> & { textIndex: number })[];
  texts: string[];
}

/** Follows Node's lookup, because `exports` can hide package.json from `require.resolve`. */
function findPackageDirectory(name: string, parentDirectory: string): string {
  const directory = path.join(parentDirectory, 'node_modules', name);
  if (fs.existsSync(directory)) {
    return directory;
  }
  if (parentDirectory === '.') {
    throw new Error(`Package ${name} is not installed.`);
  }
  return findPackageDirectory(name, path.dirname(parentDirectory));
}

function listRuntimePackageDirectories(): string[] {
  const directories = new Set(['.']);
  // Set iteration also visits the elements that are added during the loop.
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies)) {
      if (!BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name))) {
        directories.add(findPackageDirectory(name, directory));
      }
    }
  }
  directories.delete('.');
  return [...directories];
}

function readPackageLicense(directory: string): LicensedComponent {
  const { name, version, license } = readManifest(directory);
  if (license === undefined) {
    throw new Error(`${directory}/package.json has no license field.`);
  }
  const fileName = fs
    .readdirSync(directory)
    .sort()
    .find(candidate => /^licen[cs]e/i.test(candidate));
  const text =
    fileName === undefined
      ? `Published under the ${license} license. The copyright holders are named in the ${name} package.`
      : readTextFile(`${directory}/${fileName}`);
  return { name, version, license, text };
}

function listComponentsOutsideNpm(): LicensedComponent[] {
  const scannerGradle = readTextFile(
    'node_modules/react-native-vision-camera-barcode-scanner/android/build.gradle',
  );
  const mlKitVersion = /com\.google\.mlkit:barcode-scanning:([\d.]+)/.exec(
    scannerGradle,
  )?.[1];
  if (mlKitVersion === undefined) {
    throw new Error(
      'The barcode scanner has no com.google.mlkit:barcode-scanning dependency.',
    );
  }
  return [
    {
      name: 'Inter',
      version: '4.001',
      license: 'OFL-1.1',
      text: readTextFile('assets/font-licenses/Inter.txt'),
    },
    {
      name: 'JetBrains Mono',
      version: '2.242',
      license: 'OFL-1.1',
      text: readTextFile('assets/font-licenses/JetBrainsMono.txt'),
    },
    {
      name: 'ML Kit barcode scanning (Android)',
      version: mlKitVersion,
      license: 'ML Kit Terms of Service',
      text: 'On Android, barcodes are read on the phone by Google’s ML Kit, under the terms at https://developers.google.com/ml-kit/terms.',
    },
  ];
}

/** Lists what ships in the app, sorted by name. Identical license texts are stored once. */
export function createLicenseList(): LicenseList {
  const components = [
    ...listRuntimePackageDirectories().map(readPackageLicense),
    ...listComponentsOutsideNpm(),
  ];
  const componentsByKey = new Map(
    components.map(component => [
      `${component.name} ${component.version}`.toLowerCase(),
      component,
    ]),
  );
  const texts: string[] = [];
  const packages = [...componentsByKey]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([, { text, ...component }]) => {
      const normalizedText = text.replaceAll('\r\n', '\n').trim();
      if (!texts.includes(normalizedText)) {
        texts.push(normalizedText);
      }
      return { ...component, textIndex: texts.indexOf(normalizedText) };
    });
  return { packages, texts };
}
