import { expect } from '@playwright/test';

import { expectCounter, expectResults } from '../support/assertions';
import { createListFile, MONITORS_FILE, SERIAL_MODE } from '../support/lists';
import {
  downloadCsvReport,
  downloadScanLog,
  downloadTextReport,
} from '../support/reports';
import { test } from '../support/test';

// Daylight saving time begins between the delivery and the dispute.
const DELIVERY_TIME = '2027-01-12T09:00:00+01:00';
const DISPUTE_TIME = '2027-04-12T15:00:00+02:00';
const DISPUTED_CODE = 'PRJ-7002';
const NOTE = 'Seal 4471 intact, "no damage" says the driver';

test.use({ timezoneId: 'Europe/Berlin' });

test('three months later, a scanned code leads to its check, report and scan log', async ({
  page,
  panel,
  phone,
}) => {
  test.slow();

  await test.step('check the delivery', async () => {
    await page.clock.setSystemTime(DELIVERY_TIME);
    await panel.restartApp();
    await phone.importList(
      SERIAL_MODE,
      createListFile('Projectors.txt', ['PRJ-7001', DISPUTED_CODE]),
    );
    await phone.tapRow('Projectors');
    await phone.getField('Reference').fill('Delivery note 5520');
    await phone.getField('Checked by').fill('Dock 2');
    await phone.startScanning();
    await phone.typeCodes(['PRJ-7001', 'PRJ-9999']);
    await phone.tapButton('Undo last scan');
    await panel.holdLabel(DISPUTED_CODE);
    await expectCounter(phone, '2 / 2 matched');
    await phone.finishCheck();
    await phone.tapRow('Add a note');
    await phone.getField('Note').fill(NOTE);
    await phone.tapButton('Save');
    await expect(phone.getRow('Note')).toContainText(NOTE);
  });

  await test.step('run another check, which remembers "Checked by"', async () => {
    await page.clock.setSystemTime(DISPUTE_TIME);
    await panel.restartApp();
    await phone.importList(SERIAL_MODE, MONITORS_FILE);
    await phone.tapRow('Monitors');
    await expect(phone.getField('Checked by')).toHaveValue('Dock 2');
    await phone.startScanning();
    await phone.typeCodes(['MON-A']);
    await phone.finishCheck();
    await phone.tapButton('Back to home');
  });

  await test.step('find the code in History', async () => {
    await phone.tapButton('History');
    await phone
      .getField('List, reference or code')
      .fill(DISPUTED_CODE.toLowerCase());
    await expect(phone.getText('1 match among scanned codes.')).toBeVisible();
    await expect(phone.getRow(DISPUTED_CODE)).toContainText(
      /Projectors.+Delivery note 5520\s+Scanned 12 Jan 09:0\d/,
    );
    await phone.tapRow(DISPUTED_CODE);
    await expectResults(phone, 'PASS', { Matched: 2 });
  });

  await test.step('share the evidence', async () => {
    expect((await downloadCsvReport(phone)).summary).toMatchObject({
      Verdict: 'PASS',
      Reference: 'Delivery note 5520',
      'Checked by': 'Dock 2',
      Note: NOTE,
    });
    expect((await downloadTextReport(phone)).text).toContain(
      `Reference: Delivery note 5520\nChecked by: Dock 2\nNote: ${NOTE}\n`,
    );
    expect(await downloadScanLog(phone)).toMatchObject([
      { Code: 'PRJ-7001', Source: 'manual', Result: 'OK', Undone: 'No' },
      { Code: 'PRJ-9999', Result: 'Not on list', Undone: 'Yes' },
      {
        Time: expect.stringMatching(/^2027-01-12T09:0\d:[\d.]+\+01:00$/),
        Code: DISPUTED_CODE,
        Symbology: 'code-128',
        Source: 'camera',
        Quantity: '1',
        Result: 'OK',
        Undone: 'No',
      },
    ]);
  });
});

test('a search of the scanned codes shows progress, and can be cancelled and repeated', async ({
  page,
  panel,
  phone,
}) => {
  await page.clock.install({ time: DELIVERY_TIME });
  await panel.restartApp();
  await phone.startCheck(SERIAL_MODE, MONITORS_FILE);
  await phone.typeCodes(['MON-A']);
  await phone.finishCheck();
  await phone.tapButton('Back to home');
  await phone.tapButton('History');
  const searchField = phone.getField('List, reference or code');
  await searchField.focus();

  // The search starts on a timer, so it stays pending while the clock is paused.
  await page.clock.pauseAt(DISPUTE_TIME);
  await searchField.fill('MON-A');
  await expect(phone.getByRole('progressbar', 'Search progress')).toBeVisible();
  await phone.tapButton('Cancel');
  await page.clock.resume();
  await expect(phone.getText('Search stopped')).toBeVisible();

  await phone.tapButton('Search again');
  await expect(phone.getRow('MON-A')).toBeVisible();
});
