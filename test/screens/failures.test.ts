import { FORMAT_VERSION, FORMAT_VERSION_KEY, parseKey } from '@app/db/keys';

import { FakeScanner } from '../../dev/services/FakeScanner';
import { InMemoryStorage } from '../InMemoryStorage';
import type { TestApp } from '../TestApp';
import {
  createSeededStorage,
  enterCodes,
  expectHomeScreen,
  expectLabel,
  expectNoText,
  expectText,
  finishCheck,
  launchApp,
  launchScanner,
  pressButton,
  queryButton,
  relaunchApp,
  setAppState,
  type TestServices,
} from './driver';

const UNSAVED_LABEL = 'Scans are not saved. Retry';

async function seedSessionInProgress(app: TestApp) {
  await app.startCheck();
  await app.scanCodes(['A1']);
}

/** Launches on the seeded data, with each value whose key has `keyType` truncated. */
async function launchDamagedApp(
  seedData: (app: TestApp) => Promise<unknown>,
  keyType: ReturnType<typeof parseKey>['type'],
) {
  const snapshot = (await createSeededStorage(seedData)).getSnapshot();
  for (const key of Object.keys(snapshot)) {
    if (parseKey(key).type === keyType) {
      snapshot[key] = snapshot[key].slice(0, -5);
    }
  }
  return launchApp({ storage: new InMemoryStorage(snapshot) });
}

describe('launch', () => {
  test('shows progress while the data loads', async () => {
    const storage = new InMemoryStorage();
    storage.suspendCalls();

    await launchApp({ storage });

    expectLabel('Opening your data…');
  });

  test('a failed read writes nothing, and Retry opens the data', async () => {
    const storage = await createSeededStorage(seedSessionInProgress);
    storage.selectFault = () => 'fail';
    await launchApp({ storage });
    expectText('Could not open your data');
    expect(storage.getWriteCalls()).toEqual([]);

    storage.selectFault = () => null;
    await pressButton('Retry');

    expectLabel('Resume Shipment, 1 of 3 matched');
  });

  test('data of a newer format asks for an update and stays unchanged', async () => {
    const storage = new InMemoryStorage({
      [FORMAT_VERSION_KEY]: String(FORMAT_VERSION + 1),
    });

    await launchApp({ storage });
    await setAppState('background');

    expectText('Update Tallydock');
    expect(storage.getWriteCalls()).toEqual([]);
  });
});

describe('full storage', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await launchScanner(['A1', 'A2']);
    services.storage.isFull = true;
    await enterCodes('A1');
  });

  test('the scan counts, and is shown as unsaved while retries fail', async () => {
    expectText('1 / 2 matched', 'Could not save');

    await pressButton(UNSAVED_LABEL);

    expectLabel(UNSAVED_LABEL);
  });

  test.each([
    ['Retry', () => pressButton(UNSAVED_LABEL)],
    ['the next scan', () => enterCodes('Q9')],
    ['leaving the app', () => setAppState('background')],
  ])('%s saves the scan once there is space', async (_name, triggerWrite) => {
    services.storage.isFull = false;

    await triggerWrite();
    expect(queryButton(UNSAVED_LABEL)).toBeNull();

    await relaunchApp(services);
    expectLabel('Resume Shipment, 1 of 2 matched');
  });

  test('Home also reports the unsaved scan', async () => {
    await pressButton('Back');

    expectText(/^Your latest changes are not saved/);
  });

  test('Finish reports the failure, and the check goes on', async () => {
    await finishCheck();
    expectText(/out of storage space/);

    await pressButton('OK');
    await enterCodes('A2');
    services.storage.isFull = false;
    await finishCheck();

    expectText('PASS');
  });
});

describe('damaged data', () => {
  test('a damaged scan log offers deletion instead of Finish', async () => {
    await launchDamagedApp(seedSessionInProgress, 'log_chunk');

    await pressButton('Resume Shipment, Could not be opened');
    expectText('This check is damaged');
    expect(queryButton('Finish')).toBeNull();

    await pressButton('Delete this check', 'Delete check');
    expectHomeScreen();
    expect(queryButton(/^Resume/)).toBeNull();
  });

  test('a scan log that failed to load opens with Retry', async () => {
    const storage = await createSeededStorage(seedSessionInProgress);
    storage.selectFault = ({ keys }) =>
      keys.some(key => parseKey(key).type === 'log_chunk') ? 'fail' : null;
    await launchApp({ storage });
    await pressButton(/^Resume Shipment/);
    expectText('Could not open this check');

    storage.selectFault = () => null;
    await pressButton('Retry');

    expectText('1 / 3 matched');
  });

  test('damaged entries cannot start a check', async () => {
    await launchDamagedApp(app => app.saveList(), 'revision_data');

    await pressButton(
      'Serial Number Verification',
      'Shipment',
      'Start scanning',
    );

    expectText('Saved data is damaged');
  });

  test('damaged result lines are reported on Results', async () => {
    await launchDamagedApp(
      async app => app.completeSession((await app.saveList()).id, ['A1']),
      'result_chunk',
    );

    await pressButton('Shipment');

    expectText('Saved data is damaged');
    expectNoText('A2');
  });

  test('a damaged header is reported on Home until it is deleted', async () => {
    await launchDamagedApp(app => app.saveList(), 'checklist_header');

    await pressButton(/^1 saved list or check is damaged/, 'Delete');

    expectHomeScreen();
    expectNoText(/damaged/);
  });
});

test('a rendering error offers Retry, which leads to Home with the check intact', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const camera = Object.assign(new FakeScanner(), {
    CameraView() {
      throw new Error('Injected rendering failure.');
    },
  });
  await launchScanner(['A1'], { camera });
  logError.mockRestore();
  expectText('This screen stopped working');

  await pressButton('Retry');

  expectLabel('Resume Shipment, 0 of 1 matched');
});
