import { createScannerStory } from './support/createScannerStory';
import {
  fillField,
  pressButton,
  submitTypedCode,
  waitForText,
} from './support/interactions';
import {
  EXTREMES,
  INBOUND,
  INBOUND_SCANS,
  LONG_CODE,
} from './support/sampleLists';

export default { title: 'Screens/Scanner Quantity' };

const INBOUND_CHECK = { list: INBOUND, scans: INBOUND_SCANS };

async function typeQuantity(expression: string): Promise<void> {
  await pressButton('Change quantity, now 24');
  await fillField('Quantity', expression);
}

export const Counting = createScannerStory({
  list: INBOUND,
  scans: INBOUND_SCANS.slice(0, -1),
  operateApp: async ({ camera }) => {
    camera.showLabels(['TAPE-48-CLR']);
    await waitForText(/^25 of 72/);
  },
});

export const Over = createScannerStory({
  ...INBOUND_CHECK,
  operateApp: () => submitTypedCode('GLV-NIT-09'),
});

export const Keypad = createScannerStory({
  ...INBOUND_CHECK,
  operateApp: () => typeQuantity('3×24'),
});

export const KeypadRefusal = createScannerStory({
  ...INBOUND_CHECK,
  operateApp: () => typeQuantity('5000×5000'),
});

export const LongContent = createScannerStory({
  list: EXTREMES,
  scans: [
    ['BLT-A42', 999_999],
    [LONG_CODE, 999_999],
  ],
  operateApp: () => submitTypedCode(LONG_CODE),
});
