import type { Locator, Page } from '@playwright/test';

type SwitchLabel =
  'Use my webcam' | 'Deny camera permission' | 'Fail storage writes';

/** Operates the preview's panel, which stands in for the phone's surroundings. */
export class PanelDriver {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async selectList(title: string): Promise<void> {
    await this.page.getByRole('radio', { name: title }).check();
  }

  async setSwitch(label: SwitchLabel, isOn: boolean): Promise<void> {
    await this.page.getByRole('switch', { name: label }).setChecked(isOn);
  }

  /** Shows one of the sample list's labels to the camera for a moment. */
  async showSampleLabel(code: string): Promise<void> {
    await this.page.getByRole('button', { name: code }).click();
  }

  /** Keeps `code` in view of the camera until the next label or `removeLabel`. */
  async holdLabel(code: string): Promise<void> {
    await this.getHoldSwitch().check();
    await this.page.getByLabel('Any other code').fill(code);
    await this.page.getByRole('button', { name: 'Show', exact: true }).click();
  }

  async removeLabel(): Promise<void> {
    await this.getHoldSwitch().uncheck();
  }

  /** IndexedDB starts a read only after the writes that preceded it have completed. */
  async waitForWrites(): Promise<void> {
    await this.page.evaluate(() =>
      window.frames[0]?.previewDevice?.services.storage.getAllKeys(),
    );
  }

  async restartApp(): Promise<void> {
    await this.pressAndWaitForLaunch('Restart the app');
  }

  async eraseData(): Promise<void> {
    await this.pressAndWaitForLaunch('Erase its data');
  }

  private getHoldSwitch(): Locator {
    return this.page.getByRole('switch', { name: 'Hold in view' });
  }

  private async pressAndWaitForLaunch(name: string): Promise<void> {
    const [frame] = await Promise.all([
      this.page.waitForEvent('frameattached'),
      this.page.getByRole('button', { name }).click(),
    ]);
    await frame.waitForURL('**/phone.html');
  }
}
