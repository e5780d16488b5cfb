import { getDamageReason } from './codes';
import { isCodeHeading, isTotalLabel } from './headings';
import { isNumberContinuation } from './quantity';

/** The first characters with which a spreadsheet evaluates a cell, even a quoted one. */
const FORMULA_START = /^[=+\-@]/;
/** A separator or a quote, or a first character that marks a comment or a document format. */
const NEEDS_QUOTES = /[,;\t|"]|^[#%<{\u001A]/;
const SEPARATOR_HINT_START = /^sep=/i;

function quoteText(text: string): string {
  return `"${text.replace(/"/g, '""')}"`;
}

/** Writes `text` as `="text"`, which both the parser and a spreadsheet take literally. */
function formatTextFormula(text: string): string {
  const formula = `=${quoteText(text)}`;
  return NEEDS_QUOTES.test(text) ? quoteText(formula) : formula;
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
  return NEEDS_QUOTES.test(code) ? quoteText(code) : code;
}

/** Writes `description` so that it is never read as a formula or as part of the quantity. */
export function formatDescriptionCell(description: string): string {
  if (FORMULA_START.test(description)) {
    return formatTextFormula(description);
  }
  return NEEDS_QUOTES.test(description) || isNumberContinuation(description)
    ? quoteText(description)
    : description;
}
