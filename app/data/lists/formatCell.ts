import { getDamageReason } from './codes';
import { isCodeHeading, isTotalLabel } from './headings';
import { isNumberContinuation } from './quantity';

/** The first characters with which a spreadsheet evaluates a cell, even a quoted one. */
const FORMULA_START = /^[=+\-@]/;
const SEPARATOR_OR_QUOTE = /[,;\t|"]/;
/** A first character that can mark a comment, a document format or the end of a file. */
const SYMBOL_START = /^[^\w\u00C0-\uFFFF]/;
const SEPARATOR_HINT_START = /^sep=/i;

function quoteText(text: string): string {
  return `"${text.replace(/"/g, '""')}"`;
}

/** Writes `text` as `="text"`, which both the parser and a spreadsheet take literally. */
function formatTextFormula(text: string): string {
  const formula = `=${quoteText(text)}`;
  return SEPARATOR_OR_QUOTE.test(text) ? quoteText(formula) : formula;
}

/** Writes `code` so that it is never read as a comment, heading, total, formula or damaged code. */
export function formatCodeCell(code: string): string {
  if (
    FORMULA_START.test(code) ||
    SEPARATOR_HINT_START.test(code) ||
    getDamageReason(code) !== null ||
    isTotalLabel(code) ||
    isCodeHeading(code)
  ) {
    return formatTextFormula(code);
  }
  return SEPARATOR_OR_QUOTE.test(code) || SYMBOL_START.test(code)
    ? quoteText(code)
    : code;
}

/** Writes `description` so that it is never read as a formula or as part of the quantity. */
export function formatDescriptionCell(description: string): string {
  if (FORMULA_START.test(description)) {
    return formatTextFormula(description);
  }
  return SEPARATOR_OR_QUOTE.test(description) ||
    isNumberContinuation(description)
    ? quoteText(description)
    : description;
}
