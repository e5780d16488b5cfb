import { MAX_FILE_SIZE_BYTES } from '@app/data/limits';

import {
  createScreenStory,
  type StoryRoute,
} from './support/createScreenStory';
import { fillField, pressButton, waitForText } from './support/interactions';
import { EXTREMES, INBOUND, STOCK_TAKE } from './support/sampleLists';
import type { StoryDevice } from './support/StoryDevice';
import { runInPast } from './support/StoryDevice';

export default { title: 'Screens/List Picker' };

const QUANTITY_PICKER: StoryRoute = {
  name: 'ListPicker',
  params: { mode: 'quantity' },
};

async function addLists(device: StoryDevice): Promise<StoryRoute> {
  await runInPast(10_000, () => device.saveList(EXTREMES));
  await runInPast(5_000, () =>
    device.saveList({ ...INBOUND, name: 'Picking wave 31' }),
  );
  await runInPast(1_440, () => device.saveList(STOCK_TAKE));
  await device.startCheck(INBOUND);
  return QUANTITY_PICKER;
}

export const EmptySerial = createScreenStory({
  setUpDevice: async () => ({ name: 'ListPicker', params: { mode: 'serial' } }),
  operateApp: () => waitForText('No lists yet'),
});

export const EmptyQuantity = createScreenStory({
  setUpDevice: async () => QUANTITY_PICKER,
  operateApp: () => waitForText('No lists yet'),
});

export const Lists = createScreenStory({
  setUpDevice: addLists,
  operateApp: () => waitForText('4 lists'),
});

export const NoSearchMatch = createScreenStory({
  setUpDevice: addLists,
  operateApp: () => fillField('Search lists', 'pallet'),
});

export const OversizedFile = createScreenStory({
  setUpDevice: addLists,
  operateApp: async ({ files }) => {
    files.queuePick('export.csv', new Uint8Array(MAX_FILE_SIZE_BYTES + 1));
    await pressButton('Import text file');
    await waitForText(/2 MB/);
  },
});
