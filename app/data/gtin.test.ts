import { expandUpcE, hasValidCheckDigit, toGtin14 } from './gtin';

describe('hasValidCheckDigit', () => {
  it.each([
    ['5012345678900', true],
    ['5012345678901', false],
    ['50123456789 0', false],
    ['', false],
  ])('returns for %j %s', (digits, expected) => {
    expect(hasValidCheckDigit(digits)).toBe(expected);
  });
});

describe('toGtin14', () => {
  it.each(['12345678905', '012345678905', '00012345678905'])(
    'pads %s',
    code => {
      expect(toGtin14(code)).toBe('00012345678905');
    },
  );

  it.each(['123456784', '012345678906', '000012345678905'])(
    'rejects %s',
    code => {
      expect(toGtin14(code)).toBeNull();
    },
  );
});

describe('expandUpcE', () => {
  it.each([
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234558', '012345000058'],
  ])('expands %s to %s', (code, upcA) => {
    expect(expandUpcE(code)).toBe(upcA);
  });

  it.each(['04252615', '24252614', '425261'])('rejects %s', code => {
    expect(expandUpcE(code)).toBeNull();
  });
});
