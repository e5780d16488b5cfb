import {
  createCounter,
  enterCodes,
  getActiveResults,
} from '../../../test/scanning/counterBuilders';
import { MAX_CODE_LENGTH } from '../limits';

const LONGEST_CODE = 'X'.repeat(MAX_CODE_LENGTH);

function createRecord(listedCodes, value) {
  return createCounter('serial', listedCodes).createScanRecord({
    value,
    symbology: 'qr-code',
    source: 'camera',
    scannedAt: 5,
  });
}

test('omits rawCode when the value is the code', () => {
  expect(createRecord(['K-1'], 'K-1')).toStrictEqual({
    type: 'scan',
    code: 'K-1',
    symbology: 'qr-code',
    source: 'camera',
    quantity: 1,
    scannedAt: 5,
  });
});

test("stores the entry's code, and the value as rawCode", () => {
  expect(createRecord(['K-1'], ']Q321K-1')).toMatchObject({
    code: 'K-1',
    rawCode: ']Q321K-1',
  });
});

test('stores the cleaned value of an unlisted code', () => {
  expect(createRecord(['K-1'], ']Q3U-1 ').code).toBe('U-1');
});

test.each(['', ' \t', '\x1D', ']C1'])(
  'creates no record for the blank value %j',
  value => {
    expect(createRecord(['K-1'], value)).toBeNull();
  },
);

test('matches a code of the maximum length behind a symbology identifier', () => {
  expect(createRecord([LONGEST_CODE], `]Q3${LONGEST_CODE}`).code).toBe(
    LONGEST_CODE,
  );
});

describe('a value above the maximum length', () => {
  test('is truncated in code and rawCode', () => {
    const { code, rawCode } = createRecord(['K-1'], `]Q3${'Y'.repeat(4000)}`);
    expect([code.length, rawCode.length]).toEqual([
      MAX_CODE_LENGTH,
      MAX_CODE_LENGTH,
    ]);
  });

  test('keeps its end', () => {
    expect(createRecord(['K-1'], `${LONGEST_CODE}42`).code).toMatch(/X…X+42$/);
  });

  test('is not cut inside a surrogate pair', () => {
    expect(createRecord(['K-1'], `a${'📦'.repeat(100)}`).code).toMatch(
      /^a📦+…📦+$/u,
    );
  });

  test('is not on the list when it begins with a listed code', () => {
    const counter = enterCodes(
      createCounter('serial', [LONGEST_CODE]),
      `${LONGEST_CODE}X`,
    );
    expect(getActiveResults(counter)).toEqual(['not_on_list']);
  });

  test('is not on the list when its truncation is a listed code', () => {
    const value = 'Y'.repeat(300);
    const counter = createCounter('serial', [
      createRecord(['K-1'], value).code,
    ]);
    expect(getActiveResults(enterCodes(counter, value))).toEqual([
      'not_on_list',
    ]);
  });

  test('can be ignored', () => {
    const value = 'Y'.repeat(300);
    const { code } = createRecord(['K-1'], value);
    expect(
      createCounter('serial', ['K-1'], [{ type: 'ignore', code }]).isIgnored(
        value,
      ),
    ).toBe(true);
  });
});
