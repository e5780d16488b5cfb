import { fireEvent, screen } from '@testing-library/react-native';

import licenses from '../../assets/licenses.json';
import { version } from '../../package.json';
import { TestApp } from '../TestApp';
import {
  enterCodes,
  expectText,
  getFeedbackCounts,
  getScanRows,
  importFile,
  launchApp,
  launchSeededApp,
  navigateBack,
  pressButton,
  pressByRole,
  relaunchApp,
  scanLabels,
  type TestServices,
  toggleSwitch,
  waitForIdle,
} from './driver';

/** Runs `changeSettings` on the Settings screen, then resumes a check of 5 units of X. */
async function openScannerAfter(changeSettings: () => Promise<void>) {
  const services = await launchSeededApp(app => app.startCheck({ X: 5 }));
  await pressButton('Settings');
  await changeSettings();
  await navigateBack();
  await pressButton(/^Resume Shipment/);
  return services;
}

async function selectChoice(settingName: string, role: string, name: string) {
  await pressButton(settingName);
  await pressByRole(role, name);
  await navigateBack();
}

describe('settings', () => {
  test.each([
    ['Sound', 'sound', 'haptics'],
    ['Vibration', 'haptics', 'sound'],
  ])(
    'switching %s off disables only that feedback',
    async (switchName, disabledService, enabledService) => {
      const services = await openScannerAfter(() => toggleSwitch(switchName));

      await enterCodes('X', 'Q9');

      expect(getFeedbackCounts(services[disabledService])).toEqual({
        success: 0,
        problem: 0,
      });
      expect(getFeedbackCounts(services[enabledService])).toEqual({
        success: 1,
        problem: 1,
      });
    },
  );

  test('a longer pause ignores a repeat that the default counts', async () => {
    const services = await openScannerAfter(() =>
      selectChoice('Same-code pause', 'radio', '5 s'),
    );

    await scanLabels(services, 'X', 'X');

    expectText('1 scanned unit');
  });

  test('a barcode type that is off is not scanned', async () => {
    const services = await openScannerAfter(() =>
      selectChoice('Barcode types', 'checkbox', 'QR Code'),
    );

    await scanLabels(services, { code: 'Q9', symbology: 'qr-code' }, 'X');

    expect(getScanRows()).toEqual(['X, OK']);
  });

  test('the last barcode type cannot be switched off', async () => {
    await launchApp();
    await pressButton('Settings', 'Barcode types');

    screen
      .getAllByRole('checkbox')
      .forEach(checkbox => fireEvent.press(checkbox));
    await waitForIdle();

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
    expectText('Keep at least one type on');
  });

  test('the separator overrides the automatic choice', async () => {
    const services = await launchApp();
    await pressButton('Settings');
    await selectChoice('Quantity separator', 'radio', 'Semicolon');
    await navigateBack();

    await importFile(services, 'quantity', 'AB,12;3');

    expectText('AB,12', '× 3');
  });

  test('a change survives a relaunch', async () => {
    const services = await launchApp();
    await pressButton('Settings');
    await toggleSwitch('Sound');

    await relaunchApp(services);
    await pressButton('Settings');

    expect(screen.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
  });

  test('About shows the version and leads to a license text', async () => {
    await launchApp();

    await pressButton('Settings', 'About Tallydock');
    expectText(version);

    await pressButton('Open-source licenses', licenses.packages[0].name);
    expectText(/copyright/i);
  });
});

describe('backup and restore', () => {
  async function seedCheck(app: TestApp) {
    await app.completeSession((await app.saveList(['A1'])).id, ['A1']);
  }

  async function createBackup() {
    const app = await TestApp.launch();
    await seedCheck(app);
    const backup = app.createBackup();
    await waitForIdle();
    return backup;
  }

  async function pickBackup({ files }: TestServices, content: string) {
    files.queuePick('backup.jsonl', content);
    await pressButton('Restore from a file');
  }

  async function openEmptySettings() {
    const services = await launchApp();
    await pressButton('Settings');
    return services;
  }

  test('a backup restores its list and check on an empty phone', async () => {
    const { files } = await launchSeededApp(seedCheck);
    await pressButton('Settings', 'Back up to a file');
    screen.unmount();

    await pickBackup(await openEmptySettings(), files.sharedFiles[0].text);
    expectText(/adds 1 list and 1 check\./);
    await pressButton('Restore');
    expectText('Backup restored');

    await pressButton('OK');
    await navigateBack();
    await pressButton('Shipment');
    expectText('PASS', 'A1');
  });

  test('a backup shows progress while it is written', async () => {
    const { storage } = await launchSeededApp(seedCheck);
    storage.suspendCalls();

    await pressButton('Settings', 'Back up to a file');

    expectText('Writing the backup…');
  });

  test('a second restore adds nothing', async () => {
    const backup = await createBackup();
    const services = await openEmptySettings();
    await pickBackup(services, backup);
    await pressButton('Restore', 'OK');

    await pickBackup(services, backup);

    expectText('Nothing to restore');
  });

  test('Cancel stores nothing and releases the file', async () => {
    const backup = await createBackup();
    const services = await openEmptySettings();
    const initialSnapshot = services.storage.getSnapshot();
    await pickBackup(services, backup);

    await pressButton('Cancel');

    expect(services.storage.getSnapshot()).toEqual(initialSnapshot);
    expect(services.files.releasedFileNames).toEqual(['backup.jsonl']);
  });

  test.each([
    ['This file is not a Tallydock backup', () => 'A1\nA2\n'],
    ['This backup is incomplete or damaged', backup => backup.slice(0, -40)],
  ])(
    'a bad file is refused with "%s"',
    async (expectedTitle, createContent) => {
      const content = createContent(await createBackup());
      const services = await openEmptySettings();
      const initialSnapshot = services.storage.getSnapshot();

      await pickBackup(services, content);

      expectText(expectedTitle);
      expect(services.storage.getSnapshot()).toEqual(initialSnapshot);
    },
  );
});
