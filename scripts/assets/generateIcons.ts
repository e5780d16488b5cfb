import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../../dev/automation/chromium';
import { readTextFile } from '../projectFiles';
import { ICON_FILES, type IconShape } from './iconFiles';

const STYLES_BY_SHAPE: Record<IconShape, string> = {
  square: '',
  roundedSquare: 'svg { border-radius: 22.5% }',
  // Android shows the central 72 dp of the 108 dp layer, in a mask as small as a circle.
  adaptiveForeground: '#background { display: none } #mark { scale: 0.58 }',
};

async function generateIcons(): Promise<void> {
  const svg = readTextFile('assets/icon/icon.svg');
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { filePath, sizePixels, shape } of ICON_FILES) {
      await page.setViewportSize({ width: sizePixels, height: sizePixels });
      await page.setContent(`
        <style>
          body { margin: 0 }
          svg { display: block }
          #mark { transform-origin: center }
          ${STYLES_BY_SHAPE[shape]}
        </style>
        ${svg}`);
      // The App Store rejects an app icon that has an alpha channel.
      await page.screenshot({
        path: filePath,
        omitBackground: shape !== 'square',
      });
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
