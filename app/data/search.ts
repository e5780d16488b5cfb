/** Keeps the items that contain `query`, in any letter case, in one of their texts. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => (string | undefined)[],
): readonly Item[] {
  const lowerCaseQuery = query.trim().toLowerCase();
  if (lowerCaseQuery === '') {
    return items;
  }
  return items.filter(item =>
    getTexts(item).some(text => text?.toLowerCase().includes(lowerCaseQuery)),
  );
}
