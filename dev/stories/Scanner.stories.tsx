import { hideToast } from '@app/components/ToastHost';
import { ignoreCode } from '@app/features/scanner/scanThunks';

import { createScannerStory } from './support/createScannerStory';
import {
  fillField,
  pressButton,
  pressMenuItem,
  pressTab,
  submitTypedCode,
  waitForText,
} from './support/interactions';
import {
  ASSET_CODES,
  ASSET_REGISTER,
  INBOUND,
  INBOUND_SCANS,
  LAPTOP_CODES,
} from './support/sampleLists';

export default { title: 'Screens/Scanner' };

const SCANS_WITH_PROBLEMS = [
  ...LAPTOP_CODES.slice(0, 26),
  '5CG9977ZZA',
  '5CG41Q2050',
  '194850902345',
];

export const NothingScanned = createScannerStory({ scans: [] });

export const Success = createScannerStory({
  operateApp: async ({ camera }) => {
    camera.showLabels(['5CG41Q2067']);
    await waitForText('Remaining 13');
  },
});

export const Duplicate = createScannerStory({
  scans: SCANS_WITH_PROBLEMS.slice(0, -2),
  operateApp: async ({ camera }) => {
    camera.showLabels(['5CG41Q2050']);
    await waitForText(/Already scanned/);
  },
});

export const NearMatch = createScannerStory({
  operateApp: () => submitTypedCode('5cg41q2070'),
});

export const Remaining = createScannerStory({
  list: INBOUND,
  scans: INBOUND_SCANS,
  operateApp: () => pressTab(/Remaining/),
});

export const RemainingOfManyEntries = createScannerStory({
  list: ASSET_REGISTER,
  scans: ASSET_CODES.slice(0, 1200),
  operateApp: () => pressTab(/Remaining/),
});

export const Search = createScannerStory({
  hasKeyboard: true,
  operateApp: async () => {
    await pressTab(/Remaining/);
    await pressButton('Search this tab');
    await fillField('Code or description', '207');
  },
});

export const NoSearchMatch = createScannerStory({
  operateApp: async () => {
    await pressButton('Search this tab');
    await fillField('Code or description', 'pallet');
  },
});

export const Problems = createScannerStory({
  scans: SCANS_WITH_PROBLEMS,
  setUpDevice: ({ dispatch }) => dispatch(ignoreCode('194850902345')),
  operateApp: () => pressTab(/Problems/),
});

export const RowActions = createScannerStory({
  scans: SCANS_WITH_PROBLEMS,
  operateApp: () => pressButton(/^194850902345/),
});

export const IgnoreConfirmation = createScannerStory({
  scans: SCANS_WITH_PROBLEMS,
  operateApp: async () => {
    await pressButton(/^194850902345/);
    await pressMenuItem('Ignore this code in this check');
    await waitForText('Ignore this code?');
  },
});

export const Complete = createScannerStory({
  scans: LAPTOP_CODES.slice(1),
  operateApp: async ({ camera }) => {
    camera.showLabels(LAPTOP_CODES.slice(0, 1));
    await waitForText(/Tap Finish/);
  },
});

export const FinishConfirmation = createScannerStory({
  scans: SCANS_WITH_PROBLEMS,
  operateApp: () => pressButton('Finish'),
});

export const CouldNotSave = createScannerStory({
  operateApp: async ({ storage }) => {
    storage.isFull = true;
    await submitTypedCode('5CG41Q2067');
    await waitForText(/Not saved/);
  },
});

export const Unsaved = createScannerStory({
  operateApp: async ({ storage }) => {
    storage.isFull = true;
    await submitTypedCode('5CG41Q2067');
    await waitForText('Could not save');
    hideToast();
  },
});

export const Damaged = createScannerStory({
  setUpDevice: device => device.damageValues(/:log:0$/),
});
