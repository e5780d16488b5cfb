/** Runs of control characters, line separators and text direction overrides. */
const NON_PRINTING_PATTERN =
  /(?:[^ -~\u00A0-\uFFFF]|[\u2028-\u202E\u2066-\u2069])+/g;

/** Replaces the characters that would break or reorder a line of `text` with a space. */
export function toSingleLine(text: string): string {
  return text.replace(NON_PRINTING_PATTERN, ' ');
}
