import { expect } from '@playwright/test';

import {
  expectCounter,
  expectQuantityRow,
  expectResults,
} from '../support/assertions';
import { createCodes, createListFile, QUANTITY_MODE } from '../support/lists';
import { downloadCsvReport } from '../support/reports';
import { test } from '../support/test';

const CODES = createCodes('BIN-', 5_000);
// The 60 differences. The first 59 lines expect 2 units, and the others 1.
const SHORT_CODES = CODES.slice(0, 30);
const UNSCANNED_CODES = CODES.slice(30, 40);
const OVER_CODES = CODES.slice(40, 59);
const UNLISTED_CODE = 'STRAY-1';
const RECOUNTED_CODES = [...SHORT_CODES, ...UNSCANNED_CODES, ...OVER_CODES];
const EXACT_CODES = CODES.slice(RECOUNTED_CODES.length);

const STOCK_FILE = createListFile('Stock.csv', [
  'Code,Quantity',
  ...RECOUNTED_CODES.map(code => `${code},2`),
  ...EXACT_CODES.map(code => `${code},1`),
]);

function repeatCodes(codes: string[], count: number) {
  return codes.flatMap(code => Array(count).fill(code));
}

test('a 5,000-line stock take with 60 differences passes after a recount of only those', async ({
  phone,
}) => {
  test.slow();

  const firstReport = await test.step('count the stock', async () => {
    await phone.startCheck(QUANTITY_MODE, STOCK_FILE);
    await phone.selectInputMode('Keyboard scanner');
    await phone.dispatchKeyboardScans([
      ...SHORT_CODES,
      ...repeatCodes(OVER_CODES, 3),
      UNLISTED_CODE,
      ...EXACT_CODES,
    ]);
    await phone.finishCheck();

    await expectResults(phone, 'FAIL', {
      Short: 40,
      Over: 19,
      'Not on list': 1,
      Exact: 4_941,
    });
    await expect(phone.getText('60 discrepancies')).toBeVisible();
    await phone.selectTab('Over');
    await expectQuantityRow(phone, OVER_CODES[0], { expected: 2, counted: 3 });
    const report = await downloadCsvReport(phone);
    expect(report.lines).toHaveLength(5_001);
    expect(
      report.lines
        .slice(0, 60)
        .map(line => line.Code)
        .sort(),
    ).toEqual([...RECOUNTED_CODES, UNLISTED_CODE]);
    return report;
  });

  await test.step('start a recount with the exact lines carried over', async () => {
    await phone.tapButton('More actions');
    await phone.selectMenuItem('Recount the 59 lines that differ');
    await phone.tapButton('Start recount');

    await expect(phone.getByRole('tab', 'Problems 1')).toBeVisible();
    await expect(phone.getButton('Undo last scan')).toBeDisabled();
    await phone.selectTab('Remaining 59');
    await expect(phone.getText('0 of 2').first()).toBeVisible();
  });

  await test.step('undo the unlisted scan, and recount', async () => {
    await phone.selectTab('Problems');
    await phone.tapButton(new RegExp(`^${UNLISTED_CODE}, `));
    await phone.selectMenuItem('Undo this scan');
    await expectCounter(phone, '4,941 scanned units');
    await phone.dispatchKeyboardScans(repeatCodes(RECOUNTED_CODES, 2));
    await phone.finishCheck();

    await expectResults(phone, 'PASS', { Exact: 5_000 });
  });

  await test.step('search finds the last line', async () => {
    await phone.getField('Search codes').fill('BIN-05000');
    await expectQuantityRow(phone, 'BIN-05000', { expected: 1, counted: 1 });
  });

  await test.step('the report names the first check and marks the carried lines', async () => {
    const { summary, lines } = await downloadCsvReport(phone);
    expect(summary['Recount of']).toContain(firstReport.summary['Check ID']);
    expect(
      lines
        .filter(line => line['Carried over'] === 'Yes')
        .map(line => line.Code),
    ).toEqual(EXACT_CODES);
  });

  await test.step('the first check is unchanged', async () => {
    await phone.tapButton('Back to home');
    await phone.getRow('Stock').filter({ hasText: 'FAIL' }).click();
    expect(await downloadCsvReport(phone)).toEqual(firstReport);
  });
});
