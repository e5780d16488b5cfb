import type { StoryObj } from '@storybook/react-vite';

import type { Mode } from '@app/data/checklist';

import supplierExportText from '../samples/supplier-export.csv?raw';
import { createScreenStory } from './support/createScreenStory';
import { pressButton, waitForText } from './support/interactions';
import {
  ASSET_REGISTER,
  EXTREMES,
  INBOUND,
  LAPTOPS,
} from './support/sampleLists';
import type { StoryDevice } from './support/StoryDevice';

export default { title: 'Screens/Import Preview' };

function createImportStory(
  mode: Mode,
  [fileName, content]: [string, string | Uint8Array],
  operatePreview?: (device: StoryDevice) => Promise<void>,
): StoryObj {
  return createScreenStory({
    setUpDevice: async ({ files }) => {
      files.queuePick(fileName, content);
      return { name: 'ListPicker', params: { mode } };
    },
    operateApp: async device => {
      await pressButton('Import text file');
      await waitForText(/^(Rejected lines|This list cannot be used)$/);
      await operatePreview?.(device);
    },
  });
}

const INBOUND_FILE: [string, string] = ['Inbound PO-2208.txt', INBOUND.text];
const SPREADSHEET_FILE: [string, string] = [
  'Delivery 7731.csv',
  supplierExportText,
];

export const Clean = createImportStory('serial', [
  'Laptops 4471.txt',
  LAPTOPS.text,
]);

export const RejectedLines = createImportStory('quantity', INBOUND_FILE);

export const Spreadsheet = createImportStory('quantity', SPREADSHEET_FILE);

export const ColumnMenu = createImportStory('quantity', SPREADSHEET_FILE, () =>
  pressButton(/^Code column/),
);

export const QuantityColumnNeeded = createImportStory('quantity', [
  'Order 88.csv',
  'SKU,Ordered,Shipped\nBLT-A42,10,8\nBRG-6204,4,4',
]);

export const WrongEncoding = createImportStory('quantity', [
  'Doors.csv',
  Uint8Array.from('T\xDCR-1;2\nGRIFF-2;1', character =>
    character.charCodeAt(0),
  ),
]);

export const ManyRejectedLines = createImportStory('quantity', [
  'Asset register.txt',
  ASSET_REGISTER.text,
]);

export const LongContent = createImportStory('quantity', [
  `${EXTREMES.name}.txt`,
  EXTREMES.text,
]);

export const NotText = createImportStory('serial', [
  'Workbook.txt',
  new Uint8Array(64),
]);

export const SaveConfirmation = createImportStory(
  'quantity',
  INBOUND_FILE,
  () => pressButton('Save'),
);

export const CouldNotSave = createImportStory(
  'serial',
  ['Laptops 4471.txt', LAPTOPS.text],
  async ({ storage }) => {
    storage.isFull = true;
    await pressButton('Save');
    await waitForText('Could not save');
  },
);
