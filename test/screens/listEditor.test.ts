import { screen } from '@testing-library/react-native';

import { buildCodes } from '../builders';
import {
  advanceTime,
  enterCodes,
  expectFeedback,
  expectLabel,
  expectText,
  holdLabel,
  launchApp,
  launchSeededApp,
  navigateBack,
  pressButton,
  runEvent,
  scanLabels,
  selectMenuAction,
  selectScanMode,
  typeText,
} from './driver';

const LIVE_COUNT_DELAY_MS = 300;

async function openNewList(modeName = 'Serial Number Verification') {
  const services = await launchApp();
  await pressButton(modeName, 'Create on phone');
  return services;
}

async function openSavedList(codes: string[]) {
  const services = await launchSeededApp(app => app.saveList(codes));
  await pressButton('Serial Number Verification', 'Shipment', 'Edit list');
  return services;
}

function getEditorText(label = 'Serial numbers') {
  return screen.getByLabelText(label).props.value;
}

describe('typing', () => {
  test('the live count follows the text', async () => {
    await openNewList('Quantity Check');

    await typeText('Code, quantity', 'X,2\nY,3\nZ,abc');
    await advanceTime(LIVE_COUNT_DELAY_MS);

    expectText(/2 entries, 5 units · 1 line to fix/);
  });

  test('a list without a name is not saved', async () => {
    await openNewList();
    await typeText('Serial numbers', 'A1');

    await pressButton('Save');

    expectText('Give the list a name.');
    expect(getEditorText()).toBe('A1');
  });

  test('errors lead to the preview, and back to the unchanged text', async () => {
    await openNewList();
    await typeText('List name', 'Shelf');
    await typeText('Serial numbers', 'A1\nA1');

    await pressButton('Save');
    expectText(/^Line 2: duplicate in list/i);

    await pressButton('Back to editing');
    expect(getEditorText()).toBe('A1\nA1');
  });

  test('saving an edit updates the list without a discard question', async () => {
    await openSavedList(['A1']);

    await typeText('Serial numbers', 'A1\nA2');
    await pressButton('Save');

    expectLabel('Serial numbers expected: 2');
  });

  test('a failed save keeps the text', async () => {
    const { storage } = await openSavedList(['A1']);
    await typeText('Serial numbers', 'A1\nA2');
    storage.isFull = true;

    await pressButton('Save');
    expectText('Could not save');

    await pressButton('OK');
    expect(getEditorText()).toBe('A1\nA2');
  });

  test('Export shares the unsaved text', async () => {
    const { files } = await openNewList();
    await typeText('Serial numbers', 'A1\nA2');

    await pressButton('Export as text file');

    expect(files.sharedFiles).toMatchObject([
      { fileName: 'List.txt', text: expect.stringMatching(/A1\r?\nA2/) },
    ]);
  });

  test('Export refuses an empty text', async () => {
    await openNewList();

    await pressButton('Export as text file');

    expectText('Nothing to export');
  });
});

describe('Add by scanning', () => {
  test('a label that was visible beside the scan frame is added next', async () => {
    const { camera } = await openNewList();
    await pressButton('Add by scanning');
    const center = { x: 0.5, y: 1.6 };

    await runEvent(() => camera.showLabels(['A1', { code: 'A2', center }]));
    await advanceTime(600);
    await runEvent(() => camera.showLabels(['A2', { code: 'A1', center }]));
    await advanceTime(600);

    expectText('2 codes scanned');
  });

  test('a keyboard scanner adds one code after another', async () => {
    await openNewList();
    await pressButton('Add by scanning');
    await selectScanMode('Keyboard scanner');
    const field = screen.getByLabelText('Keyboard scanner input');

    await runEvent(() => {
      field.props.onSubmitEditing({ nativeEvent: { text: 'A1' } });
      field.props.onSubmitEditing({ nativeEvent: { text: 'A1A2' } });
    });
    await pressButton('Done');

    expect(getEditorText().trim()).toBe('A1\nA2');
  });

  test('Tap to scan adds one unit for each tap', async () => {
    const { camera } = await openNewList('Quantity Check');
    await pressButton('Add by scanning');
    await selectScanMode('Tap to scan');
    await runEvent(() => camera.showLabels(['X']));
    await advanceTime(600);

    await pressButton('Scan');
    await advanceTime(100);

    expectText('× 1');
  });

  test('a repeated serial number is reported and not added', async () => {
    const services = await openNewList();
    await pressButton('Add by scanning');

    await scanLabels(services, 'A1', 'A2', 'A1');
    expectText('Already on the list', '2 codes scanned');
    expectFeedback(services, { success: 2, problem: 1 });

    await pressButton('Done');
    expect(getEditorText().trim()).toBe('A1\nA2');
  });

  test('a repeated code raises the quantity of its line', async () => {
    const services = await openNewList('Quantity Check');
    await typeText('Code, quantity', '# Shelf\nX,2');
    await pressButton('Add by scanning');

    await scanLabels(services, 'X', 'Y', 'Y');
    await pressButton('Done');

    expect(getEditorText('Code, quantity').trim()).toBe('# Shelf\nX,3\nY,2');
  });

  test('a label held in view adds one unit', async () => {
    const services = await openNewList('Quantity Check');
    await pressButton('Add by scanning');

    await holdLabel(services, 'X', 4000);

    expectText('× 1');
  });

  test('the back gesture returns to the text with the scanned codes', async () => {
    await openNewList();
    await pressButton('Add by scanning');
    await enterCodes('A1');

    await navigateBack();

    expect(getEditorText().trim()).toBe('A1');
  });
});

describe('unsaved changes', () => {
  test('Cancel leaves an unchanged list without asking', async () => {
    await openSavedList(['A1']);

    await pressButton('Cancel');

    expectText('Start scanning');
  });

  test('Keep editing keeps the text after Cancel', async () => {
    await openNewList();
    await typeText('Serial numbers', 'A1');

    await pressButton('Cancel', 'Keep editing');

    expect(getEditorText()).toBe('A1');
  });

  test('the back gesture asks, and Discard leaves the list unchanged', async () => {
    await openSavedList(['A1']);
    await typeText('Serial numbers', 'A1\nA2');

    await navigateBack();
    expectText('Discard your changes?');

    await pressButton('Discard');
    expectLabel('Serial numbers expected: 1');
  });
});

describe('a long list', () => {
  test('is shown in pages that a menu selects', async () => {
    await openSavedList(buildCodes(500));
    expect(getEditorText().split('\n')).toHaveLength(200);

    await pressButton('Lines 1–200');
    await selectMenuAction('Lines 201–400');

    expect(getEditorText()).toMatch(/^SN-200\n/);
  });

  test('keeps its other pages when one is edited', async () => {
    await openSavedList(buildCodes(500));

    await pressButton('Next lines');
    await typeText('Serial numbers', 'B1');
    await pressButton('Save');

    expectLabel('Serial numbers expected: 301');
  });
});
