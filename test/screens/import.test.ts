import { screen } from '@testing-library/react-native';

import { MAX_ENTRY_COUNT, MAX_FILE_SIZE_BYTES } from '@app/data/limits';

import { buildCodes } from '../builders';
import {
  doublePressButton,
  enterCodes,
  expectLabel,
  expectNoText,
  expectText,
  finishCheck,
  getButton,
  importFile,
  launchApp,
  pressButton,
  queryButton,
  selectMenuAction,
  type TestServices,
  toggleSwitch,
  typeText,
} from './driver';

const TABLE = 'SKU,Barcode,Qty,Description\nS-1,B-1,4,Oil seal\n';

let services: TestServices;

beforeEach(async () => {
  services = await launchApp();
});

describe('choosing a file', () => {
  test('a cancelled picker changes nothing', async () => {
    await pressButton('Quantity Check', 'Import text file');

    expectText('No lists yet');
    expect(queryButton('OK')).toBeNull();
  });

  test('a file above 2 MB is refused in a dialog', async () => {
    await importFile(
      services,
      'serial',
      new Uint8Array(MAX_FILE_SIZE_BYTES + 1),
    );
    expectText('File too large');

    await pressButton('OK');
    expectText('No lists yet');
  });

  test('a file that cannot be read is reported', async () => {
    const file = services.files.queuePick('cloud.txt', 'A1');
    file.readBytes = () => Promise.reject(new Error('EIO'));

    await pressButton('Quantity Check', 'Import text file');

    expectText('Could not read the file');
  });

  test.each([
    ['an empty file', '', /No valid entries found/],
    [
      'a binary file',
      new Uint8Array([80, 75, 3, 4, 0, 0]),
      /No valid entries found.*CSV/,
    ],
    [
      'a file with too many entries',
      buildCodes(MAX_ENTRY_COUNT + 1).join('\n'),
      /20,000/,
    ],
  ])(
    '%s is explained and offers no Save',
    async (_name, content, expectedText) => {
      await importFile(services, 'serial', content);

      expectText('This list cannot be used', expectedText);
      expect(queryButton('Save')).toBeNull();
    },
  );
});

describe('saving', () => {
  test('Cancel discards the import', async () => {
    await importFile(services, 'serial', 'A1');

    await pressButton('Cancel');

    expectText('No lists yet');
  });

  test('an empty name is refused', async () => {
    await importFile(services, 'serial', 'A1');

    await typeText('List name', '  ');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Give the list a name.',
    );
  });

  test('a double tap on Save stores one list', async () => {
    await importFile(services, 'serial', 'A1');

    await doublePressButton('Save');

    expectText('1 list');
  });

  test('a failed save keeps the preview for another attempt', async () => {
    await importFile(services, 'serial', 'A1');
    services.storage.isFull = true;
    await pressButton('Save');
    expectText('Could not save');

    services.storage.isFull = false;
    await pressButton('OK', 'Save');

    expectText('1 list', 'Order 7');
  });
});

describe('reading options', () => {
  test('the columns in use are named, and the heading is listed as skipped', async () => {
    await importFile(services, 'quantity', TABLE);

    expect(getButton('Code column')).toHaveTextContent(/Barcode/);
    expect(getButton('Quantity column')).toHaveTextContent(/Qty/);
    expectText('B-1', '× 4', 'Oil seal', 'Skipped', /^Line 1: /);
  });

  test('another code column updates the entries in place', async () => {
    await importFile(services, 'quantity', TABLE);

    await pressButton('Code column');
    await selectMenuAction('SKU: S-1');

    expectText('S-1');
    expectNoText('B-1');
  });

  test('an ambiguous quantity column must be chosen before saving', async () => {
    await importFile(services, 'quantity', 'Code,Ordered,Shipped\nX,9,7\n');
    await pressButton('Save');
    expectText('This list cannot be saved');

    await pressButton('OK', 'Quantity column');
    await selectMenuAction('Shipped: 7');
    await pressButton('Save', 'Order 7');

    expectLabel('Units expected: 7');
  });

  test('the heading switch skips an unknown heading', async () => {
    await importFile(services, 'serial', 'Kennung\nA1\nA2\n');
    expectLabel('Entries: 3');

    await toggleSwitch('First line is a heading');

    expectLabel('Entries: 2');
  });

  test('another encoding repairs rejected codes', async () => {
    await importFile(services, 'serial', Buffer.from('A1\nMÜ-2\n', 'latin1'));
    expectLabel('Rejected lines: 1');

    await pressButton('Encoding');
    await selectMenuAction('Western');

    expectLabel('Rejected lines: 0');
    expectText('MÜ-2');
  });

  test('a repeated code is summed with a warning', async () => {
    await importFile(services, 'quantity', 'X,2\nX,3\n');

    expectText('Worth a look', '× 5');
  });
});

describe('rejected lines', () => {
  test('Save asks first, and Go back saves nothing', async () => {
    await importFile(services, 'quantity', 'X,2\nY,abc\n');
    await pressButton('Save');
    expectText('Save without 1 rejected line?');

    await pressButton('Go back', 'Cancel');

    expectText('No lists yet');
  });

  test('their count shows on Session Start, in the verdict and in the report', async () => {
    await importFile(services, 'quantity', 'X,1\nY,abc\nZ,0\n');
    await pressButton('Save', 'Save anyway', 'Order 7');
    expectText('2 rejected lines are not in this check');

    await pressButton('Start scanning');
    await enterCodes('X');
    await finishCheck();
    expectText('PASS', '2 rejected lines were not checked');

    await pressButton('Share report');
    await selectMenuAction('Summary (text)');
    expect(services.files.sharedFiles[0].text).toMatch(
      /rejected.*2|2 rejected/i,
    );
  });

  test('20,000 of them are collapsed, and virtualized when expanded', async () => {
    const rejectedLines = buildCodes(20_000).map(code => `${code},abc`);
    await importFile(
      services,
      'quantity',
      ['X,1', ...rejectedLines].join('\n'),
    );
    expect(screen.getAllByText(/,abc$/)).toHaveLength(3);

    await pressButton('Show all 20,000');

    expectText('SN-3,abc');
    expect(screen.getAllByText(/,abc$/).length).toBeLessThan(100);
  });
});
