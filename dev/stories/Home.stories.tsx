import { createScreenStory } from './support/createScreenStory';
import { waitForText } from './support/interactions';
import {
  addShiftHistory,
  EXTREMES,
  LAPTOPS,
  LONG_CODE,
} from './support/sampleLists';

export default { title: 'Screens/Home' };

export const FirstLaunch = createScreenStory({
  setUpDevice: async () => {},
  operateApp: () => waitForText('Start a check'),
});

export const InProgress = createScreenStory({
  setUpDevice: addShiftHistory,
  operateApp: () => waitForText('Resume'),
});

export const LongName = createScreenStory({
  setUpDevice: async device => {
    await device.completeCheck(EXTREMES, []);
    await device.startCheck(EXTREMES, [[LONG_CODE, 999_999]]);
  },
  operateApp: () => waitForText('Resume'),
});

export const DamagedData = createScreenStory({
  setUpDevice: async device => {
    await device.saveList(LAPTOPS);
    await device.damageValues(/^checklist:[^:]+$/);
  },
  operateApp: () => waitForText(/damaged/),
});
