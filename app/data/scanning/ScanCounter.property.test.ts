import fc from 'fast-check';

import {
  createEntries,
  getCounterVerdict,
} from '../../../test/scanning/counterBuilders';
import { recountNaively } from '../../../test/scanning/naiveRecount';
import { createRecountRecords } from './recount';
import { ScanCounter } from './ScanCounter';

const RUN_OPTIONS = { seed: 20270111, numRuns: 100 };
const LISTED_CODES = ['A1', 'A2', 'B1', 'B2'];
const UNLISTED_CODES = ['A9', 'B9'];

const eventSelector = fc.nat();
const actionArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('scan'),
      code: fc.constantFrom(...LISTED_CODES, ...UNLISTED_CODES),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('undo'), eventSelector }),
  },
  fc.record({
    type: fc.constant('quantity'),
    eventSelector,
    quantity: fc.integer({ min: 1, max: 4 }),
  }),
  fc.record({
    type: fc.constantFrom('ignore', 'restore'),
    code: fc.constantFrom(...UNLISTED_CODES),
  }),
);
const scenarioArbitrary = fc.record({
  mode: fc.constantFrom('serial', 'quantity'),
  quantities: fc.array(fc.integer({ min: 1, max: 4 }), {
    minLength: 1,
    maxLength: LISTED_CODES.length,
  }),
  actions: fc.array(actionArbitrary, { maxLength: 30, size: 'max' }),
  query: fc.constantFrom('', 'a', 'item 1'),
  limit: fc.constantFrom(1, 3, 100),
});

function createRecord(
  mode,
  counter,
  { type, code, quantity, eventSelector: selector },
) {
  if (type === 'scan') {
    return counter.createScanRecord({
      value: code,
      symbology: null,
      source: 'keyboard',
      scannedAt: 0,
    });
  }
  if (type === 'ignore' || type === 'restore') {
    return { type, code };
  }
  const activeEvents = counter.getEvents().filter(event => !event.undone);
  if (activeEvents.length === 0 || (type === 'quantity' && mode === 'serial')) {
    return null;
  }
  return {
    type,
    eventIndex: activeEvents[selector % activeEvents.length].index,
    quantity,
  };
}

/** Calls `checkState` after each record of each generated scenario. */
function assertAfterEachRecord(checkState) {
  const property = fc.property(
    scenarioArbitrary,
    ({ mode, quantities, actions, query, limit }) => {
      const entries = createEntries(
        quantities.map((quantity, index) => [
          LISTED_CODES[index],
          mode === 'serial' ? 1 : quantity,
          `Item ${index}`,
        ]),
      );
      const counter = new ScanCounter(mode, entries);
      const records = [];
      const replayLog = log => {
        const replayedCounter = new ScanCounter(mode, entries);
        JSON.parse(JSON.stringify(log)).forEach(record =>
          replayedCounter.applyRecord(record),
        );
        return replayedCounter;
      };
      for (const action of actions) {
        const record = createRecord(mode, counter, action);
        if (record !== null) {
          counter.applyRecord(record);
          records.push(record);
          const model = recountNaively(mode, entries, records);
          checkState({ counter, model, records, query, limit, replayLog });
        }
      }
    },
  );
  fc.assert(property, RUN_OPTIONS);
}

function searchRows(rows, query, limit) {
  return rows
    .filter(row =>
      `${row.code}|${row.description ?? ''}`.toLowerCase().includes(query),
    )
    .slice(0, limit);
}

function sortByCode(lines) {
  return [...lines].sort((first, second) =>
    first.code.localeCompare(second.code),
  );
}

test('totals agree with a naive recount', () => {
  assertAfterEachRecord(({ counter, model }) => {
    expect(counter.getTotals()).toEqual(model.totals);
  });
});

test('events agree with a naive recount', () => {
  assertAfterEachRecord(({ counter, model }) => {
    const expectedEvents = model.scans.map(scan => {
      const row = model.activeRows.find(({ index }) => index === scan.index);
      return row ? { ...scan, result: row.result, ignored: row.ignored } : scan;
    });
    expect(counter.getEvents()).toMatchObject(expectedEvents);
  });
});

test.each([
  ['getRecentRows', model => [...model.activeRows].reverse()],
  ['getProblemRows', model => [...model.problemRows].reverse()],
  ['getRemainingRows', model => model.remainingRows],
])('%s agrees with a naive recount', (getterName, getModelRows) => {
  assertAfterEachRecord(({ counter, model, query, limit }) => {
    expect(counter[getterName](query, limit)).toMatchObject(
      searchRows(getModelRows(model), query, limit),
    );
  });
});

test('result lines agree with a naive recount', () => {
  assertAfterEachRecord(({ counter, model }) => {
    expect(sortByCode(counter.getResultLines())).toMatchObject(
      sortByCode(model.lines),
    );
  });
});

test('a check passes exactly when nothing remains and nothing is flagged', () => {
  assertAfterEachRecord(({ counter, model }) => {
    const isCorrect =
      model.remainingRows.length + model.problemRows.length === 0;
    expect(getCounterVerdict(counter)).toBe(isCorrect ? 'pass' : 'fail');
  });
});

test('replaying the serialized log gives the same counter', () => {
  const getState = counter => [
    counter.getTotals(),
    counter.getEvents(),
    counter.getResultLines(),
    counter.getIgnoredCodes(),
    counter.getLastUndoableIndex(),
  ];
  assertAfterEachRecord(({ counter, records, replayLog }) => {
    expect(getState(replayLog(records))).toEqual(getState(counter));
  });
});

test('a recount without new scans has the verdict of the first check', () => {
  assertAfterEachRecord(({ counter, replayLog }) => {
    expect(getCounterVerdict(replayLog(createRecountRecords(counter)))).toBe(
      getCounterVerdict(counter),
    );
  });
});
