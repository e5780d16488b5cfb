import { KeyboardScanBuffer } from './KeyboardScanBuffer';

let buffer: KeyboardScanBuffer;

beforeEach(() => {
  buffer = new KeyboardScanBuffer();
  buffer.takeScan('A1');
});

test('a scan is the text after the previous scan, also for the same code', () => {
  expect(buffer.takeScan('A1A1')).toBe('A1');
});

test('Enter without new text gives an empty scan', () => {
  expect(buffer.takeScan('A1')).toBe('');
});

test('updateText returns the pending text without consuming it', () => {
  expect(buffer.updateText('A1B')).toBe('B');
  expect(buffer.takeScan('A1B2')).toBe('B2');
});

test('a backspace into the consumed text does not affect the next scan', () => {
  buffer.updateText('A');

  expect(buffer.takeScan('AB2')).toBe('B2');
});

test('a short text is not clearable', () => {
  expect(buffer.isClearable).toBe(false);
});

describe('a request to clear a long text', () => {
  const longText = 'A1'.repeat(3000);

  beforeEach(() => {
    buffer.takeScan(longText);
    expect(buffer.isClearable).toBe(true);
  });

  test('keeps the next scan whole when the field applies it', () => {
    buffer.updateText('A');

    expect(buffer.takeScan('A1')).toBe('A1');
  });

  test('keeps the next scan separate when the field drops it', () => {
    expect(buffer.takeScan(`${longText}A1`)).toBe('A1');
  });
});
