import fc from 'fast-check';

import {
  assertProperty,
  formatOptions,
  listText,
  rows,
} from '../../../test/listArbitraries';
import { getRows } from '../../../test/listParsing';
import { addScannedCode } from './addScannedCode';
import { formatChecklist, formatEditorText } from './formatChecklist';
import { parseChecklist } from './parseChecklist';

describe('for any list', () => {
  it('the export round-trips', () => {
    assertProperty(rows, formatOptions, (values, options) => {
      const entries = values.map(([code, count, description]) => ({
        code,
        description,
        expectedQty: options.mode === 'serial' ? 1 : count,
      }));
      const parsed = parseChecklist(formatChecklist(entries, options), options);
      expect(getRows(parsed)).toEqual(getRows({ entries }));
    });
  });

  it('the editor text keeps the entries and the rejected lines of an import', () => {
    assertProperty(listText, formatOptions, (text, options) => {
      const imported = parseChecklist(text, options);
      const edited = parseChecklist(
        formatEditorText(imported, options),
        options,
      );
      expect([getRows(edited), edited.rejectedLines.length]).toEqual([
        getRows(imported),
        imported.rejectedLines.length,
      ]);
    });
  });

  it('adding by scanning yields one unit for each scan', () => {
    const header = fc.constantFrom('', '# bay 2', 'Name;Qty;Barcode');
    assertProperty(
      header,
      rows,
      fc.array(fc.nat(), { minLength: 1 }),
      formatOptions,
      (firstLine, values, indexes, options) => {
        fc.pre(
          !firstLine.includes(';') || options.quantitySeparator === 'auto',
        );
        const expectedCounts = new Map();
        let text = firstLine;
        for (const index of indexes) {
          const [code] = values[index % values.length];
          text = addScannedCode(text, code, options).text;
          expectedCounts.set(
            code,
            options.mode === 'serial' ? 1 : (expectedCounts.get(code) ?? 0) + 1,
          );
        }
        expect(getRows(parseChecklist(text, options))).toEqual([
          ...expectedCounts,
        ]);
      },
    );
  });
});
