import { formatNumber } from '../formatting';
import { MAX_CODE_LENGTH, MAX_QUANTITY } from '../limits';
import { REJECTED_MARKER } from './lines';

const QUANTITY_RANGE = `from 1 to ${formatNumber(MAX_QUANTITY)}`;

/** Operator text for a skipped line. */
export const SKIP_REASONS = {
  comment: 'Comment: the line starts with #.',
  emptyCells: 'Empty row.',
  separatorHint: 'Separator note for spreadsheets.',
  title: 'Title above the headings.',
  header: 'Headings.',
  total: 'Total row.',
};

/** Operator text for a rejected line: the cause, then the fix. */
export const REJECTION_REASONS = {
  rejectedMarker: `Rejected when the list was imported. Rewrite it like the lines above and remove “${REJECTED_MARKER}”, or delete the line.`,
  lineTooLong: `The line is far too long. Put each code, of up to ${MAX_CODE_LENGTH} characters, on its own line.`,
  malformedQuotes:
    'A quotation mark is not closed, or text follows the closing one. Correct or remove the quotation marks.',
  extraCells:
    'The row has more columns than expected, so its values may have shifted. Put quotation marks around text that contains the separator, and write numbers with digits only.',
  missingCode: 'The code is missing. Fill it in, or choose another column.',
  codeTooLong: `The code is longer than ${MAX_CODE_LENGTH} characters. Put each code on its own line.`,
  codeLineBreak:
    'The code cell has several lines. Put each code in its own row.',
  codeEncoding:
    'The code has a character that could not be read. Choose the file’s encoding, or save the file as UTF-8.',
  codeScientific:
    'A spreadsheet shortened this code and lost digits. Format the column as Text, enter the codes again and save.',
  codeSpreadsheetError:
    'The cell holds a spreadsheet error instead of a code. Correct the formula and save again.',
  serialNotShipped:
    'The quantity of this item is 0, so it is not expected. Delete the row, or set its quantity to 1.',
  missingQuantity: `The quantity is missing. Add a whole number ${QUANTITY_RANGE} after the code, as in A100,5.`,
  missingSeparator:
    'No quantity was found, because the line does not use the expected separator. Add the quantity, or check “Quantity separator” in Settings.',
  invalidQuantity: `The quantity must be a whole number ${QUANTITY_RANGE}, written with digits only.`,
  quantityOutOfRange: `The quantity must be ${QUANTITY_RANGE}. Correct it, or delete the line.`,
  ambiguousQuantity:
    'The quantity could mean thousands or decimals. Write it with digits only, such as 1000 or 1.',
  ambiguousDescription:
    'The number after the quantity could be part of it. Write the quantity with digits only, such as 1000. If the number is a description, put it in quotation marks.',
  sumOutOfRange: `With the earlier lines for this code, the quantity would be above ${formatNumber(MAX_QUANTITY)}. Lower it, or delete the line.`,
};

export function getDuplicateReason(firstLineNo: number): string {
  return `Duplicate in list: the same code is on line ${firstLineNo}. Correct or delete one of them.`;
}
