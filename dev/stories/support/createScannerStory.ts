import type { StoryObj } from '@storybook/react-vite';

import { createScreenStory } from './createScreenStory';
import { waitForText } from './interactions';
import { LAPTOP_CODES, LAPTOPS } from './sampleLists';
import type { ListSample, SampleScan, StoryDevice } from './StoryDevice';

interface ScannerStoryOptions {
  list?: ListSample;
  scans?: SampleScan[];
  hasKeyboard?: boolean;
  setUpDevice?(device: StoryDevice): unknown;
  operateApp?(device: StoryDevice): Promise<unknown>;
}

/** Creates a story of the Scanner, by default with 26 of 40 laptops scanned. */
export function createScannerStory({
  list = LAPTOPS,
  scans = LAPTOP_CODES.slice(0, 26),
  hasKeyboard,
  setUpDevice,
  operateApp,
}: ScannerStoryOptions): StoryObj {
  return createScreenStory({
    hasKeyboard,
    setUpDevice: async device => {
      await device.startCheck(list, scans);
      await setUpDevice?.(device);
      return { name: 'Scanner' };
    },
    operateApp: async device => {
      await waitForText(/^(Finish|Retry)$/);
      await operateApp?.(device);
    },
  });
}
