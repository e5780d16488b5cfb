import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  doublePressButton,
  enterCodes,
  expectFieldValue,
  expectNoText,
  expectText,
  finishCheck,
  getScanRows,
  importFile,
  launchApp,
  launchScanner,
  pressButton,
  queryButton,
  selectMenuAction,
  selectTab,
  typeText,
} from './driver';

async function selectRowAction(rowName: RegExp, label: string) {
  await pressButton(rowName);
  await selectMenuAction(label);
}

describe('signals', () => {
  test('a success flashes green briefly', async () => {
    await launchScanner();

    await enterCodes('A1');
    expect(screen.getByTestId('scan-frame-success')).toBeOnTheScreen();

    await advanceTime(500);
    expect(screen.getByTestId('scan-frame-none')).toBeOnTheScreen();
  });

  test('a problem shows a toast, and a banner that stays until it is tapped', async () => {
    await launchScanner();
    await enterCodes('Q9');
    expectText('Not on list: Q9');

    await enterCodes('A1');
    await advanceTime(5000);
    await pressButton('Not on the list, Q9, Dismiss');

    expectNoText('Not on the list');
  });

  test.each([
    ['ab12', 'List has AB12: letter case differs'],
    ['77', 'List has 0077: leading zeros differ'],
    ['SAB12', 'List has AB12: a leading S differs'],
  ])('the banner names the near match of %s', async (code, expectedText) => {
    await launchScanner(['AB12', '0077']);

    await enterCodes(code);

    expectText(expectedText);
  });

  test('completion is signalled only while nothing is flagged', async () => {
    await launchScanner(['A1']);

    await enterCodes('A1');
    expectText('Everything is in. Tap Finish.');

    await enterCodes('Q9');
    expectNoText('Everything is in. Tap Finish.');
  });

  test('a failing sound does not stop the scan or the vibration', async () => {
    const { sound, haptics } = await launchScanner();
    sound.playSuccessFeedback.mockImplementation(() => {
      throw new Error('The audio session is unavailable.');
    });

    await enterCodes('A1');

    expectText('1 / 3 matched');
    expect(haptics.playSuccessFeedback).toHaveBeenCalledTimes(1);
  });
});

describe('manual entry', () => {
  test('is never debounced', async () => {
    await launchScanner({ X: 5 });

    await enterCodes('X', 'X');

    expectText('2 scanned units');
  });

  test('the Add button submits the code and clears the field', async () => {
    await launchScanner();

    await typeText('Type a code', ' A1 ');
    await pressButton('Add code');

    expect(getScanRows()).toEqual(['A1, OK']);
    expectFieldValue('Type a code', '');
  });

  test('a blank value records nothing', async () => {
    await launchScanner();

    await enterCodes('  ');

    expectText('Nothing scanned yet');
  });
});

describe('tabs', () => {
  test('Remaining shows progress and descriptions, and is searchable', async () => {
    const services = await launchApp();
    await importFile(services, 'quantity', 'X,12,Oil seal\nY,1,Belt\nZ,1,Bolt');
    await pressButton('Save', 'Order 7', 'Start scanning');
    await enterCodes('X', 'Z');

    await selectTab('Remaining 2');
    expectText('Oil seal', '1 of 12', 'Belt');
    expectNoText('Bolt');

    await pressButton('Search this tab');
    await typeText('Code or description', 'seal');
    expectText('Oil seal');
    expectNoText('Belt');
  });

  test('closing the search shows all rows again', async () => {
    await launchScanner();
    await enterCodes('A1');
    await pressButton('Search this tab');
    await typeText('Code or description', 'Z');
    expectText('No codes match');

    await pressButton('Done');

    expect(getScanRows()).toEqual(['A1, OK']);
  });

  test('Problems shows only the flagged scans', async () => {
    await launchScanner();
    await enterCodes('A1', 'A1', 'Q9', 'A2');

    await selectTab('Problems 2');

    expect(getScanRows()).toEqual(['Q9, NOT ON LIST', 'A1, DUPLICATE']);
  });
});

describe('corrections', () => {
  test('undoing an earlier wrong scan from its row lets the check pass', async () => {
    await launchScanner(['A1']);
    await enterCodes('Q9', 'A1');

    await selectRowAction(/^Q9, .*, NOT ON LIST$/, 'Undo this scan');
    await finishCheck();

    expectText('PASS', 'Undone scans');
  });

  test('undoing the first of two scans turns the duplicate into OK', async () => {
    await launchScanner();
    await enterCodes('A1', 'A1');

    await selectRowAction(/^A1, .*, OK$/, 'Undo this scan');

    expect(getScanRows()).toEqual(['A1, OK']);
    expectNoText(/^Already scanned/);
  });

  describe('ignoring a code', () => {
    beforeEach(async () => {
      await launchScanner(['A1']);
      await enterCodes('A1', 'MODEL-7');
      await selectRowAction(
        /^MODEL-7, .*, NOT ON LIST$/,
        'Ignore this code in this check',
      );
    });

    test('needs a confirmation', async () => {
      await pressButton('Cancel');

      expectText('Problems 1');
    });

    test('passes the check, and Results lists the code', async () => {
      await pressButton('Ignore code');
      await finishCheck();

      expectText(
        'PASS',
        '1 code was ignored',
        'Ignored in this check',
        'MODEL-7',
      );
    });

    test('is reverted by Restore under Problems', async () => {
      await pressButton('Ignore code');

      await selectTab('Problems 0');
      await pressButton('Restore');

      expect(getScanRows()).toEqual(['MODEL-7, NOT ON LIST']);
    });
  });
});

describe('Finish', () => {
  test.each([
    [
      ['A1', 'A2'],
      [],
      /^2 items are still missing, so the result will be FAIL/,
    ],
    [
      { X: 3 },
      ['X', 'Q9'],
      /^2 units of 1 code are still missing and 1 scan is flagged/,
    ],
    [['A1'], ['A1'], /the result will be PASS/],
  ])(
    'the confirmation for %j after %j says what is missing',
    async (codes, scannedCodes, expectedText) => {
      await launchScanner(codes);
      await enterCodes(...scannedCodes);

      await pressButton('Finish');

      expectText(expectedText);
    },
  );

  test('a double tap finishes once, without an error', async () => {
    await launchScanner();
    await pressButton('Finish');

    await doublePressButton('Finish check');

    expectText('FAIL', /^3 discrepancies/);
    expect(queryButton('OK')).toBeNull();
  });
});
