import { parseChecklist } from '@app/data/lists/parseChecklist';

export function parseSerialList(text, options = {}) {
  return parseChecklist(text, {
    mode: 'serial',
    quantitySeparator: 'auto',
    ...options,
  });
}

export function parseQuantityList(text, options = {}) {
  return parseChecklist(text, {
    mode: 'quantity',
    quantitySeparator: 'auto',
    ...options,
  });
}

export function getCodes({ entries }) {
  return entries.map(entry => entry.code);
}

/** Returns `[code, expectedQty]` for each entry, and its description if it has one. */
export function getRows({ entries }) {
  return entries.map(({ code, expectedQty, description }) =>
    description === undefined
      ? [code, expectedQty]
      : [code, expectedQty, description],
  );
}

export function getLineNumbers(reportedLines) {
  return reportedLines.map(line => line.lineNo);
}

export function createRejection(lineNo, reasonPattern) {
  return expect.objectContaining({
    lineNo,
    reason: expect.stringMatching(reasonPattern),
  });
}
