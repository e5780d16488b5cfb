/** Longer than any scan, so no new scan can begin with this much consumed text. */
const MIN_CLEARABLE_LENGTH = 4096;

/**
 * Splits the text of a keyboard scanner's field into scans.
 *
 * Clearing a native field races with fast input, and may be dropped. The field
 * therefore keeps its text, and each scan is what follows the consumed prefix.
 */
export class KeyboardScanBuffer {
  private consumedText = '';

  /** Whether the field holds so much text that it should be cleared when idle. */
  get isClearable(): boolean {
    return this.consumedText.length >= MIN_CLEARABLE_LENGTH;
  }

  /** Follows a change of the field's text, and returns the part that is not submitted yet. */
  updateText(fieldText: string): string {
    if (!fieldText.startsWith(this.consumedText)) {
      const isBackspace = fieldText === this.consumedText.slice(0, -1);
      this.consumedText = isBackspace ? fieldText : '';
    }
    return fieldText.slice(this.consumedText.length);
  }

  /** Returns the scan that the Enter key ended. */
  takeScan(fieldText: string): string {
    const scannedValue = this.updateText(fieldText);
    this.consumedText = fieldText;
    return scannedValue;
  }
}
