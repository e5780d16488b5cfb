import type { StoryObj } from '@storybook/react-vite';

import { shareBackup } from '@app/features/settings/backupThunks';

import {
  createScreenStory,
  type StoryRoute,
} from './support/createScreenStory';
import { pressButton, waitForText } from './support/interactions';
import { addShiftHistory } from './support/sampleLists';
import { StoryDevice } from './support/StoryDevice';

export default { title: 'Screens/Settings' };

function createRouteStory(
  route: StoryRoute,
  visibleText: string | RegExp,
): StoryObj {
  return createScreenStory({
    setUpDevice: async () => route,
    operateApp: () => waitForText(visibleText),
  });
}

async function createBackupText(): Promise<string> {
  const otherDevice = await StoryDevice.launch();
  await addShiftHistory(otherDevice);
  await otherDevice.dispatch(shareBackup(() => {}));
  return otherDevice.files.sharedFiles.map(file => file.text).join('');
}

function createRestoreStory(getFileText: () => Promise<string>): StoryObj {
  return createScreenStory({
    setUpDevice: async ({ files }) => {
      files.queuePick('Tallydock backup.jsonl', await getFileText());
      return { name: 'Settings' };
    },
    operateApp: async () => {
      await pressButton(/Restore from a file/);
      await waitForText(/^(Restore|OK)$/);
    },
  });
}

export const Overview = createRouteStory({ name: 'Settings' }, 'Feedback');

export const SameCodePause = createRouteStory(
  { name: 'CooldownSetting' },
  'Recommended',
);

export const BarcodeTypes = createRouteStory(
  { name: 'BarcodeTypesSetting' },
  'Code 128',
);

export const QuantitySeparator = createRouteStory(
  { name: 'SeparatorSetting' },
  'Semicolon',
);

export const About = createRouteStory({ name: 'About' }, 'Version');

export const Licenses = createRouteStory({ name: 'Licenses' }, /MIT/);

export const LicenseText = createRouteStory(
  { name: 'LicenseText', params: { packageIndex: 0 } },
  'License',
);

export const BackupProgress = createScreenStory({
  setUpDevice: async device => {
    await addShiftHistory(device);
    return { name: 'Settings' };
  },
  operateApp: async ({ storage }) => {
    await waitForText('Feedback');
    storage.suspendCalls();
    await pressButton(/Back up to a file/);
    await waitForText('Writing the backup…');
  },
});

export const RestoreConfirmation = createRestoreStory(createBackupText);

export const RestoreRefusal = createRestoreStory(async () =>
  (await createBackupText()).slice(0, 2000),
);
