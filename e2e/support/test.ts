import { expect, test as baseTest } from '@playwright/test';

import { PanelDriver } from './PanelDriver';
import { PhoneDriver } from './PhoneDriver';

interface PreviewFixtures {
  consoleErrorCheck: void;
  /** The panel of the opened preview, with "My own file" selected. */
  panel: PanelDriver;
  /** The app inside the opened preview. */
  phone: PhoneDriver;
}

/** A `test` that fails on any console error or uncaught exception. */
export const test = baseTest.extend<PreviewFixtures>({
  consoleErrorCheck: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(String(error)));
      page.on('console', message => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });
      await provide();
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
  panel: async ({ page }, provide) => {
    const panel = new PanelDriver(page);
    await page.goto('/');
    await panel.selectList('My own file');
    await provide(panel);
  },
  phone: async ({ page, panel: _panel }, provide) => {
    await provide(new PhoneDriver(page, page.frameLocator('[title="Phone"]')));
  },
});
