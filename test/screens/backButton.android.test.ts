import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterCodes,
  expectFieldValue,
  expectHomeScreen,
  expectLabel,
  expectNoText,
  expectText,
  finishCheck,
  holdLabel,
  launchApp,
  launchScanner,
  navigateBack,
  pressButton,
  SHEET_ANIMATION_MS,
  typeText,
} from './driver';

test('Back from the Scanner shows the Resume banner', async () => {
  await launchScanner();
  await enterCodes('A1');

  await navigateBack();

  expectLabel('Resume Shipment, 1 of 3 matched');
});

test('Back from Results leads to Home', async () => {
  await launchScanner();
  await finishCheck();

  await navigateBack();

  expectHomeScreen();
});

test.each([
  ['a dialog', 'Finish', 'Finish this check?'],
  ['the keypad', 'Change quantity, now 1', 'Set quantity'],
  ['the action menu', /^X, .*, OK$/, 'Undo this scan'],
])(
  'Back closes only %s, and scanning goes on',
  async (_name, buttonName, overlayText) => {
    const services = await launchScanner({ X: 5, Y: 5 });
    await enterCodes('X');
    await pressButton(buttonName);
    await advanceTime(SHEET_ANIMATION_MS);
    expectText(overlayText);

    await navigateBack();
    await advanceTime(SHEET_ANIMATION_MS);
    await holdLabel(services, 'Y');

    expectNoText(overlayText);
    expectText('2 scanned units');
  },
);

test('Back asks before it discards the text of the editor', async () => {
  await launchApp();
  await pressButton('Serial Number Verification', 'Create on phone');
  await typeText('Serial numbers', 'A1');

  await navigateBack();
  await pressButton('Keep editing');

  expectFieldValue('Serial numbers', 'A1');
});

test('Back does not leave a screen while its task runs', async () => {
  const { storage } = await launchScanner();
  storage.suspendCalls();
  await finishCheck();

  await navigateBack();

  expectText('Saving the result…');
  expect(
    screen.getByText('0 / 3 matched', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
