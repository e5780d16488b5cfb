import { screen } from '@testing-library/react-native';

import type { TestApp } from '../TestApp';
import {
  advanceTime,
  expectNoText,
  expectText,
  getButton,
  launchApp,
  launchSeededApp,
  longPressButton,
  navigateBack,
  pressButton,
  runDeleteAction,
  runEvent,
  selectMenuAction,
  typeText,
} from './driver';

const SEARCH_LABEL = 'List, reference or code';
const SEARCH_DELAY_MS = 400;

/** A passed check of Laptops from yesterday, and a failed one of Bolts from today. */
async function seedTwoChecks(app: TestApp) {
  jest.setSystemTime(new Date(2027, 0, 10, 14, 5));
  const laptops = await app.saveList(['SN-77'], { name: 'Laptops' });
  await app.completeSession(laptops.id, ['SN-77']);
  jest.setSystemTime(new Date(2027, 0, 11, 9, 30));
  const bolts = await app.saveList({ X: 2 }, { name: 'Bolts' });
  await app.completeSession(bolts.id, ['X']);
}

async function openHistory(seedData = seedTwoChecks) {
  const services = await launchSeededApp(seedData);
  await pressButton('History');
  return services;
}

async function searchHistory(query: string) {
  await typeText(SEARCH_LABEL, query);
  await advanceTime(SEARCH_DELAY_MS);
}

test('an empty History says how to fill it', async () => {
  await launchApp();

  await pressButton('History');

  expectText('No checks yet');
});

test('Home shows the recent checks with their outcome', async () => {
  await launchSeededApp(seedTwoChecks);

  expect(getButton('Laptops')).toHaveTextContent(
    /Yesterday 14:05 · 1 matched.*PASS/,
  );
  expect(getButton('Bolts')).toHaveTextContent(/1 differs.*FAIL/);
});

test('checks are grouped by day, newest first', async () => {
  await openHistory();

  const texts = screen.getAllByText(/^(Today|Yesterday|Laptops|Bolts)$/);

  expect(texts.map(text => text.children.join(''))).toEqual([
    'Today',
    'Bolts',
    'Yesterday',
    'Laptops',
  ]);
});

test('a finished check opens its Results', async () => {
  await openHistory();

  await pressButton('Laptops');

  expectText('PASS', 'SN-77');
});

test('a check in progress opens the Scanner', async () => {
  await openHistory(async app => {
    await app.startCheck();
  });

  await pressButton('IN PROGRESS');

  expectText('0 / 3 matched');
});

describe('search', () => {
  test('finds a check by its list name', async () => {
    await openHistory();

    await searchHistory('lap');

    expectText('Laptops');
    expectNoText('Bolts');
  });

  test('finds a scanned code with its check and time', async () => {
    await openHistory();

    await searchHistory('sn-7');

    expectText('1 match among scanned codes.');
    expect(getButton('SN-77')).toHaveTextContent(
      /Laptops\sScanned yesterday 14:05/,
    );
  });

  test('says when nothing matches', async () => {
    await openHistory();

    await searchHistory('tablet');

    expectText('No checks match');
  });

  test('shows progress, and can be cancelled and started again', async () => {
    const { storage } = await openHistory();
    storage.suspendCalls();
    await searchHistory('SN-77');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await pressButton('Cancel');
    await runEvent(() => storage.resumeCalls());
    expectText(/^Search stopped/);
    expectNoText('SN-77');

    await pressButton('Search again');
    await advanceTime(SEARCH_DELAY_MS);
    expectText('SN-77');
  });

  test('drops the matches of a deleted check', async () => {
    await openHistory();
    await searchHistory('SN-77');

    await pressButton('SN-77', 'More actions');
    await selectMenuAction('Delete check');
    await pressButton('Delete check');
    await advanceTime(SEARCH_DELAY_MS);

    expectNoText('Scanned codes', /^1 match/);
  });
});

describe('deleting a check', () => {
  test('the row’s Delete action deletes it after a confirmation, and keeps its list', async () => {
    await openHistory(async app => {
      await app.completeSession((await app.saveList()).id, ['A1']);
    });

    await runDeleteAction('Shipment');
    expectText(/deleted with its result and its scans\. The list stays/);
    await pressButton('Delete check');
    expectText('No checks yet');

    await navigateBack();
    await pressButton('Serial Number Verification');
    expectText('Shipment');
  });

  test('works with a long press', async () => {
    await openHistory();

    await longPressButton('Bolts');
    await selectMenuAction('Delete check');
    await pressButton('Delete check');

    expectText('Laptops');
    expectNoText('Bolts');
  });

  test('a failure is reported and keeps the check', async () => {
    const { storage } = await openHistory();
    storage.selectFault = () => 'fail';

    await longPressButton('Bolts');
    await selectMenuAction('Delete check');
    await pressButton('Delete check');
    expectText('Could not delete');

    await pressButton('OK');
    expectText('Bolts');
  });
});
