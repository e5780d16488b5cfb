import {
  createScreenStory,
  type StoryRoute,
} from './support/createScreenStory';
import {
  fillField,
  pressButton,
  pressMenuItem,
  waitForText,
} from './support/interactions';
import { EXTREMES, INBOUND, LAPTOPS } from './support/sampleLists';
import type { ListSample, StoryDevice } from './support/StoryDevice';

export default { title: 'Screens/Session Start' };

async function openList(
  device: StoryDevice,
  list: ListSample,
  name: 'SessionStart' | 'ListEntries' = 'SessionStart',
): Promise<StoryRoute> {
  return { name, params: { checklistId: (await device.saveList(list)).id } };
}

async function openCheckedList(device: StoryDevice): Promise<StoryRoute> {
  return {
    name: 'SessionStart',
    params: { checklistId: (await device.startCheck(INBOUND)).id },
  };
}

export const Serial = createScreenStory({
  setUpDevice: device => openList(device, LAPTOPS),
  operateApp: () => waitForText('Start scanning'),
});

export const RejectedLines = createScreenStory({
  setUpDevice: openCheckedList,
  operateApp: () => waitForText('Start scanning'),
});

export const WithKeyboard = createScreenStory({
  hasKeyboard: true,
  setUpDevice: device => openList(device, LAPTOPS),
  operateApp: () => fillField('Reference', 'Truck 12'),
});

export const LongName = createScreenStory({
  setUpDevice: device => openList(device, EXTREMES),
  operateApp: () => waitForText('Start scanning'),
});

export const ResumeOrDiscard = createScreenStory({
  setUpDevice: openCheckedList,
  operateApp: () => pressButton('Start scanning'),
});

export const Menu = createScreenStory({
  setUpDevice: openCheckedList,
  operateApp: () => pressButton('More actions'),
});

export const DeleteConfirmation = createScreenStory({
  setUpDevice: openCheckedList,
  operateApp: async () => {
    await pressButton('More actions');
    await pressMenuItem('Delete list');
    await waitForText('Delete this list?');
  },
});

export const Entries = createScreenStory({
  setUpDevice: device => openList(device, INBOUND, 'ListEntries'),
  operateApp: () => waitForText('5 entries'),
});

export const DamagedEntries = createScreenStory({
  setUpDevice: async device => {
    const route = await openList(device, INBOUND, 'ListEntries');
    await device.damageValues(/:entries:/);
    return route;
  },
  operateApp: () => waitForText('Retry'),
});
