import fc from 'fast-check';
import Papa from 'papaparse';
import { z } from 'zod';

import {
  assertProperty,
  createTextArbitrary,
  formatOptions,
  listText,
  parseOptions,
  quantity,
  TOKENS,
} from '../../../test/listArbitraries';
import { getRows } from '../../../test/listParsing';
import { trimCode } from '../codeText';
import {
  MAX_CODE_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_QUANTITY,
} from '../limits';
import { decodeChecklistFile } from './checklistFile';
import { parseChecklist } from './parseChecklist';

function createTextSchema(maxLength) {
  return z
    .string()
    .min(1)
    .max(maxLength)
    .refine(text => text === trimCode(text) && !/[\r\n]/.test(text));
}

const entrySchema = z.strictObject({
  code: createTextSchema(MAX_CODE_LENGTH),
  expectedQty: z.int().min(1).max(MAX_QUANTITY),
  lineNo: z.int().min(1),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).optional(),
});

describe('for any input, the parser', () => {
  it('never throws on arbitrary bytes', () => {
    assertProperty(
      fc.uint8Array({ min: 1, size: 'medium' }),
      fc.constantFrom('utf-8', 'windows-1252'),
      parseOptions,
      (bytes, encoding, options) => {
        expect(() =>
          parseChecklist(decodeChecklistFile(bytes, encoding), options),
        ).not.toThrow();
      },
    );
  });

  it('returns only valid entries', () => {
    assertProperty(listText, parseOptions, (text, options) => {
      z.array(entrySchema).parse(parseChecklist(text, options).entries);
    });
  });

  it('accounts for every non-blank line exactly once', () => {
    // A unique prefix rules out repeated codes, and no opening quote means no row of several lines.
    const line = createTextArbitrary(
      [...TOKENS.filter(token => !token.includes('"')), ',1', 'K"'],
      5,
    );
    const lines = fc.array(fc.tuple(fc.boolean(), line), { maxLength: 14 });
    assertProperty(
      fc.constantFrom('', 'SKU,Qty', 'Serial'),
      lines,
      formatOptions,
      (header, parts, options) => {
        const textLines = [
          header,
          ...parts.map(([isBlank, text], index) =>
            isBlank ? ' ,;\t' : `K${index}_${text}`,
          ),
        ];
        const parsed = parseChecklist(textLines.join('\n'), options);
        fc.pre(!parsed.error?.startsWith('Choose'));
        const lineNumbers = [
          ...parsed.entries,
          ...parsed.rejectedLines,
          ...parsed.skippedLines,
        ].map(({ lineNo }) => lineNo);
        expect(lineNumbers.sort((a, b) => a - b)).toEqual(
          textLines.flatMap((text, index) =>
            /[^\s,;]/.test(text) ? [index + 1] : [],
          ),
        );
      },
    );
  });

  it('keeps every sound row of a table, whatever the rows between them hold', () => {
    assertProperty(
      fc.array(createTextArbitrary([...TOKENS, ',"', '",', '",1'], 6)),
      otherLines => {
        const lines = otherLines.flatMap((line, index) => [
          line,
          `P${index},Pipe 2",${index + 1}`,
        ]);
        const { entries } = parseChecklist(
          ['SKU,Description,Qty', ...lines].join('\n'),
          { mode: 'quantity', quantitySeparator: 'auto' },
        );
        expect(
          getRows({ entries: entries.filter(({ code }) => /^P\d/.test(code)) }),
        ).toEqual(
          otherLines.map((_, index) => [`P${index}`, index + 1, 'Pipe 2"']),
        );
      },
    );
  });

  it('reads the counts of any table that a CSV writer produces', () => {
    const description = createTextArbitrary(
      ['Hinge', ', ', '"', '\n', '; ', '#', ' '],
      8,
    );
    assertProperty(
      fc.array(fc.tuple(quantity, description), { minLength: 1 }),
      fc.constantFrom(',', ';', '\t'),
      fc.boolean(),
      (cells, delimiter, quotes) => {
        const data = cells.map(([count, text], index) => [
          `P${index}`,
          text,
          count,
        ]);
        const text = Papa.unparse(
          { fields: ['SKU', 'Name', 'Qty'], data },
          { delimiter, quotes },
        );
        const { entries } = parseChecklist(text, {
          mode: 'quantity',
          quantitySeparator: 'auto',
        });
        expect(entries.map(entry => [entry.code, entry.expectedQty])).toEqual(
          data.map(([code, , count]) => [code, count]),
        );
      },
    );
  });
});
