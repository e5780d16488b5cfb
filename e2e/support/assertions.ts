import { expect } from '@playwright/test';

import type { PhoneDriver } from './PhoneDriver';

/** Asserts the verdict on Results, and the count on each tile that `tileCounts` names. */
export async function expectResults(
  phone: PhoneDriver,
  verdict: 'PASS' | 'FAIL',
  tileCounts: Record<string, number>,
): Promise<void> {
  await expect(phone.getByRole('heading', verdict)).toBeVisible();
  for (const [label, count] of Object.entries(tileCounts)) {
    await expect(
      phone.getButton(new RegExp(`^${label}: `)),
    ).toHaveAccessibleName(`${label}: ${count.toLocaleString('en-US')}`);
  }
}

/** Asserts the Scanner's counter, such as "3 / 40 matched" or "600 scanned units". */
export async function expectCounter(
  phone: PhoneDriver,
  text: string,
): Promise<void> {
  await expect(
    phone.getText(/^[\d,]+ (\/ [\d,]+ matched|scanned units?)$/),
  ).toHaveText(text);
}

/** Asserts that Results shows a row of the quantity table. */
export async function expectQuantityRow(
  phone: PhoneDriver,
  code: string,
  { expected, counted }: { expected: number; counted: number },
): Promise<void> {
  await expect(
    phone.getByRole(
      'region',
      new RegExp(`^${code}\\b.*: expected ${expected}, counted ${counted},`),
    ),
  ).toBeVisible();
}
