import { screen } from '@testing-library/react-native';

import { TAP_SCAN_TIMEOUT_MS } from '@app/data/scanning/thresholds';

import { FakeScanner } from '../../dev/services/FakeScanner';
import {
  advanceTime,
  enterCodes,
  expectNoText,
  expectText,
  getButton,
  getScanRows,
  holdLabel,
  launchScanner,
  pressButton,
  queryButton,
  selectMenuAction,
  selectScanMode,
  setAppState,
  setKeyboardHeight,
  showLabel,
  stallThread,
  type TestServices,
} from './driver';

const KEYBOARD_HEIGHT = 300;

function getCameraProps({ camera }: TestServices) {
  return screen.UNSAFE_getByType(camera.CameraView).props;
}

describe('camera states', () => {
  test.each([
    ['starting', 'Starting the camera…'],
    ['absent', 'No camera found'],
    ['failed', 'The camera stopped'],
  ] as const)(
    'a %s camera is explained, and typing still works',
    async (state, expectedText) => {
      await launchScanner(['A1'], { camera: new FakeScanner(state) });

      await enterCodes('A1');

      expectText(expectedText, '1 / 1 matched');
    },
  );

  test('scanning starts once the permission is granted in the system settings', async () => {
    const camera = new FakeScanner('denied');
    const services = await launchScanner(['A1'], { camera });

    await pressButton('Open Settings');
    await holdLabel(services, 'A1');

    expectNoText('Camera access is off');
    expectText('1 / 1 matched');
  });

  test('"Try again" mounts a failed camera again', async () => {
    const camera = new FakeScanner('failed');
    await launchScanner(['A1'], { camera });
    const failedView = screen.UNSAFE_getByType(camera.CameraView);

    await pressButton('Try again');

    expect(screen.UNSAFE_getByType(camera.CameraView) === failedView).toBe(
      false,
    );
  });
});

describe('controls', () => {
  test('the torch button switches the torch on and off', async () => {
    const services = await launchScanner();

    await pressButton('Turn the torch on');
    expect(getCameraProps(services).isTorchOn).toBe(true);

    await pressButton('Turn the torch off');
    expect(getCameraProps(services).isTorchOn).toBe(false);
  });

  test('the zoom button alternates between 1× and 2×', async () => {
    const services = await launchScanner();

    await pressButton('Zoom 1×');
    expect(getCameraProps(services).zoomFactor).toBe(2);

    await pressButton('Zoom 2×');
    expect(getCameraProps(services).zoomFactor).toBe(1);
  });

  test('the screen stays awake only while the Scanner is open', async () => {
    const { keepAwake } = await launchScanner();
    expect(keepAwake.setKeepAwake).toHaveBeenLastCalledWith(true);

    await pressButton('Back');
    expect(keepAwake.setKeepAwake).toHaveBeenLastCalledWith(false);
  });
});

describe('continuous scanning', () => {
  test('a label held beyond the cooldown counts once, with a hint', async () => {
    const services = await launchScanner({ X: 5 });

    await showLabel(services, 'X');
    await advanceTime(4000);

    expectText('1 scanned unit', 'Counted. Move on to the next label.');
  });

  test('a label held across a stall of the JavaScript thread counts once', async () => {
    const services = await launchScanner({ X: 5 });
    await showLabel(services, 'X');

    stallThread(2000);
    await advanceTime(2000);

    expectText('1 scanned unit');
  });

  test('a brief misread is discarded', async () => {
    const services = await launchScanner();

    await holdLabel(services, 'A!', 100);

    expectText('Nothing scanned yet');
  });
});

describe.each([
  [
    'under a dialog',
    () => pressButton('Finish'),
    () => pressButton('Keep scanning'),
  ],
  [
    'under an action menu',
    () => pressButton(/^Scan mode/),
    () => selectMenuAction('Cancel'),
  ],
  [
    'in the background',
    () => setAppState('background'),
    () => setAppState('active'),
  ],
  [
    'behind the on-screen keyboard',
    () => setKeyboardHeight(KEYBOARD_HEIGHT),
    () => setKeyboardHeight(0),
  ],
])('%s', (_name, pauseCamera, resumeCamera) => {
  test('the camera records nothing until it resumes', async () => {
    const services = await launchScanner({ X: 5, Y: 5 });

    await pauseCamera();
    await holdLabel(services, 'X');
    await resumeCamera();
    await holdLabel(services, 'Y');

    expect(getScanRows()).toEqual(['Y, OK']);
  });

  test('a label that stays in view is not counted again', async () => {
    const services = await launchScanner({ X: 5 });
    await showLabel(services, 'X');

    await pauseCamera();
    await advanceTime(2000);
    await resumeCamera();

    expectText('1 scanned unit');
  });
});

describe('Tap to scan', () => {
  test('records nothing without a tap, and one scan for each tap', async () => {
    const services = await launchScanner({ X: 5 });
    await selectScanMode('Tap to scan');

    await showLabel(services, 'X');
    expectText('0 scanned units');

    await pressButton('Scan', 'Scan');
    await advanceTime(2000);
    expectText('2 scanned units');
  });

  test('a tap without a barcode expires with a message', async () => {
    const services = await launchScanner({ X: 5 });
    await selectScanMode('Tap to scan');

    await pressButton('Scan');
    expectText('Looking…');
    await advanceTime(TAP_SCAN_TIMEOUT_MS);
    await holdLabel(services, 'X');

    expectText('No barcode found', '0 scanned units');
  });
});

describe('the on-screen keyboard', () => {
  test('replaces the buttons, and leaves the scans and the banner visible', async () => {
    await launchScanner();
    await setKeyboardHeight(KEYBOARD_HEIGHT);

    await enterCodes('Q9');

    expectText('NOT ON LIST', 'Not on the list');
    expect(queryButton('Finish')).toBeNull();
    expect(getButton('Hide the keyboard')).toBeEnabled();
  });

  test('the shortcut bar of a hardware keyboard hides nothing', async () => {
    await launchScanner();

    await setKeyboardHeight(55);

    expect(getButton('Finish')).toBeEnabled();
  });
});
