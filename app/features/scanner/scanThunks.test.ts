import { updateSettings } from '@app/features/settings/slice';

import { buildCodes, buildFrame } from '../../../test/builders';
import { TestApp } from '../../../test/TestApp';
import {
  loadMoreScanRows,
  processCameraFrame,
  requestTapScan,
  setCameraPaused,
  setScanListFilter,
  submitCode,
} from './scanThunks';

let app;
beforeEach(async () => {
  jest.useFakeTimers();
  app = await TestApp.launch();
  await app.startCheck(buildCodes(120));
  await app.waitForWrites();
});
afterEach(() => jest.useRealTimers());

function showCodes(codes, durationMs = 0) {
  for (let elapsedMs = 0; elapsedMs <= durationMs; elapsedMs += 50) {
    app.dispatch(processCameraFrame(buildFrame(performance.now(), codes)));
    jest.advanceTimersByTime(50);
  }
}

function countDispatches(action) {
  const listener = jest.fn();
  app.store.subscribe(listener);
  action();
  return listener.mock.calls.length;
}

test('the camera starts paused', () => {
  showCodes(['SN-1']);

  expect(app.state.scanner.lastScan).toBeNull();
});

describe('with the camera running', () => {
  beforeEach(() => app.dispatch(setCameraPaused(false)));

  test('a label held in view counts once', () => {
    showCodes(['SN-1'], 4000);

    expect(app.state.scanner).toMatchObject({
      isLabelHeld: true,
      scanRows: [{ code: 'SN-1', source: 'camera', symbology: 'code-128' }],
    });
  });

  test('the held hint ends when no more frames arrive', () => {
    showCodes(['SN-1'], 200);
    jest.advanceTimersByTime(500);

    expect(app.state.scanner.isLabelHeld).toBe(false);
  });

  test('a scan makes one dispatch and one write', async () => {
    const writeCount = app.storage.getWriteCalls().length;

    expect(countDispatches(() => showCodes(['SN-1']))).toBe(1);
    await app.waitForWrites();
    expect(app.storage.getWriteCalls()).toHaveLength(writeCount + 1);
  });

  test('a frame that changes nothing dispatches nothing', () => {
    showCodes(['SN-1'], 200);

    expect(countDispatches(() => showCodes(['SN-1'], 2000))).toBe(0);
  });

  test('tap to scan records only after a request', () => {
    app.dispatch(updateSettings({ inputMode: 'tap' }));
    showCodes(['SN-1'], 200);
    app.dispatch(requestTapScan());
    showCodes(['SN-2'], 400);

    expect(app.state.scanner.scanRows).toMatchObject([{ code: 'SN-2' }]);
  });
});

test('a scan writes less than 8,000 bytes in a long log', async () => {
  await app.scanCodes(buildCodes(4_999));
  const setMany = jest.spyOn(app.storage, 'setMany');
  await app.scanCodes(['SN-1']);

  expect(Object.entries(setMany.mock.calls[0][0]).join().length).toBeLessThan(
    8_000,
  );
});

test('a blank value records nothing', () => {
  expect(
    countDispatches(() => app.dispatch(submitCode('  ', 'keyboard'))),
  ).toBe(0);
});

describe('feedback', () => {
  test('does not wait for the storage', () => {
    app.storage.suspendCalls();
    app.dispatch(submitCode('SN-1', 'manual'));

    expect(app.services.sound.playSuccessFeedback).toHaveBeenCalledTimes(1);
    expect(app.services.haptics.playSuccessFeedback).toHaveBeenCalledTimes(1);
  });

  test('follows the settings', () => {
    app.dispatch(updateSettings({ soundOn: false }));
    app.dispatch(submitCode('Q9', 'manual'));

    expect(app.services.sound.playProblemFeedback).not.toHaveBeenCalled();
    expect(app.services.haptics.playProblemFeedback).toHaveBeenCalledTimes(1);
  });

  test('that throws affects neither the scan nor the other output', () => {
    app.services.sound.playSuccessFeedback.mockImplementation(() => {
      throw new Error('No audio device.');
    });
    app.dispatch(submitCode('SN-1', 'manual'));

    expect(app.state.scanner.totals.scannedUnitCount).toBe(1);
    expect(app.services.haptics.playSuccessFeedback).toHaveBeenCalled();
  });
});

test('scans during a slow write are all saved', async () => {
  app.storage.suspendCalls();
  for (const code of buildCodes(60)) {
    app.dispatch(submitCode(code, 'keyboard'));
    await Promise.resolve();
  }
  app.storage.resumeCalls();
  await app.waitForWrites();

  expect((await app.relaunch()).state.scanner.totals.scannedUnitCount).toBe(60);
});

describe('the scan list', () => {
  test('shows the rows of the selected tab and query', async () => {
    app.dispatch(setScanListFilter({ tab: 'remaining' }));
    app.dispatch(setScanListFilter({ query: 'sn-119' }));

    expect(app.state.scanner.remainingRows).toMatchObject([{ code: 'SN-119' }]);
  });

  test('grows by one page', () => {
    app.dispatch(setScanListFilter({ tab: 'remaining' }));
    app.dispatch(loadMoreScanRows());

    expect(app.state.scanner.remainingRows).toHaveLength(100);
  });

  test('does not grow past its end', () => {
    expect(countDispatches(() => app.dispatch(loadMoreScanRows()))).toBe(0);
  });
});
