import { expect, type Locator } from '@playwright/test';

const WHEEL_DELTA_PIXELS = 50_000;
const POLLING_INTERVAL_MS = 100;
/** Chromium sends wheel events less than 500 ms apart to one element, which can be the page. */
const WHEEL_INTERVAL_MS = 600;

/** Scrolls the list under the pointer towards its end until `lastRow` is in the viewport. */
export async function scrollUntilInViewport(lastRow: Locator): Promise<void> {
  await expect(async () => {
    await lastRow.page().mouse.wheel(0, WHEEL_DELTA_PIXELS);
    await expect(lastRow).toBeInViewport({ timeout: POLLING_INTERVAL_MS });
  }).toPass({ intervals: [WHEEL_INTERVAL_MS] });
}
