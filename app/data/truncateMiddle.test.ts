import { truncateMiddle } from './truncateMiddle';

test('keeps a text of maxLength', () => {
  expect(truncateMiddle('ABCDEF', 6)).toBe('ABCDEF');
});

test('keeps both ends of a longer text within maxLength', () => {
  expect(truncateMiddle('ABCDEFGH', 7)).toBe('ABC…FGH');
});

test('never splits a surrogate pair', () => {
  expect(truncateMiddle('📦📦📦📦', 7)).toBe('📦…📦');
});
