import { trimCode } from './codeText';

type TextMatcher = (text: string | undefined) => boolean;

/** Matches `query` anywhere in a text, in any letter case. A blank query matches everything. */
export function createTextMatcher(query: string): TextMatcher {
  const searchText = trimCode(query).toLowerCase();
  if (searchText === '') {
    return () => true;
  }
  return text => text !== undefined && text.toLowerCase().includes(searchText);
}

/** Keeps the items that contain `query` in one of their texts. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => (string | undefined)[],
): Item[] {
  const matchesQuery = createTextMatcher(query);
  return items.filter(item => getTexts(item).some(matchesQuery));
}
