import { readFile } from 'node:fs/promises';

import type { FrameLocator, Locator, Page } from '@playwright/test';

import { getBoundingBox } from './geometry';
import type { ModeName, TextFile } from './lists';

/** Operates the app through the roles and labels of its screens. */
export class PhoneDriver {
  readonly page: Page;
  private readonly root: Page | FrameLocator;

  /** `root` is the iframe that holds the app, if there is one. */
  constructor(page: Page, root: Page | FrameLocator = page) {
    this.page = page;
    this.root = root;
  }

  /** A string `name` must match in full. */
  getByRole(
    role: Parameters<Page['getByRole']>[0],
    name?: string | RegExp,
  ): Locator {
    return this.root.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.getByRole('button', name);
  }

  getField(name: string): Locator {
    return this.getByRole('textbox', name);
  }

  /** Matches a substring, and skips the hidden screens lower in the stack. */
  getText(text: string | RegExp): Locator {
    return this.root.getByText(text).filter({ visible: true });
  }

  /** Matches the list row whose text starts with `title`. */
  getRow(title: string): Locator {
    return this.getByRole('button').filter({
      has: this.root.getByText(title, { exact: true }),
    });
  }

  getScanFrame(): Locator {
    return this.root.getByTestId(/^scan-frame-/);
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async tapRow(title: string): Promise<void> {
    await this.getRow(title).click();
  }

  /** Drags the row to the left with the pointer, and taps the action behind it. */
  async swipeToDelete(title: string): Promise<void> {
    const row = this.getRow(title);
    await row.hover();
    const box = await getBoundingBox(row);
    const y = box.y + box.height / 2;
    await this.page.mouse.down();
    await this.page.mouse.move(box.x, y, { steps: 10 });
    await this.page.mouse.up();
    await this.getText(/^Delete$/).click();
  }

  async selectTab(label: string): Promise<void> {
    await this.getByRole('tab', new RegExp(`^${label}`)).click();
  }

  /** The action menu ignores taps until it has faded in. */
  async waitForMenuItem(label: string): Promise<Locator> {
    const item = this.getButton(label).last();
    await this.getButton('Cancel').last().waitFor();
    await item.evaluate(async element => {
      let ancestor: Element | null = element;
      while (ancestor) {
        if (getComputedStyle(ancestor).opacity === '1') {
          ancestor = ancestor.parentElement;
        } else {
          await new Promise(requestAnimationFrame);
        }
      }
    });
    return item;
  }

  async selectMenuItem(label: string): Promise<void> {
    await (await this.waitForMenuItem(label)).click();
  }

  async goBack(): Promise<void> {
    await this.getButton('Back').or(this.getByRole('link', /back$/i)).click();
  }

  /** Taps `button`, and answers the file dialog with a file or a file path. */
  async uploadFile(button: Locator, file: TextFile | string): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await fileChooser.setFiles(
      typeof file === 'string'
        ? file
        : {
            name: file.name,
            mimeType: 'text/plain',
            buffer: Buffer.from(file.text),
          },
    );
  }

  /** Returns the file that `startDownload` shares. */
  async downloadFile(startDownload: () => Promise<void>): Promise<TextFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      startDownload(),
    ]);
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  /** Goes from Home to the list picker with the saved list. */
  async importList(modeName: ModeName, file: TextFile): Promise<void> {
    await this.tapRow(modeName);
    await this.uploadFile(this.getButton('Import text file'), file);
    await this.tapButton('Save');
    await this.getField('Search lists').waitFor();
  }

  /** Goes from Home to the Scanner. The list is named after `file`. */
  async startCheck(modeName: ModeName, file: TextFile): Promise<void> {
    await this.importList(modeName, file);
    await this.tapRow(file.name.replace(/\.\w+$/, ''));
    await this.startScanning();
  }

  async startScanning(): Promise<void> {
    await this.tapButton('Start scanning');
    await this.waitForScanner();
  }

  /** Waits until no progress overlay pauses the camera. */
  async waitForScanner(): Promise<void> {
    await this.getButton('Finish').click({ trial: true });
  }

  async selectInputMode(label: string): Promise<void> {
    await this.tapButton(/^Scan mode/);
    await this.selectMenuItem(label);
    await this.getButton(`Scan mode: ${label}`).waitFor();
  }

  async typeCodes(codes: readonly string[]): Promise<void> {
    const field = this.getField('Type a code');
    for (const code of codes) {
      await field.fill(code);
      await field.press('Enter');
    }
  }

  /** Sends every keystroke to whichever element has the focus, as a keyboard scanner does. */
  async sendKeyboardScans(codes: readonly string[]): Promise<void> {
    await this.page.keyboard.type(codes.map(code => `${code}\n`).join(''));
  }

  /**
   * Appends each code to the keyboard scanner's field and dispatches Enter, 200 scans
   * between two renders. Real keystrokes take minutes for thousands of scans.
   */
  async dispatchKeyboardScans(codes: readonly string[]): Promise<void> {
    const field = this.getField('Keyboard scanner input');
    await field.evaluate(async (input: HTMLInputElement, scannedCodes) => {
      for (const [index, code] of scannedCodes.entries()) {
        if (index % 200 === 0) {
          await new Promise(requestAnimationFrame);
          input.value = '';
        }
        input.value += code;
        input.dispatchEvent(
          new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
        );
      }
    }, codes);
  }

  /** Goes from the Scanner to Results. */
  async finishCheck(): Promise<void> {
    await this.tapButton('Finish');
    await this.tapButton('Finish check');
    await this.getByRole('heading', /^(PASS|FAIL)$/).waitFor();
  }
}
