import assert from 'node:assert/strict';

import { DOMParser, type Element, onWarningStopParsing } from '@xmldom/xmldom';

import { readTextFile } from '../projectFiles';

export const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

/** Throws when `filePath` is not well-formed XML. */
export function findElements(filePath: string, tagName: string): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const document = parser.parseFromString(readTextFile(filePath), 'text/xml');
  return [...document.getElementsByTagName(tagName)];
}

/** Returns the first `tagName` element, or the one whose `name` or `android:name` is `name`. */
export function getElement(
  filePath: string,
  tagName: string,
  name?: string,
): Element {
  const element = findElements(filePath, tagName).find(
    candidate =>
      name === undefined ||
      (candidate.getAttribute('android:name') ??
        candidate.getAttribute('name')) === name,
  );
  assert.ok(
    element,
    `${filePath} has no <${tagName}> element${name === undefined ? '' : ` named ${name}`}.`,
  );
  return element;
}
