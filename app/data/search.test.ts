import { filterByQuery } from './search';

const ENTRIES = [{ code: 'BRG-6204', description: 'Bearing' }, { code: 'A.1' }];

function findCodes(query: string) {
  return filterByQuery(ENTRIES, query, entry => [
    entry.code,
    entry.description,
  ]).map(entry => entry.code);
}

test.each([
  ['a blank query keeps every item', '  ', ['BRG-6204', 'A.1']],
  ['letter case and surrounding spaces are ignored', ' brg ', ['BRG-6204']],
  ['any text of an item can match', 'earing', ['BRG-6204']],
  ['a query is not a regular expression', '.', ['A.1']],
  ['an absent text never matches', 'undefined', []],
])('%s', (_title, query, expectedCodes) => {
  expect(findCodes(query)).toEqual(expectedCodes);
});
