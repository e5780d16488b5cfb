/** Zero-width characters and direction marks, which `String.prototype.trim` keeps. */
const ZERO_WIDTH_CHARACTERS =
  '\u200B\u200C\u200D\u200E\u200F\u202A\u202B\u202C\u202D\u202E\u2060';

function isInvisible(character: string): boolean {
  return character.trim() === '' || ZERO_WIDTH_CHARACTERS.includes(character);
}

/** Removes whitespace, no-break spaces and zero-width characters from both ends of `text`. */
export function trimCode(text: string): string {
  if (text === '') {
    return text;
  }
  const first = text[0] ?? '';
  const last = text[text.length - 1] ?? '';
  // Most text starts and ends with visible ASCII, and a comparison costs less than a call on Hermes.
  if (first > ' ' && first <= '~' && last > ' ' && last <= '~') {
    return text;
  }
  const trimmedText = text.trim();
  let start = 0;
  let end = trimmedText.length;
  while (start < end && isInvisible(trimmedText.charAt(start))) {
    start += 1;
  }
  while (end > start && isInvisible(trimmedText.charAt(end - 1))) {
    end -= 1;
  }
  return trimmedText.slice(start, end);
}
