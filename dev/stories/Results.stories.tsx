import type { StoryObj } from '@storybook/react-vite';

import { saveSessionNote } from '@app/features/results/thunks';
import { ignoreCode } from '@app/features/scanner/scanThunks';
import { finishSession } from '@app/features/scanner/sessionThunks';

import { createScreenStory } from './support/createScreenStory';
import {
  fillField,
  pressButton,
  pressTab,
  waitForText,
} from './support/interactions';
import {
  ASSET_REGISTER,
  EXTREMES,
  INBOUND,
  INBOUND_SCANS,
  LAPTOP_CODES,
  LAPTOPS,
  LONG_CODE,
  ROUTER_CODES,
  ROUTERS,
} from './support/sampleLists';
import type { StoryDevice } from './support/StoryDevice';

export default { title: 'Screens/Results' };

function createResultsStory(
  createSession: (device: StoryDevice) => Promise<string>,
  operateResults?: () => Promise<void>,
): StoryObj {
  return createScreenStory({
    setUpDevice: async device => ({
      name: 'Results',
      params: { sessionId: await createSession(device) },
    }),
    operateApp: async () => {
      await waitForText(/^(Back to home|Retry)$/);
      await operateResults?.();
    },
  });
}

function completeInboundCheck(device: StoryDevice): Promise<string> {
  return device.completeCheck(INBOUND, INBOUND_SCANS);
}

export const QuantityFail = createResultsStory(completeInboundCheck);

export const SerialPass = createResultsStory(device =>
  device.completeCheck(ROUTERS, ROUTER_CODES),
);

export const SerialFail = createResultsStory(
  device =>
    device.completeCheck(LAPTOPS, [
      ...LAPTOP_CODES.slice(1),
      '5CG9977ZZA',
      '5CG41Q2050',
    ]),
  () => pressTab('Duplicates'),
);

export const IgnoredCodeAndDetails = createResultsStory(
  async device => {
    await device.startCheck(
      LAPTOPS,
      [...LAPTOP_CODES, '194850902345'],
      'Truck 12',
    );
    device.dispatch(ignoreCode('194850902345'));
    const sessionId = await device.dispatch(finishSession());
    await device.dispatch(
      saveSessionNote(sessionId, 'Two cartons dented. Seal 004471 intact.'),
    );
    return sessionId;
  },
  () => pressTab('Missing'),
);

export const LongContent = createResultsStory(device =>
  device.completeCheck(EXTREMES, [[LONG_CODE, 12]]),
);

export const ManyLines = createResultsStory(
  device => device.completeCheck(ASSET_REGISTER, []),
  () => waitForText('AST-2041'),
);

export const Search = createResultsStory(completeInboundCheck, () =>
  fillField('Search codes', '00'),
);

export const NoSearchMatch = createResultsStory(completeInboundCheck, () =>
  fillField('Search codes', 'pallet 9'),
);

export const ShareMenu = createResultsStory(completeInboundCheck, () =>
  pressButton('Share report'),
);

export const MoreMenu = createResultsStory(completeInboundCheck, () =>
  pressButton('More actions'),
);

export const RecountConfirmation = createResultsStory(
  completeInboundCheck,
  () => pressButton(/Recount the/),
);

export const DamagedLines = createResultsStory(
  async device => {
    const sessionId = await completeInboundCheck(device);
    await device.damageValues(/:results:/);
    return sessionId;
  },
  () => waitForText('Retry'),
);

export const Note = createScreenStory({
  hasKeyboard: true,
  setUpDevice: async device => ({
    name: 'SessionNote',
    params: { sessionId: await completeInboundCheck(device) },
  }),
  operateApp: () =>
    fillField('Note', 'Two cartons dented. Seal 004471 intact.'),
});
