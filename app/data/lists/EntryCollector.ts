import type { ChecklistEntry, Mode } from '../checklist';
import { trimCode } from '../codeText';
import {
  MAX_CODE_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_QUANTITY,
} from '../limits';
import { isTextFormula, truncateText, unwrapTextFormula } from './cells';
import { getCodeKey, getDamageReason, REPLACEMENT_CHARACTER } from './codes';
import { getLineKind, REJECTED_MARKER } from './lines';
import type { ReportedLine } from './parseResult';
import { getDuplicateReason, REJECTION_REASONS, SKIP_REASONS } from './reasons';

const MAX_REPORTED_TEXT_LENGTH = 1_000;

function createReportedLine(
  lineNo: number,
  text: string,
  reason: string,
): ReportedLine {
  return { lineNo, text: truncateText(text, MAX_REPORTED_TEXT_LENGTH), reason };
}

/** Receives the outcome of each line, and applies the rules that the plain format and tables share. */
export class EntryCollector {
  readonly entries: ChecklistEntry[] = [];
  readonly rejectedLines: ReportedLine[] = [];
  readonly skippedLines: ReportedLine[] = [];
  /** The lines whose quantity was added to an earlier entry. */
  readonly mergedLines: { lineNo: number; code: string }[] = [];
  unitCount = 0;

  private readonly entriesByKey = new Map<string, ChecklistEntry>();
  private readonly mode: Mode;
  private readonly hasEncodingErrors: boolean;

  constructor(mode: Mode, hasEncodingErrors: boolean) {
    this.mode = mode;
    this.hasEncodingErrors = hasEncodingErrors;
  }

  findEntry(code: string): ChecklistEntry | undefined {
    return this.entriesByKey.get(getCodeKey(code, this.mode));
  }

  rejectLine(lineNo: number, text: string, reason: string): void {
    this.rejectedLines.push(createReportedLine(lineNo, text, reason));
  }

  skipLine(lineNo: number, text: string, reason: string): void {
    this.skippedLines.push(createReportedLine(lineNo, text, reason));
  }

  /** Reports a trimmed `line` unless it is blank or data. Returns whether it is not data. */
  consumeNonDataLine(lineNo: number, line: string): boolean {
    switch (getLineKind(line)) {
      case 'data':
        return false;
      case 'blank':
        break;
      case 'comment':
        this.skipLine(lineNo, line, SKIP_REASONS.comment);
        break;
      case 'empty_cells':
        this.skipLine(lineNo, line, SKIP_REASONS.emptyCells);
        break;
      case 'too_long':
        this.rejectLine(lineNo, line, REJECTION_REASONS.lineTooLong);
        break;
      case 'rejected_marker':
        this.rejectLine(
          lineNo,
          trimCode(line.slice(REJECTED_MARKER.length)),
          REJECTION_REASONS.rejectedMarker,
        );
        break;
    }
    return true;
  }

  /**
   * Adds a row from its trimmed, unquoted cells and the result of `parseQuantity`.
   * Returns the reason for rejecting the row, or `null` if it was added.
   */
  addRow(
    lineNo: number,
    codeCell: string,
    quantity: number | string,
    descriptionCell: string,
  ): string | null {
    let code = codeCell;
    // Text formulas and damaged codes start with a symbol or a digit, which sort before letters.
    if (codeCell < 'A') {
      const isLiteral = isTextFormula(codeCell);
      const damageReason = isLiteral ? null : getDamageReason(codeCell);
      if (damageReason !== null) {
        return damageReason;
      }
      code = isLiteral ? unwrapTextFormula(codeCell) : codeCell;
      if (isLiteral && code === codeCell) {
        return REJECTION_REASONS.malformedQuotes;
      }
    }
    if (code === '') {
      return REJECTION_REASONS.missingCode;
    }
    if (code.length > MAX_CODE_LENGTH) {
      return REJECTION_REASONS.codeTooLong;
    }
    if (this.hasEncodingErrors && code.includes(REPLACEMENT_CHARACTER)) {
      return REJECTION_REASONS.codeEncoding;
    }
    return typeof quantity === 'string'
      ? quantity
      : this.addEntry(lineNo, code, quantity, descriptionCell);
  }

  private addEntry(
    lineNo: number,
    code: string,
    quantity: number,
    descriptionCell: string,
  ): string | null {
    const key = getCodeKey(code, this.mode);
    let entry = this.entriesByKey.get(key);
    if (entry === undefined) {
      entry = { code, expectedQty: quantity, lineNo };
      this.entriesByKey.set(key, entry);
      this.entries.push(entry);
    } else if (this.mode === 'serial') {
      return getDuplicateReason(entry.lineNo);
    } else if (entry.expectedQty + quantity > MAX_QUANTITY) {
      return REJECTION_REASONS.sumOutOfRange;
    } else {
      entry.expectedQty += quantity;
      this.mergedLines.push({ lineNo, code: entry.code });
    }
    this.unitCount += quantity;
    if (descriptionCell !== '' && entry.description === undefined) {
      const description = unwrapTextFormula(descriptionCell);
      if (description !== '') {
        entry.description = truncateText(description, MAX_DESCRIPTION_LENGTH);
      }
    }
    return null;
  }
}
