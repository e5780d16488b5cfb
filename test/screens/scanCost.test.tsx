import { Profiler } from 'react';
import { render } from '@testing-library/react-native';

import { App } from '@app/App';
import * as listRowModule from '@app/components/ListRow';
import * as statusBadgeModule from '@app/components/StatusBadge';

import { buildCodes } from '../builders';
import { createTestServices } from '../createTestServices';
import {
  advanceTime,
  createSeededStorage,
  expectFeedback,
  expectText,
  pressButton,
  runEvent,
  scanLabels,
  selectTab,
  showLabel,
  waitForIdle,
} from './driver';

// The spies count renders: each scan row renders one StatusBadge, and each remaining row one ListRow.
const renderStatusBadge = jest.spyOn(statusBadgeModule, 'StatusBadge');
const renderListRow = jest.spyOn(listRowModule, 'ListRow');

/** Opens the Scanner on 500 serial numbers, of which SN-0 to SN-9 are scanned. */
async function launchProfiledScanner() {
  const storage = await createSeededStorage(async app => {
    await app.startCheck(buildCodes(500));
    await app.scanCodes(buildCodes(10));
  });
  const services = createTestServices({ storage });
  const renderCamera = jest.spyOn(services.camera, 'CameraView');
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={services} />
    </Profiler>,
  );
  await waitForIdle();
  await pressButton(/^Resume Shipment/);
  return { services, renderCamera, onCommit };
}

test('a scan makes one storage call, which is a write', async () => {
  const { services } = await launchProfiledScanner();
  const previousCallCount = services.storage.calls.length;

  await scanLabels(services, 'SN-10');

  expect(services.storage.calls.slice(previousCallCount)).toMatchObject([
    { type: 'set' },
  ]);
});

test.each([
  ['a listed', 'SN-10'],
  ['a duplicate', 'SN-0'],
  ['an unlisted', 'Q9'],
])(
  '%s scan renders its own row, and neither the camera nor other rows',
  async (_name, code) => {
    const { services, renderCamera } = await launchProfiledScanner();
    expect(renderCamera).toHaveBeenCalled();
    jest.clearAllMocks();

    await scanLabels(services, code);

    expect(renderCamera).not.toHaveBeenCalled();
    expect(renderStatusBadge).toHaveBeenCalledTimes(1);
  },
);

test('a scan renders no unchanged row of the Remaining tab', async () => {
  const { services } = await launchProfiledScanner();
  await selectTab(/^Remaining/);
  expect(renderListRow).toHaveBeenCalled();
  renderListRow.mockClear();

  await scanLabels(services, 'SN-400');

  expectText('Remaining 489');
  expect(renderListRow).not.toHaveBeenCalled();
});

test('frames of a label that is already counted render nothing', async () => {
  const { services, onCommit } = await launchProfiledScanner();
  await showLabel(services, 'SN-10');
  await advanceTime(2000);
  expect(onCommit).toHaveBeenCalled();
  onCommit.mockClear();

  await advanceTime(2000);

  expect(onCommit).not.toHaveBeenCalled();
});

test('frames without a barcode render nothing', async () => {
  const { services, onCommit } = await launchProfiledScanner();
  await runEvent(() => services.camera.showLabels([]));
  onCommit.mockClear();

  await advanceTime(1000);

  expect(onCommit).not.toHaveBeenCalled();
});

test('feedback and the screen do not wait for storage', async () => {
  const { services } = await launchProfiledScanner();
  services.storage.suspendCalls();

  await scanLabels(services, 'SN-10', 'Q9');

  expectFeedback(services, { success: 1, problem: 1 });
  expectText('11 / 500 matched', 'NOT ON LIST');
});
