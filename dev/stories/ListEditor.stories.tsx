import {
  createScreenStory,
  type StoryRoute,
} from './support/createScreenStory';
import {
  fillField,
  pressButton,
  submitTypedCode,
  waitForText,
} from './support/interactions';
import { ASSET_REGISTER, LAPTOPS } from './support/sampleLists';
import type { ListSample, StoryDevice } from './support/StoryDevice';

export default { title: 'Screens/List Editor' };

const SHELF_TEXT =
  '# Shelf A\nBRG-6204-2RS,12\nBLT-A42,4\nFLT-HY-0310,6\nSEAL-35x52,20';

async function openNewList(): Promise<StoryRoute> {
  return {
    name: 'ListEditor',
    params: { mode: 'quantity', checklistId: null },
  };
}

async function openSavedList(
  device: StoryDevice,
  list: ListSample,
): Promise<StoryRoute> {
  const { id: checklistId, mode } = await device.saveList(list);
  return { name: 'ListEditor', params: { mode, checklistId } };
}

async function typeList(text = SHELF_TEXT): Promise<void> {
  await fillField('List name', 'Spare parts cage');
  await fillField('Code, quantity', text);
  await waitForText(/4 entries/);
}

export const Empty = createScreenStory({
  setUpDevice: openNewList,
  operateApp: () => waitForText(/0 entries/),
});

export const Typed = createScreenStory({
  setUpDevice: openNewList,
  operateApp: () => typeList(),
});

export const WithKeyboard = createScreenStory({
  setUpDevice: openNewList,
  operateApp: () => typeList(),
  hasKeyboard: true,
});

export const NameMissing = createScreenStory({
  setUpDevice: openNewList,
  operateApp: () => pressButton('Save'),
});

export const LinesToFix = createScreenStory({
  setUpDevice: openNewList,
  operateApp: async () => {
    await typeList(`${SHELF_TEXT}\nNUT-M6,some`);
    await pressButton('Save');
    await waitForText('Rejected lines');
  },
});

export const DiscardConfirmation = createScreenStory({
  setUpDevice: openNewList,
  operateApp: async () => {
    await typeList();
    await pressButton('Cancel');
  },
});

export const ManyEntries = createScreenStory({
  setUpDevice: device => openSavedList(device, ASSET_REGISTER),
  operateApp: () => waitForText(/20,000 entries/),
});

export const AddByScanningEmpty = createScreenStory({
  setUpDevice: openNewList,
  operateApp: () => pressButton('Add by scanning'),
});

export const AddByScanningRepeat = createScreenStory({
  setUpDevice: device => openSavedList(device, LAPTOPS),
  operateApp: async ({ camera }) => {
    await pressButton('Add by scanning');
    await submitTypedCode('5CG41Q3001');
    await submitTypedCode('5CG41Q3002');
    camera.showLabels(['5CG41Q3001']);
    await waitForText('Already on the list');
  },
});
