import { Platform } from 'react-native';

import { FILL_COLORS } from '@app/theme';

import { FakeScanner } from '../../dev/services/FakeScanner';
import {
  enterCodes,
  expectFeedback,
  expectLabel,
  expectNoText,
  expectText,
  finishCheck,
  getButton,
  getScanRows,
  holdLabel,
  importFile,
  launchApp,
  launchScanner,
  pressButton,
  relaunchApp,
  scanLabels,
  selectMenuAction,
  selectTab,
  typeText,
} from '../screens/driver';

beforeAll(() => {
  expect(Platform.OS).toBe(globalThis.EXPECTED_PLATFORM);
});

/** Imports `text` into an empty app, and starts a check on it. */
async function startImportedCheck(mode: 'serial' | 'quantity', text: string) {
  const services = await launchApp();
  await importFile(services, mode, text);
  await pressButton('Save', 'Order 7', 'Start scanning');
  return services;
}

test('1. Import a serial list', async () => {
  const services = await launchApp();

  await importFile(services, 'serial', 'A1\nA2\nA3\n');
  expectLabel('Entries: 3', 'Rejected lines: 0');
  expectText('A1', 'A2', 'A3');

  await pressButton('Save');
  expect(getButton('Order 7')).toHaveTextContent(/3 lines · imported today/);
});

test('2. Preview rejects bad quantities', async () => {
  const services = await launchApp();

  await importFile(services, 'quantity', 'X,2\nY,abc\nZ,0\n');

  expectLabel('Entries: 1', 'Rejected lines: 2');
  expectText('X', '× 2');
  expectText('Y,abc', /^Line 2: .*whole number/);
  expectText('Z,0', /^Line 3: .*quantity/i);
});

test('3. Serial match', async () => {
  const services = await startImportedCheck('serial', 'A1\nA2\nA3\n');

  await scanLabels(services, 'A1');

  expectFeedback(services, { success: 1, problem: 0 });
  expectText('A1', 'OK', '1 / 3 matched');
});

test('4. Duplicate flagged', async () => {
  const services = await launchScanner(['A1', 'A2', 'A3']);
  await scanLabels(services, 'A1');

  await scanLabels(services, 'A1');

  expectText('DUPLICATE', '1 / 3 matched');
  expect(getButton('Already scanned at 09:30, A1, Dismiss')).toHaveStyle({
    backgroundColor: FILL_COLORS.error,
  });
  expectFeedback(services, { success: 1, problem: 1 });
});

test('5. Not on list', async () => {
  const services = await launchScanner(['A1', 'A2', 'A3']);

  await enterCodes('Q9');

  expectText('Q9', 'NOT ON LIST');
  expectFeedback(services, { success: 0, problem: 1 });
});

test('6. Serial results', async () => {
  const services = await launchScanner(['A1', 'A2', 'A3']);
  await scanLabels(services, 'A1', 'Q9');
  expectFeedback(services, { success: 1, problem: 1 });

  await finishCheck();
  expectText('FAIL');

  await selectTab('Missing');
  expectText('A2', 'A3');
  expectNoText('A1', 'Q9');

  await selectTab('Not on list');
  expectText('Q9');
  expectNoText('A1', 'A2', 'A3');
});

test('7. Quantity counting', async () => {
  const services = await startImportedCheck('quantity', 'X,2\nY,1\n');

  await scanLabels(services, 'X', 'X', 'X');
  expectText('OVER', '3 scanned units', '1 distinct code');
  expectFeedback(services, { success: 2, problem: 1 });

  await finishCheck();
  expectText('FAIL');
  await selectTab('Over');
  expectLabel('X: expected 2, counted 3, difference +1');
  await selectTab('Short');
  expectLabel('Y: expected 1, counted 0, difference −1');
});

test('8. Undo', async () => {
  const services = await launchScanner({ X: 2, Y: 1 });
  await scanLabels(services, 'X', 'X', 'X');

  await pressButton('Undo last scan');
  await finishCheck();

  await selectTab('Exact');
  expectLabel('X: expected 2, counted 2, difference 0', 'Over: 0');
  expectFeedback(services, { success: 2, problem: 1 });
});

test('9. Debounce', async () => {
  const services = await launchScanner(['A1', 'A2', 'A3']);

  await holdLabel(services, 'A1', 1000);

  expect(getScanRows()).toEqual(['A1, OK']);
  expectFeedback(services, { success: 1, problem: 0 });
});

test('10. Resume', async () => {
  const services = await launchScanner(['A1', 'A2', 'A3']);
  await scanLabels(services, 'A1', 'A2');

  const relaunchedServices = await relaunchApp(services);
  await pressButton('Resume Shipment, 2 of 3 matched');

  expect(getScanRows()).toEqual(['A2, OK', 'A1, OK']);
  expectText('2 / 3 matched');
  expectFeedback(relaunchedServices, { success: 0, problem: 0 });
});

test('11. Create on phone', async () => {
  const { files } = await launchApp();
  await pressButton('Serial Number Verification');
  expectText('No lists yet');

  await pressButton('Create on phone');
  await typeText('List name', 'Shelf 4');
  await typeText('Serial numbers', 'B1\nB2');
  await pressButton('Save');
  expect(getButton('Shelf 4')).toHaveTextContent(/2 lines/);

  await pressButton('Shelf 4', 'More actions');
  await selectMenuAction('Export as text file');
  expect(files.sharedFiles).toMatchObject([
    { fileName: 'Shelf 4.txt', mimeType: 'text/plain' },
  ]);
  expect(files.sharedFiles[0].text.trim().split(/\r?\n/)).toEqual(['B1', 'B2']);
});

test('12. Camera permission denied', async () => {
  const camera = new FakeScanner('denied');
  const services = await launchScanner(['A1', 'A2', 'A3'], { camera });

  expectText('Camera access is off', /^Allow the camera to scan barcodes/);
  expect(getButton('Open Settings')).toBeEnabled();

  await enterCodes('A1');
  expectText('OK', '1 / 3 matched');
  expectFeedback(services, { success: 1, problem: 0 });
});
