import { expect } from '@playwright/test';

import {
  expectCounter,
  expectQuantityRow,
  expectResults,
} from './support/assertions';
import type { VideoScene } from './support/barcodeVideo';
import { createListFile, QUANTITY_MODE, SERIAL_MODE } from './support/lists';
import { downloadScanLog } from './support/reports';
import { webcamTest as test } from './support/webcamTest';

// The video plays in real time, so each scene allows for a slow decoder.
const SCENE_SECONDS = 4;
const EMPTY_SCENE = { durationSeconds: SCENE_SECONDS };
const FINAL_SCENE = { durationSeconds: 40 };
const VIDEO_TIMEOUT = { timeout: 60_000 };

function createScene(code: string, encoder?: string): VideoScene {
  return { code, encoder, durationSeconds: SCENE_SECONDS };
}

test.beforeEach(({ panel }) => panel.setSwitch('Use my webcam', true));

test('decoded barcodes give FAIL with the missing, repeated and unlisted serial numbers', async ({
  phone,
  setWebcamVideo,
}) => {
  await setWebcamVideo([
    EMPTY_SCENE,
    createScene('SN-1001'),
    createScene('SN-1002', 'qrcode'),
    createScene('SN-1001'),
    createScene('SN-9999', 'datamatrix'),
    FINAL_SCENE,
  ]);
  await phone.startCheck(
    SERIAL_MODE,
    createListFile('Order.txt', ['# Order 1', 'SN-1001', 'SN-1002', 'SN-1003']),
  );

  await expect(
    phone.getButton('Not on the list, SN-9999, Dismiss'),
  ).toBeVisible(VIDEO_TIMEOUT);
  await expectCounter(phone, '2 / 3 matched');
  await phone.finishCheck();

  await expectResults(phone, 'FAIL', {
    Missing: 1,
    'Not on list': 1,
    Duplicates: 1,
    Matched: 2,
  });
  await expect(phone.getText('3 discrepancies')).toBeVisible();
  await expect(phone.getText(/^SN-\d+$/)).toHaveText(['SN-1003']);
  await phone.selectTab('Not on list');
  await expect(phone.getText(/^SN-\d+$/)).toHaveText(['SN-9999']);
  await phone.selectTab('Duplicates');
  await expect(phone.getText(/^SN-\d+$/)).toHaveText(['SN-1001']);
  expect(await downloadScanLog(phone)).toMatchObject([
    { Code: 'SN-1001', Symbology: 'code-128', Source: 'camera', Result: 'OK' },
    { Code: 'SN-1002', Symbology: 'qr-code', Result: 'OK' },
    { Code: 'SN-1001', Symbology: 'code-128', Result: 'Duplicate' },
    { Code: 'SN-9999', Symbology: 'data-matrix', Result: 'Not on list' },
  ]);
});

test('decoded barcodes give PASS in quantity mode, with each held label counted once', async ({
  phone,
  setWebcamVideo,
}) => {
  await setWebcamVideo([
    EMPTY_SCENE,
    createScene('4006381333931', 'ean13'),
    EMPTY_SCENE,
    createScene('4006381333931', 'ean13'),
    createScene('036000291452', 'upca'),
    createScene('TAPE-48'),
    FINAL_SCENE,
  ]);
  await phone.startCheck(
    QUANTITY_MODE,
    createListFile('Supplies.txt', [
      '4006381333931,2',
      '036000291452,1',
      'TAPE-48,1',
    ]),
  );

  await expect(phone.getText('Everything is in. Tap Finish.')).toBeVisible(
    VIDEO_TIMEOUT,
  );
  await phone.finishCheck();

  await expectResults(phone, 'PASS', {
    Short: 0,
    Over: 0,
    'Not on list': 0,
    Exact: 3,
  });
  await expectQuantityRow(phone, '4006381333931', { expected: 2, counted: 2 });
});
