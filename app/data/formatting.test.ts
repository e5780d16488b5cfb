import {
  formatCount,
  formatDifference,
  formatNumber,
  joinDetails,
} from './formatting';

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '1,000'],
  [19_999_980_000, '19,999,980,000'],
])('formatNumber(%d) is "%s"', (value, expectedText) => {
  expect(formatNumber(value)).toBe(expectedText);
});

test('formatCount uses the singular only for 1', () => {
  expect([0, 1, 2000].map(count => formatCount(count, 'line'))).toEqual([
    '0 lines',
    '1 line',
    '2,000 lines',
  ]);
});

test('formatCount takes an irregular plural', () => {
  expect(formatCount(2, 'entry', 'entries')).toBe('2 entries');
});

test('formatDifference signs every value except 0', () => {
  expect([1, 0, -1200].map(formatDifference)).toEqual(['+1', '0', '−1,200']);
});

test('joinDetails omits absent and empty parts', () => {
  expect(joinDetails('A', false, '', undefined, 'B')).toBe('A · B');
});
