import { expect } from '@playwright/test';

import { expectCounter, expectResults } from './support/assertions';
import { MONITORS_FILE, QUANTITY_MODE, SERIAL_MODE } from './support/lists';
import { test } from './support/test';

const SAMPLE_CODES = ['5CG4120QXA', '5CG4120QXB', '5CG4120QXC', '5CG4120QXD'];

test('a newcomer reaches PASS by following the panel as it opens', async ({
  page,
  panel,
  phone,
}) => {
  // Restores the panel's initial selection.
  await page.reload();
  await phone.tapRow(SERIAL_MODE);
  await phone.tapButton('Import text file');
  await phone.tapButton('Save');
  await phone.tapRow('Laptops 4471');
  await phone.startScanning();

  for (const [index, code] of SAMPLE_CODES.entries()) {
    await panel.showSampleLabel(code);
    await expectCounter(phone, `${index + 1} / 4 matched`);
  }
  await expect(page.getByText('Light vibration')).toBeVisible();
  await phone.finishCheck();

  await expectResults(phone, 'PASS', { Missing: 0, Matched: 4 });
});

test('the spreadsheet sample reports its rejected lines from the preview to the verdict', async ({
  panel,
  phone,
}) => {
  await panel.selectList('Spreadsheet');
  await phone.tapRow(QUANTITY_MODE);
  await phone.tapButton('Import text file');
  await expect(phone.getByRole('region', 'Rejected lines: 2')).toBeVisible();
  await expect(phone.getText('Line 6:')).toBeVisible();

  await phone.tapButton('Save');
  await phone.tapButton('Save anyway');
  await phone.tapRow('Delivery 7731');
  await expect(
    phone.getText('2 rejected lines are not in this check'),
  ).toBeVisible();

  await phone.startScanning();
  await phone.finishCheck();
  await expect(
    phone.getText('2 rejected lines were not checked'),
  ).toBeVisible();
});

test('with the camera denied, typed codes count and Open Settings brings the camera back', async ({
  panel,
  phone,
}) => {
  await panel.setSwitch('Deny camera permission', true);
  await phone.startCheck(SERIAL_MODE, MONITORS_FILE);
  await expect(
    phone.getByRole('heading', 'Camera access is off'),
  ).toBeVisible();

  await phone.typeCodes(['MON-A']);
  await expectCounter(phone, '1 / 3 matched');

  await phone.tapButton('Open Settings');
  await panel.holdLabel('MON-B');
  await expectCounter(phone, '2 / 3 matched');
});

test('the screen stays awake only while the Scanner is open', async ({
  page,
  phone,
}) => {
  await phone.startCheck(SERIAL_MODE, MONITORS_FILE);
  await expect(page.getByText('Screen stays on')).toBeVisible();

  await phone.goBack();
  await expect(page.getByText('Screen may sleep')).toBeVisible();
});
