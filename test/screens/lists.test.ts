import { parseKey } from '@app/db/keys';

import type { TestApp } from '../TestApp';
import {
  doublePressButton,
  expectFieldValue,
  expectLabel,
  expectNoText,
  expectText,
  launchSeededApp,
  longPressButton,
  navigateBack,
  pressButton,
  queryButton,
  relaunchApp,
  runDeleteAction,
  selectMenuAction,
  typeText,
} from './driver';

async function openListPicker(seedData: (app: TestApp) => Promise<unknown>) {
  const services = await launchSeededApp(seedData);
  await pressButton('Serial Number Verification');
  return services;
}

async function seedTwoLists(app: TestApp) {
  await app.saveList(['A1'], { name: 'Laptops' });
  await app.saveList(['B1'], { name: 'Monitors' });
}

describe('List Picker', () => {
  test('shows only the lists of its mode', async () => {
    await openListPicker(async app => {
      await app.saveList(['A1'], { name: 'Laptops' });
      await app.saveList({ X: 1 }, { name: 'Bolts' });
    });

    expectText('Laptops');
    expectNoText('Bolts');
  });

  test('a search keeps the lists whose name matches', async () => {
    await openListPicker(seedTwoLists);

    await typeText('Search lists', 'MONI');

    expectText('Monitors');
    expectNoText('Laptops');
  });

  test('a search without a match says so until it is cleared', async () => {
    await openListPicker(seedTwoLists);

    await typeText('Search lists', 'tablets');
    expectText('No lists match');

    await pressButton('Clear search');
    expectText('2 lists');
  });
});

describe('deleting a list', () => {
  test('the row’s Delete action asks first, and Cancel keeps the list', async () => {
    await openListPicker(app => app.saveList());

    await runDeleteAction('Shipment');
    expectText('Delete this list?', /has no checks/);

    await pressButton('Cancel');
    expectText('Shipment');
  });

  test('the confirmation names the checks that are deleted with it', async () => {
    await openListPicker(async app => {
      const { id } = await app.saveList();
      await app.completeSession(id, ['A1']);
      await app.startSession(id);
    });

    await runDeleteAction('Shipment');
    expectText(/its 2 checks in History\. That includes the check in progress/);

    await pressButton('Delete list');
    await navigateBack();
    expectText('No finished checks yet');
    expect(queryButton(/^Resume/)).toBeNull();
  });

  test('works with a long press', async () => {
    await openListPicker(seedTwoLists);

    await longPressButton('Laptops');
    await selectMenuAction('Delete list');
    await pressButton('Delete list');

    expectText('Monitors');
    expectNoText('Laptops');
  });

  test('works from Session Start, which then closes', async () => {
    await openListPicker(app => app.saveList());

    await pressButton('Shipment', 'More actions');
    await selectMenuAction('Delete list');
    await pressButton('Delete list');

    expectText('No lists yet');
  });
});

describe('Session Start', () => {
  test('shows the mode and the expected totals', async () => {
    await launchSeededApp(app => app.saveList({ X: 1200, Y: 3 }));

    await pressButton('Quantity Check', 'Shipment');

    expectText('Shipment', 'Quantity Check');
    expectLabel('Codes: 2', 'Units expected: 1,203');
  });

  test('leads to the searchable entries', async () => {
    await openListPicker(app => app.saveList(['A1', 'B2']));

    await pressButton('Shipment', 'View entries');
    await typeText('Code or description', 'b');

    expectText('1 entry', 'B2');
  });

  test('remembers "Checked by" but not the reference', async () => {
    const services = await openListPicker(app => app.saveList());
    await pressButton('Shipment');
    await typeText('Reference', 'PO 12');
    await typeText('Checked by', 'JK');
    await pressButton('Start scanning');

    await relaunchApp(services);
    await pressButton('Serial Number Verification', 'Shipment');

    expectFieldValue('Checked by', 'JK');
    expectFieldValue('Reference', '');
  });

  test('a double tap on Start scanning starts one check', async () => {
    const { storage } = await openListPicker(app => app.saveList());
    await pressButton('Shipment');

    await doublePressButton('Start scanning');

    const headerKeys = storage
      .getWriteCalls()
      .flatMap(call => call.keys)
      .filter(key => parseKey(key).type === 'session_header');
    expect(new Set(headerKeys).size).toBe(1);
    expectText('0 / 3 matched');
  });
});

describe('starting while a check is in progress', () => {
  beforeEach(async () => {
    await openListPicker(async app => {
      await app.startCheck(['A1', 'A2', 'A3']);
      await app.scanCodes(['A1']);
      await app.saveList(['B1'], { name: 'Monitors' });
    });
    await pressButton('Monitors', 'Start scanning');
    expectText('Another check is in progress');
  });

  test('Resume opens that check with its scans', async () => {
    await pressButton('Resume that check');

    expectText('Shipment', '1 / 3 matched');
  });

  test('Discard replaces it with the new check', async () => {
    await pressButton('Discard it and start');
    expectText('Monitors', '0 / 1 matched');

    await pressButton('Back', 'History');
    expectNoText('Shipment');
  });

  test('Cancel changes nothing', async () => {
    await pressButton('Cancel');
    await navigateBack();
    await navigateBack();

    expectLabel('Resume Shipment, 1 of 3 matched');
  });
});
