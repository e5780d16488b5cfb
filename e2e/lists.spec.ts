import { expect } from '@playwright/test';

import {
  createCodes,
  createListFile,
  MONITORS_FILE,
  QUANTITY_MODE,
  SERIAL_MODE,
} from './support/lists';
import { downloadFromMenu } from './support/reports';
import { scrollUntilInViewport } from './support/scrolling';
import { test } from './support/test';

test.describe('a swipe', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.startCheck(SERIAL_MODE, MONITORS_FILE);
    await phone.finishCheck();
    await phone.tapButton('Back to home');
  });

  test('deletes a list with its checks, after a confirmation', async ({
    panel,
    phone,
  }) => {
    await phone.tapRow(SERIAL_MODE);

    await phone.swipeToDelete('Monitors');
    await expect(phone.getByRole('dialog')).toContainText(
      'together with its 1 check',
    );
    await phone.tapButton('Delete list');

    await expect(phone.getText('No lists yet')).toBeVisible();
    await panel.restartApp();
    await expect(phone.getText('No finished checks yet')).toBeVisible();
  });

  test('deletes a check in History and keeps its list', async ({ phone }) => {
    await phone.tapButton('History');

    await phone.swipeToDelete('Monitors');
    await phone.tapButton('Delete check');

    await expect(phone.getText('No checks yet')).toBeVisible();
    await phone.goBack();
    await phone.tapRow(SERIAL_MODE);
    await expect(phone.getRow('Monitors')).toBeVisible();
  });
});

test('a list that was typed and scanned on the phone is exported as text', async ({
  panel,
  phone,
}) => {
  await phone.tapRow(QUANTITY_MODE);
  await phone.tapButton('Create on phone');
  await phone.getField('List name').fill('Shelf A');
  await phone.getField('Code, quantity').fill('# Top row\nBRG-6204,12');
  await phone.tapButton('Add by scanning');
  await panel.holdLabel('BRG-6204');
  await expect(phone.getText('× 13')).toBeVisible();
  await panel.holdLabel('SEAL-35');
  await expect(phone.getText('2 codes scanned')).toBeVisible();
  await phone.tapButton('Done');

  const file = await phone.downloadFile(() =>
    phone.tapButton('Export as text file'),
  );

  expect(file.name).toBe('Shelf A.txt');
  expect(file.text.trimEnd()).toBe('# Top row\nBRG-6204,13\nSEAL-35,1');
});

test('an exported spreadsheet list imports again with the same entries', async ({
  phone,
}) => {
  await phone.importList(
    QUANTITY_MODE,
    createListFile('Fittings.csv', [
      'Barcode;Description;Qty',
      'NOZ-12;Düse, 12 mm;24',
    ]),
  );
  await phone.tapRow('Fittings');
  const file = await downloadFromMenu(
    phone,
    'More actions',
    'Export as text file',
  );
  await phone.goBack();

  await phone.uploadFile(phone.getButton('Import text file'), file);

  await expect(phone.getByRole('region', 'Entries: 1')).toBeVisible();
  await expect(phone.getText(/^NOZ-12Düse, 12 mm× 24$/)).toBeVisible();
});

test('the last of 400 entries is reached by scrolling', async ({ phone }) => {
  await phone.importList(
    SERIAL_MODE,
    createListFile('Tags.txt', createCodes('TAG-', 400)),
  );
  await phone.tapRow('Tags');
  await phone.tapRow('View entries');

  await phone.getText('TAG-00001').hover();

  await scrollUntilInViewport(phone.getText('TAG-00400'));
});
