import { expect, type Locator, type Page } from '@playwright/test';

import { PHONE_SIZES } from '../dev/automation/storyConventions';
import type { DeviceSettings } from '../dev/phone/PreviewDevice';
import { getBoundingBox } from './support/geometry';
import { createListFile, QUANTITY_MODE, SERIAL_MODE } from './support/lists';
import { PhoneDriver } from './support/PhoneDriver';
import { test as previewTest } from './support/test';

const LONG_CODE = `LOT-${'A'.repeat(124)}`;
/** A near match of a long code gives the tallest banner. */
const NEAR_MATCH_CODE = LONG_CODE.toLowerCase();
const LISTS = [
  { modeName: SERIAL_MODE, lines: ['BOX-1', LONG_CODE] },
  { modeName: QUANTITY_MODE, lines: ['BOX-1,1', `${LONG_CODE},1`] },
] as const;

// Opens the app without the panel, so that the viewport is the phone's screen.
const test = previewTest.extend({
  phone: async ({ page }, provide) => {
    await page.goto('/phone.html');
    await updateDeviceSettings(page, { isWebcamOn: false });
    await provide(new PhoneDriver(page));
  },
});

function updateDeviceSettings(page: Page, settings: Partial<DeviceSettings>) {
  return page.evaluate(
    changes => window.previewDevice?.updateSettings(changes),
    settings,
  );
}

function getLayout(phone: PhoneDriver, cameraElement: Locator) {
  return Promise.all(
    [
      cameraElement,
      phone.getByRole('tablist'),
      phone.getField('Type a code'),
      phone.getButton('Undo last scan'),
      phone.getButton('Finish'),
    ].map(getBoundingBox),
  );
}

async function expectBannerBelow(phone: PhoneDriver, element: Locator) {
  const bannerBox = await getBoundingBox(phone.getButton(/^Not on the list/));
  const { y, height } = await getBoundingBox(element);
  expect(bannerBox.y).toBeGreaterThanOrEqual(y + height);
}

for (const viewport of Object.values(PHONE_SIZES)) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });

    for (const { modeName, lines } of LISTS) {
      test(`no scan, banner or toast shifts the Scanner in ${modeName}`, async ({
        page,
        phone,
      }) => {
        await phone.startCheck(modeName, createListFile('Boxes.txt', lines));
        const layout = await getLayout(phone, phone.getScanFrame());

        async function expectSameLayoutAfterScan(
          code: string,
          feedback: Locator,
        ) {
          await phone.typeCodes([code]);
          await expect(feedback).toBeVisible();
          expect(await getLayout(phone, phone.getScanFrame())).toEqual(layout);
        }

        await expectSameLayoutAfterScan('BOX-1', phone.getButton(/^BOX-1, /));
        await expectSameLayoutAfterScan(
          LONG_CODE,
          phone.getText('Everything is in. Tap Finish.'),
        );
        await expectSameLayoutAfterScan(
          'BOX-1',
          phone.getText(/^(Duplicate|Over): BOX-1$/),
        );
        await expectSameLayoutAfterScan(
          NEAR_MATCH_CODE,
          phone.getText('letter case differs'),
        );
        await expectBannerBelow(phone, phone.getScanFrame());
        await updateDeviceSettings(page, { areWritesFailing: true });
        await expectSameLayoutAfterScan(
          'BOX-2',
          phone.getText('Could not save'),
        );
      });
    }

    test('the banner neither covers nor shifts Open Settings', async ({
      page,
      phone,
    }) => {
      await updateDeviceSettings(page, { isCameraDenied: true });
      await phone.startCheck(
        SERIAL_MODE,
        createListFile('Boxes.txt', [LONG_CODE]),
      );
      const settingsButton = phone.getButton('Open Settings');
      const layout = await getLayout(phone, settingsButton);

      await phone.typeCodes([NEAR_MATCH_CODE]);

      await expectBannerBelow(phone, settingsButton);
      expect(await getLayout(phone, settingsButton)).toEqual(layout);
      await settingsButton.click();
      await expect(phone.getScanFrame()).toBeVisible();
    });
  });
}
