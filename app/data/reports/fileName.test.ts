import { sanitizeFileName } from './fileName';

test.each([
  ['keeps ordinary text', 'Größe 箱 📦 v1.2', 'Größe 箱 📦 v1.2'],
  [
    'replaces reserved characters',
    'a/b\\c:d*e?f"g<h>i|j#k%l',
    'a_b_c_d_e_f_g_h_i_j_k_l',
  ],
  ['replaces control characters', 'a\r\nb\0c\u202Ed', 'a b c d'],
  ['replaces an unpaired surrogate', 'a\uD83Db', 'a_b'],
  ['stays inside its directory', '../../list', '_.._list'],
  ['removes dots and spaces at the ends', ' .list. ', 'list'],
  ['avoids a Windows device name', 'NUL', 'NUL_'],
  ['names an empty result', '...', 'Untitled'],
])('%s', (_title, name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

test('leaves room for a suffix within 255 bytes', () => {
  expect(
    Buffer.byteLength(sanitizeFileName('箱'.repeat(80))),
  ).toBeLessThanOrEqual(180);
});
