import { expect } from '@playwright/test';

import { expectCounter, expectResults } from './support/assertions';
import { MONITORS_FILE, SERIAL_MODE } from './support/lists';
import type { PhoneDriver } from './support/PhoneDriver';
import { downloadCsvReport } from './support/reports';
import { test } from './support/test';

test.describe('with a check in progress', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.startCheck(SERIAL_MODE, MONITORS_FILE);
    await phone.typeCodes(['MON-A']);
    await expectCounter(phone, '1 / 3 matched');
  });

  test('a reload keeps the scans, and the check resumes', async ({
    page,
    panel,
    phone,
  }) => {
    await panel.holdLabel('MON-B');
    await expectCounter(phone, '2 / 3 matched');
    await panel.waitForWrites();

    await page.reload();
    await phone.tapButton('Resume Monitors, 2 of 3 matched');
    await phone.typeCodes(['MON-A', 'MON-C']);
    await phone.finishCheck();

    await expectResults(phone, 'FAIL', {
      Missing: 0,
      Duplicates: 1,
      Matched: 3,
    });
  });

  test('scanning goes on while writes fail, and Retry saves the scans', async ({
    panel,
    phone,
  }) => {
    const retryButton = phone.getButton('Scans are not saved. Retry');
    await panel.setSwitch('Fail storage writes', true);
    await phone.typeCodes(['MON-B', 'MON-C']);
    await expectCounter(phone, '3 / 3 matched');
    await expect(retryButton).toBeVisible();

    await panel.setSwitch('Fail storage writes', false);
    await retryButton.click();
    await expect(retryButton).toBeHidden();

    await panel.restartApp();
    await expect(
      phone.getButton('Resume Monitors, 3 of 3 matched'),
    ).toBeVisible();
  });

  test('Finish gives no verdict until it can save', async ({
    panel,
    phone,
  }) => {
    await panel.setSwitch('Fail storage writes', true);
    await phone.typeCodes(['MON-B', 'MON-C']);
    await phone.tapButton('Finish');
    await phone.tapButton('Finish check');
    await expect(phone.getByRole('dialog', 'Could not save')).toBeVisible();
    await phone.tapButton('OK');
    await expectCounter(phone, '3 / 3 matched');

    await panel.setSwitch('Fail storage writes', false);
    await phone.finishCheck();
    await panel.restartApp();
    await phone.tapRow('Monitors');
    await expectResults(phone, 'PASS', { Matched: 3 });
  });
});

test('an import that cannot be saved stays in the preview for another try', async ({
  panel,
  phone,
}) => {
  await phone.tapRow(SERIAL_MODE);
  await phone.uploadFile(phone.getButton('Import text file'), MONITORS_FILE);
  await panel.setSwitch('Fail storage writes', true);
  await phone.tapButton('Save');
  await expect(phone.getByRole('dialog', 'Could not save')).toBeVisible();
  await phone.tapButton('OK');

  await panel.setSwitch('Fail storage writes', false);
  await phone.tapButton('Save');
  await expect(phone.getRow('Monitors')).toHaveCount(1);
});

test.describe('with a finished check', () => {
  async function downloadBackup(phone: PhoneDriver) {
    await phone.tapButton('Back to home');
    await phone.tapButton('Settings');
    return phone.downloadFile(() => phone.tapRow('Back up to a file'));
  }

  test.beforeEach(async ({ phone }) => {
    await phone.startCheck(SERIAL_MODE, MONITORS_FILE);
    await phone.typeCodes(['MON-A', 'MON-B', 'MON-X']);
    await phone.finishCheck();
  });

  test('a backup restores the same report after the data is erased', async ({
    panel,
    phone,
  }) => {
    const report = await downloadCsvReport(phone);
    const backup = await downloadBackup(phone);
    await panel.eraseData();
    await expect(phone.getText('No finished checks yet')).toBeVisible();

    await phone.tapButton('Settings');
    await phone.uploadFile(phone.getRow('Restore from a file'), backup);
    await expect(phone.getByRole('dialog')).toContainText(
      'adds 1 list and 1 check',
    );
    await phone.tapButton('Restore');
    await expect(phone.getByRole('dialog', 'Backup restored')).toBeVisible();

    await panel.restartApp();
    await phone.tapRow('Monitors');
    expect(await downloadCsvReport(phone)).toEqual(report);
  });

  test('a backup of the data on the phone adds nothing twice', async ({
    phone,
  }) => {
    const backup = await downloadBackup(phone);

    await phone.uploadFile(phone.getRow('Restore from a file'), backup);

    await expect(phone.getByRole('dialog', 'Nothing to restore')).toBeVisible();
  });

  test('a truncated backup is refused and adds nothing', async ({
    panel,
    phone,
  }) => {
    const { name, text } = await downloadBackup(phone);
    await panel.eraseData();
    await phone.tapButton('Settings');

    await phone.uploadFile(phone.getRow('Restore from a file'), {
      name,
      text: text.slice(0, -20),
    });
    await expect(phone.getByRole('dialog')).toContainText(/incomplete|damaged/);

    await panel.restartApp();
    await expect(phone.getText('No finished checks yet')).toBeVisible();
  });
});
