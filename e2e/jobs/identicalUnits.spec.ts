import { expect } from '@playwright/test';

import { expectCounter, expectResults } from '../support/assertions';
import { createListFile, QUANTITY_MODE } from '../support/lists';
import type { PhoneDriver } from '../support/PhoneDriver';
import { downloadCsvReport, downloadScanLog } from '../support/reports';
import { test } from '../support/test';

const CODE = 'BLT-M8';
const HELD_LABEL_HINT = 'Counted. Move on to the next label.';

async function enterQuantity(phone: PhoneDriver, keys: string[]) {
  await phone.tapButton(/^Change quantity/);
  for (const key of keys) {
    await phone.tapButton(key);
  }
  await phone.tapButton('Set quantity');
}

test.beforeEach(({ phone }) =>
  phone.startCheck(
    QUANTITY_MODE,
    createListFile('Bolts.txt', [`${CODE},600,Bolt M8`]),
  ),
);

test.describe('the keypad', () => {
  test.beforeEach(({ panel }) => panel.holdLabel(CODE));

  test('counts 25 cases × 24 as 600 units, with the label still in view', async ({
    phone,
  }) => {
    await enterQuantity(phone, ['2', '5', 'Multiply', '2', '4']);

    await expect(phone.getText(HELD_LABEL_HINT)).toBeVisible();
    await expectCounter(phone, '600 scanned units');
    await phone.finishCheck();
    await expectResults(phone, 'PASS', { Exact: 1 });
    expect((await downloadCsvReport(phone)).lines).toMatchObject([
      { Code: CODE, Result: 'Exact', Expected: '600', Counted: '600' },
    ]);
    expect(await downloadScanLog(phone)).toMatchObject([
      { Code: CODE, Source: 'camera', Quantity: '600' },
    ]);
  });

  test('gives a scan 600 units that one Undo removes', async ({ phone }) => {
    await enterQuantity(phone, ['6', '0', '0']);
    await expectCounter(phone, '600 scanned units');

    await phone.tapButton('Undo last scan');

    await expectCounter(phone, '0 scanned units');
  });

  for (const [expression, error] of [
    ['0', 'Enter at least 1.'],
    ['1.5', 'Enter a whole number'],
    ['1000000', 'Enter at most 999,999.'],
  ]) {
    test(`refuses ${expression} in place`, async ({ phone }) => {
      await phone.tapButton(/^Change quantity/);
      await phone.getField('Quantity').fill(expression);

      await phone.tapButton('Set quantity');

      await expect(phone.getByRole('dialog')).toContainText(error);
      await expectCounter(phone, '1 scanned unit');
    });
  }
});

test.describe('a keyboard scanner', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.selectInputMode('Keyboard scanner');
    await expect(phone.getField('Keyboard scanner input')).toBeFocused();
  });

  test('sends 600 scans without a pause, and none is joined or lost', async ({
    phone,
  }) => {
    test.slow();
    await expect(phone.getScanFrame()).toBeHidden();

    await phone.sendKeyboardScans(Array(50).fill(CODE));
    await expectCounter(phone, '50 scanned units');
    await phone.dispatchKeyboardScans(Array(550).fill(CODE));

    await expectCounter(phone, '600 scanned units');
    await phone.finishCheck();
    await expectResults(phone, 'PASS', { 'Not on list': 0, Exact: 1 });
    expect(await downloadScanLog(phone)).toMatchObject(
      Array(600).fill({ Code: CODE, Source: 'keyboard', Result: 'OK' }),
    );
  });

  test('gets the focus back after a tap on a tab', async ({ phone }) => {
    await phone.selectTab('Recent');

    await expect(phone.getField('Keyboard scanner input')).toBeFocused();
  });

  test('gets the focus back after a typed code', async ({ phone }) => {
    await phone.typeCodes([CODE]);

    await expect(phone.getField('Keyboard scanner input')).toBeFocused();
  });

  test('goes on scanning after the keypad closes', async ({ phone }) => {
    await phone.sendKeyboardScans([CODE]);
    await enterQuantity(phone, ['9']);
    await expect(phone.getField('Keyboard scanner input')).toBeFocused();

    await phone.sendKeyboardScans([CODE, CODE]);

    await expectCounter(phone, '11 scanned units');
  });
});
