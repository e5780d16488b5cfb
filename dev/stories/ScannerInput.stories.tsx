import { createScannerStory } from './support/createScannerStory';
import {
  fillField,
  pressButton,
  submitTypedCode,
  waitForText,
} from './support/interactions';

export default { title: 'Screens/Scanner Input' };

export const CameraStarting = createScannerStory({
  setUpDevice: ({ camera }) => camera.setState('starting'),
});

export const CameraDenied = createScannerStory({
  scans: [],
  setUpDevice: ({ camera }) => camera.setState('denied'),
});

export const CameraDeniedWithProblem = createScannerStory({
  setUpDevice: ({ camera }) => camera.setState('denied'),
  operateApp: () => submitTypedCode('5CG9977ZZA'),
});

export const CameraAbsent = createScannerStory({
  setUpDevice: ({ camera }) => camera.setState('absent'),
});

export const CameraFailed = createScannerStory({
  setUpDevice: ({ camera }) => camera.setState('failed'),
});

export const ModeMenu = createScannerStory({
  operateApp: () => pressButton(/^Scan mode/),
});

export const TapToScan = createScannerStory({
  setUpDevice: device => device.updateSettings({ inputMode: 'tap' }),
  operateApp: async ({ camera }) => {
    camera.showLabels(['5CG41Q2067']);
    await pressButton('Turn the torch on');
  },
});

export const KeyboardScanner = createScannerStory({
  setUpDevice: device => device.updateSettings({ inputMode: 'keyboard' }),
});

export const KeyboardScannerWithoutEnter = createScannerStory({
  setUpDevice: device => device.updateSettings({ inputMode: 'keyboard' }),
  operateApp: async () => {
    await fillField('Keyboard scanner input', '5CG41Q2067');
    await waitForText(/no Enter key/);
  },
});

export const Typing = createScannerStory({
  hasKeyboard: true,
  operateApp: async () => {
    await submitTypedCode('5CG9977ZZA');
    await fillField('Type a code', '5CG41');
  },
});
