import { trimCode } from './codeText';

describe('trimCode', () => {
  it('removes any mix of spaces and zero-width characters from the ends', () => {
    expect(trimCode(' \u200B\u00A0K1\u2060\t\uFEFF\u200E ')).toBe('K1');
  });

  it('keeps inner spaces, accented letters and a group separator', () => {
    expect(trimCode('\u001DK 1é')).toBe('\u001DK 1é');
  });
});
