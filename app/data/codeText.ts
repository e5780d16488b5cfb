const FIRST_VISIBLE_ASCII = 0x21;
const LAST_VISIBLE_ASCII = 0x7e;
/** Whitespace (no-break spaces included), zero-width characters and direction marks. */
const INVISIBLE_CHARACTER = /[\s\u200B-\u200F\u202A-\u202E\u2060]/;

function isInvisibleAt(text: string, index: number): boolean {
  const charCode = text.charCodeAt(index);
  return (
    (charCode < FIRST_VISIBLE_ASCII || charCode > LAST_VISIBLE_ASCII) &&
    INVISIBLE_CHARACTER.test(text.charAt(index))
  );
}

/** Removes whitespace, no-break spaces and zero-width characters from both ends of `text`. */
export function trimCode(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && isInvisibleAt(text, start)) {
    start += 1;
  }
  while (end > start && isInvisibleAt(text, end - 1)) {
    end -= 1;
  }
  return text.slice(start, end);
}
