import {
  createScreenStory,
  type StoryRoute,
} from './support/createScreenStory';
import { fillField, pressButton, waitForText } from './support/interactions';
import { addShiftHistory } from './support/sampleLists';
import type { StoryDevice } from './support/StoryDevice';

export default { title: 'Screens/History' };

const SEARCH_FIELD = 'List, reference or code';

async function openHistory(device: StoryDevice): Promise<StoryRoute> {
  await addShiftHistory(device);
  return { name: 'History' };
}

async function startEndlessSearch({ storage }: StoryDevice): Promise<void> {
  await waitForText('Today');
  storage.suspendCalls();
  await fillField(SEARCH_FIELD, 'RT9K');
}

export const Empty = createScreenStory({
  setUpDevice: async () => ({ name: 'History' }),
  operateApp: () => waitForText('No checks yet'),
});

export const Checks = createScreenStory({
  setUpDevice: openHistory,
  operateApp: () => waitForText('Today'),
});

export const Searching = createScreenStory({
  setUpDevice: openHistory,
  operateApp: startEndlessSearch,
});

export const SearchCancelled = createScreenStory({
  setUpDevice: openHistory,
  operateApp: async device => {
    await startEndlessSearch(device);
    await pressButton('Cancel');
  },
});

export const CodeFound = createScreenStory({
  setUpDevice: openHistory,
  operateApp: async () => {
    await fillField(SEARCH_FIELD, '2044');
    await waitForText(/among scanned codes/);
  },
});

export const NoSearchMatch = createScreenStory({
  setUpDevice: openHistory,
  operateApp: async () => {
    await fillField(SEARCH_FIELD, 'pallet 9');
    await waitForText('No checks match');
  },
});
