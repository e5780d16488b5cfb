import {
  enterCodes,
  expectHomeScreen,
  expectNoText,
  expectSelectedTab,
  expectText,
  finishCheck,
  getButton,
  importFile,
  launchApp,
  launchResults,
  launchScanner,
  navigateBack,
  pressButton,
  queryButton,
  relaunchApp,
  selectMenuAction,
  selectTab,
  typeText,
} from './driver';

async function selectMoreAction(label: string) {
  await pressButton('More actions');
  await selectMenuAction(label);
}

describe('tabs', () => {
  test.each([
    ['Missing', ['A1', 'A2'], ['A1', 'Q9']],
    ['Duplicates', ['A1'], ['A1', 'A1']],
    ['Matched', ['A1'], ['A1']],
    ['Over', { X: 1 }, ['X', 'X']],
    ['Exact', { X: 1 }, ['X']],
  ])(
    '%s opens when it is the first tab with lines',
    async (tabName, codes, scannedCodes) => {
      await launchResults(codes, scannedCodes);

      expectSelectedTab(tabName);
    },
  );

  test('a tile opens its tab', async () => {
    await launchResults(['A1', 'A2'], ['A1', 'Q9']);

    await pressButton('Not on list: 1');

    expectSelectedTab('Not on list');
    expectText('Q9');
  });

  test('an empty tab says so', async () => {
    await launchResults(['A1'], ['A1']);

    await selectTab('Missing');

    expectText('Nothing is missing');
  });

  test('a search covers all tabs', async () => {
    await launchResults(['A1', 'A2', 'B1'], ['A1']);

    await typeText('Search codes', 'a');

    expectText('Missing', 'A2', 'Matched', 'A1');
    expectNoText('B1');
  });

  test('a search without a match says so', async () => {
    await launchResults(['A1'], ['A1']);

    await typeText('Search codes', 'Z');

    expectText('No codes match');
  });
});

describe('reports', () => {
  test.each([
    ['Full report (CSV)', /\.csv$/],
    ['Summary (text)', /\.txt$/],
  ])(
    '%s is shared with the verdict and the missing code',
    async (label, fileNamePattern) => {
      const { files } = await launchResults(['A1', 'A2'], ['A1']);

      await pressButton('Share report');
      await selectMenuAction(label);

      expect(files.sharedFiles).toMatchObject([
        {
          fileName: expect.stringMatching(fileNamePattern),
          text: expect.stringMatching(/FAIL.*A2/s),
        },
      ]);
    },
  );

  test('the scan log has every scan', async () => {
    const { files } = await launchResults(['A1'], ['A1', 'Q9']);

    await selectMoreAction('Share scan log');

    expect(files.sharedFiles[0].text).toMatch(/A1.*manual.*\r\n.*Q9/);
  });

  test('the reference, the operator and the note are in the report', async () => {
    const services = await launchApp();
    await importFile(services, 'serial', 'A1');
    await pressButton('Save', 'Order 7');
    await typeText('Reference', 'PO 12');
    await typeText('Checked by', 'JK');
    await pressButton('Start scanning');
    await finishCheck();
    await pressButton('Add a note');
    await typeText('Note', 'Seal broken');
    await pressButton('Save', 'Share report');

    await selectMenuAction('Full report (CSV)');

    expect(services.files.sharedFiles[0].text).toMatch(
      /PO 12.*JK.*Seal broken/s,
    );
  });

  test('a failed share is reported', async () => {
    const { files } = await launchResults(['A1'], ['A1']);
    jest
      .spyOn(files, 'createExportFile')
      .mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Share report');
    await selectMenuAction('Summary (text)');

    expectText('Could not share');
  });
});

describe('note', () => {
  test('survives a relaunch', async () => {
    const services = await launchResults(['A1'], ['A1']);
    await pressButton('Add a note');
    await typeText('Note', 'Seal broken');
    await pressButton('Save');

    await relaunchApp(services);
    await pressButton('Shipment');

    expectText('Seal broken');
  });

  test('is not discarded without a question', async () => {
    await launchResults(['A1'], ['A1']);
    await pressButton('Add a note');
    await typeText('Note', 'Seal broken');

    await navigateBack();

    expectText('Discard your changes?');
  });
});

describe('recount', () => {
  async function startRecount() {
    await launchResults({ X: 2, Y: 2 }, ['X', 'X', 'Y', 'Q9']);
    await pressButton('Recount the line that differs', 'Start recount');
  }

  test('is not offered for a pass', async () => {
    await launchResults(['A1'], ['A1']);

    expect(queryButton(/^Rec(ount|heck)/)).toBeNull();
  });

  test('starts only the differing lines at zero', async () => {
    await startRecount();

    await selectTab('Remaining 1');

    expectText('Y', '0 of 2');
    expectNoText('X');
  });

  test('"Undo last scan" skips the carried scans', async () => {
    await startRecount();

    expect(getButton('Undo last scan')).toBeDisabled();
  });

  test('passes after the earlier problem is undone', async () => {
    await startRecount();

    await enterCodes('Y', 'Y');
    await selectTab('Problems 1');
    await pressButton(/^Q9, .*, NOT ON LIST$/);
    await selectMenuAction('Undo this scan');
    await finishCheck();
    expectText('PASS', 'Carried over', 'Recount of');
  });

  test('keeps the first result', async () => {
    await startRecount();

    await pressButton('Back');

    expectText('IN PROGRESS', 'FAIL');
  });
});

describe('leaving', () => {
  test.each([
    ['"Back to home"', () => pressButton('Back to home')],
    ['the back gesture', navigateBack],
  ])(
    '%s after Finish leads to Home, not to the Scanner',
    async (_name, leaveResults) => {
      await launchScanner();
      await finishCheck();

      await leaveResults();

      expectHomeScreen();
      expect(queryButton(/^Resume/)).toBeNull();
    },
  );

  test('deleting the check closes its Results', async () => {
    await launchResults(['A1'], ['A1']);

    await selectMoreAction('Delete check');
    await pressButton('Delete check');

    expectText('No finished checks yet');
  });
});
