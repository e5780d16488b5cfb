// A reference model of the counter, which derives everything from the whole log on each call.

function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function readLog(records) {
  const scans = [];
  const ignoredCodes = new Set();
  for (const record of records) {
    if (record.type === 'scan') {
      const { code, quantity } = record;
      scans.push({ index: scans.length, code, quantity, undone: false });
    } else if (record.type === 'undo') {
      scans[record.eventIndex].undone = true;
    } else if (record.type === 'quantity') {
      scans[record.eventIndex].quantity = record.quantity;
    } else if (record.type === 'ignore') {
      ignoredCodes.add(record.code);
    } else {
      ignoredCodes.delete(record.code);
    }
  }
  return { scans, ignoredCodes };
}

function createLine(code, category, expected, counted) {
  return { code, category, expected, counted, diff: counted - expected };
}

function createEntryLines(mode, { code, expectedQty, counted }) {
  if (mode === 'quantity') {
    const category = ['short', 'exact', 'over'][
      Math.sign(counted - expectedQty) + 1
    ];
    return [createLine(code, category, expectedQty, counted)];
  }
  if (counted === 0) {
    return [createLine(code, 'missing', 1, 0)];
  }
  const matchedLine = createLine(code, 'matched', 1, 1);
  return counted === 1
    ? [matchedLine]
    : [matchedLine, createLine(code, 'duplicate', 1, counted)];
}

export function recountNaively(mode, entries, records) {
  const { scans, ignoredCodes } = readLog(records);
  const activeScans = scans.filter(scan => !scan.undone);
  const countCode = (code, lastIndex = Infinity) =>
    sumBy(
      activeScans.filter(scan => scan.code === code && scan.index <= lastIndex),
      scan => scan.quantity,
    );
  const findEntry = code => entries.find(entry => entry.code === code);
  const excessResult = mode === 'serial' ? 'duplicate' : 'over';

  const activeRows = activeScans.map(scan => {
    const entry = findEntry(scan.code);
    const countAfterScan = countCode(scan.code, scan.index);
    const listedResult =
      countAfterScan > entry?.expectedQty ? excessResult : 'ok';
    return {
      ...scan,
      description: entry?.description,
      countAfterScan,
      result: entry ? listedResult : 'not_on_list',
      ignored: ignoredCodes.has(scan.code),
    };
  });
  const problemRows = activeRows.filter(
    row => row.result !== 'ok' && !row.ignored,
  );
  const entryRows = entries.map(({ code, description, expectedQty }) => ({
    code,
    description,
    expectedQty,
    counted: countCode(code),
  }));
  const remainingRows = entryRows.filter(row => row.counted < row.expectedQty);
  const unlistedLines = [
    ...new Set([...activeScans.map(scan => scan.code), ...ignoredCodes]),
  ]
    .filter(code => !findEntry(code))
    .map(code =>
      createLine(
        code,
        ignoredCodes.has(code) ? 'ignored' : 'not_on_list',
        0,
        countCode(code),
      ),
    );

  return {
    scans,
    activeRows,
    problemRows,
    remainingRows,
    lines: [
      ...entryRows.flatMap(row => createEntryLines(mode, row)),
      ...unlistedLines,
    ],
    totals: {
      entryCount: entries.length,
      expectedUnitCount: sumBy(entries, entry => entry.expectedQty),
      scannedUnitCount: sumBy(
        activeRows.filter(row => ['ok', 'over'].includes(row.result)),
        row => row.quantity,
      ),
      distinctCodeCount: entryRows.filter(row => row.counted > 0).length,
      remainingUnitCount: sumBy(
        remainingRows,
        row => row.expectedQty - row.counted,
      ),
      remainingEntryCount: remainingRows.length,
      problemCount: problemRows.length,
      ignoredCodeCount: ignoredCodes.size,
    },
  };
}
