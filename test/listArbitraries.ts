import fc from 'fast-check';

import { trimCode } from '@app/data/codeText';
import { MAX_QUANTITY } from '@app/data/limits';

const PARAMETERS = { seed: 20270111, numRuns: 500 };
export const TOKENS = [
  ...',;\t|"=#-@ .01Ké😀\u00A0\u200B\uFEFF\u001A\u001D',
  ...'""/="/12/000/SN/SKU/Serial/Qty/Description/Total/a b'.split('/'),
  ...['sep=', '# REJECTED:', '#N/A', '1.5E+12', '%PDF-', '<html'],
];

export function createTextArbitrary(tokens, maxLength) {
  return fc.string({
    unit: fc.constantFrom(...tokens),
    maxLength,
    size: 'max',
  });
}

const value = createTextArbitrary(TOKENS, 5)
  .map(trimCode)
  .filter(text => text !== '');
export const quantity = fc.integer({ min: 1, max: MAX_QUANTITY });
export const formatOptions = fc.record({
  mode: fc.constantFrom('serial', 'quantity'),
  quantitySeparator: fc.constantFrom('auto', 'comma', 'tab', 'semicolon'),
});
const column = fc.nat(3);
export const parseOptions = fc
  .tuple(
    formatOptions,
    fc.record(
      {
        hasHeaderRow: fc.boolean(),
        columns: fc.record({
          code: column,
          quantity: fc.option(column),
          description: fc.option(column),
        }),
      },
      { requiredKeys: [] },
    ),
  )
  .map(([format, choices]) => ({ ...format, ...choices }));
export const listText = fc
  .tuple(
    fc.constantFrom('', 'SKU,Description,Qty\n', 'Qty\tSerial\n', 'Serial\n'),
    createTextArbitrary(
      [
        ...TOKENS,
        '\n',
        '\r\n',
        '\r',
        '\nK,',
        ',1\n',
        ',"',
        '",',
        '\uFFFD',
        'K'.repeat(127),
      ],
      40,
    ),
  )
  .map(parts => parts.join(''));
export const rows = fc.uniqueArray(
  fc.tuple(value, quantity, fc.option(value, { nil: undefined, freq: 2 })),
  {
    minLength: 1,
    maxLength: 4,
    // Codes that differ only in leading zeros can be one GTIN.
    selector: ([code]) => code.replace(/^0+/, ''),
  },
);

export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PARAMETERS);
}
