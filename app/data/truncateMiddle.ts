const ELLIPSIS = '…';

/**
 * Shortens `text` to at most `maxLength` UTF-16 code units without splitting a
 * surrogate pair. It keeps the end, where serial numbers differ.
 */
export function truncateMiddle(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const keptLength = maxLength - ELLIPSIS.length;
  const headLength = Math.ceil(keptLength / 2);
  const head = text.slice(0, headLength).replace(/[\uD800-\uDBFF]$/, '');
  const tail = text
    .slice(text.length - (keptLength - headLength))
    .replace(/^[\uDC00-\uDFFF]/, '');
  return `${head}${ELLIPSIS}${tail}`;
}
