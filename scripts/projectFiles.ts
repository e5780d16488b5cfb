import fs from 'node:fs';
import path from 'node:path';

// Every path is relative to the project root, where npm runs its scripts.
export const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const IOS_ASSET_CATALOG = 'ios/Tallydock/Images.xcassets';

export function readTextFile(filePath: string): string {
  return fs.readFileSync(filePath, 'utf8');
}

export function readJsonFile(filePath: string): unknown {
  return JSON.parse(readTextFile(filePath));
}

/** Creates missing parent directories. */
export function writeFile(filePath: string, data: string | Uint8Array): void {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, data);
}
