import { expect } from '@playwright/test';

import { expectCounter, expectResults } from '../support/assertions';
import { createCodes, createListFile, SERIAL_MODE } from '../support/lists';
import { downloadCsvReport, downloadTextReport } from '../support/reports';
import { scrollUntilInViewport } from '../support/scrolling';
import { test } from '../support/test';

const SERIAL_NUMBERS = createCodes('5CG', 40);
const MISSING_CODE = '5CG00027';
const WRONG_CARTON_CODE = '5CG77777';
const MODEL_CODE = 'MODEL-840';
const LAPTOPS_FILE = createListFile('Laptops.csv', [
  'Serial number,Description',
  ...SERIAL_NUMBERS.map(
    code => `${code},Laptop ${code === MISSING_CODE ? '16' : '14'} inch`,
  ),
]);

test.beforeEach(({ phone }) => phone.startCheck(SERIAL_MODE, LAPTOPS_FILE));

test('of 40 laptops, only the missing one fails the check', async ({
  panel,
  phone,
}) => {
  test.slow();

  await test.step('ignore the model barcode on every carton', async () => {
    await panel.holdLabel(MODEL_CODE);
    await phone.tapButton(new RegExp(`^${MODEL_CODE}, `));
    await phone.selectMenuItem('Ignore this code in this check');
    await phone.tapButton('Ignore code');
    await expect(phone.getByRole('tab', 'Problems 0')).toBeVisible();
  });

  await test.step('scan a wrong carton and 39 laptops', async () => {
    await panel.holdLabel(WRONG_CARTON_CODE);
    await expect(
      phone.getButton(`Not on the list, ${WRONG_CARTON_CODE}, Dismiss`),
    ).toBeVisible();
    const deliveredCodes = SERIAL_NUMBERS.filter(code => code !== MISSING_CODE);
    for (const [index, code] of deliveredCodes.entries()) {
      await panel.holdLabel(code);
      await expectCounter(phone, `${index + 1} / 40 matched`);
    }
    await panel.removeLabel();
  });

  await test.step('undo the wrong carton from its row', async () => {
    await phone.selectTab('Problems');
    await phone.tapButton(new RegExp(`^${WRONG_CARTON_CODE}, `));
    await phone.selectMenuItem('Undo this scan');
    await expect(phone.getByRole('tab', 'Problems 0')).toBeVisible();
  });

  await test.step('find the missing laptop under Remaining', async () => {
    await phone.selectTab('Remaining 1');
    await expect(phone.getText(MISSING_CODE)).toBeVisible();
    await expect(phone.getText('Laptop 16 inch')).toBeVisible();
  });

  await test.step('read the verdict and the reports', async () => {
    await phone.finishCheck();
    await expectResults(phone, 'FAIL', {
      Missing: 1,
      'Not on list': 0,
      Duplicates: 0,
      Matched: 39,
    });
    await expect(phone.getText('1 code was ignored')).toBeVisible();

    const { fileName, summary, lines } = await downloadCsvReport(phone);
    expect(fileName).toMatch(/^Laptops \d{4}-\d\d-\d\d \d{4} report\.csv$/);
    expect(summary).toMatchObject({
      Verdict: 'FAIL',
      Missing: '1',
      Matched: '39',
      'Ignored codes': '1',
      'Undone scans': '1',
    });
    expect(lines).toHaveLength(41);
    expect(lines.slice(0, 2)).toMatchObject([
      { Code: MISSING_CODE, Description: 'Laptop 16 inch', Result: 'Missing' },
      { Code: MODEL_CODE, Result: 'Ignored' },
    ]);

    const { text } = await downloadTextReport(phone);
    expect(text).toContain(`Missing (1)\n- ${MISSING_CODE} (Laptop 16 inch)\n`);
    expect(text).not.toContain(WRONG_CARTON_CODE);
  });
});

test('Remaining is searchable by description', async ({ phone }) => {
  await phone.selectTab('Remaining 40');
  await phone.tapButton('Search this tab');

  await phone.getField('Code or description').fill('16 INCH');

  await expect(phone.getText(/^5CG\d+$/)).toHaveText([MISSING_CODE]);
});

test('Tap to scan records only the label that is in view after a tap', async ({
  panel,
  phone,
}) => {
  await phone.selectInputMode('Tap to scan');
  await panel.holdLabel('5CG00001');
  await panel.holdLabel('5CG00002');

  await phone.tapButton('Scan');

  await expect(phone.getButton(/^5CG00002, /)).toBeVisible();
  await expectCounter(phone, '1 / 40 matched');
});

test.describe('with Recent scrolled to its end', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.selectInputMode('Keyboard scanner');
    await phone.dispatchKeyboardScans(SERIAL_NUMBERS.slice(0, 39));
    await phone.getButton(/^5CG00039, /).hover();
    await scrollUntilInViewport(phone.getButton(/^5CG00001, /));
  });

  test('a new scan comes into view', async ({ phone }) => {
    await phone.sendKeyboardScans(['5CG00040']);

    await expect(phone.getButton(/^5CG00040, /)).toBeInViewport();
  });

  test('a search keeps its focus and shows the first match', async ({
    page,
    phone,
  }) => {
    await phone.tapButton('Search this tab');

    await page.keyboard.type('5CG0002');

    await expect(phone.getButton(/^5CG00029, /)).toBeInViewport();
    await expect(phone.getField('Code or description')).toBeFocused();
  });
});
