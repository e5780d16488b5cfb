import { buildCodes } from './builders';
import { InMemoryStorage } from './InMemoryStorage';

test('rejects a whole batch in which one value exceeds 1 MB in UTF-8', async () => {
  const storage = new InMemoryStorage();

  await expect(
    storage.setMany({ a: '1', b: '€'.repeat(333_334) }),
  ).rejects.toThrow('exceeds');
  expect(storage.getSnapshot()).toEqual({});
});

test('rejects a batch of 999 keys', async () => {
  await expect(new InMemoryStorage().getMany(buildCodes(999))).rejects.toThrow(
    'exceeds',
  );
});

test('completes concurrent writes out of order', async () => {
  const storage = new InMemoryStorage();
  await Promise.all([
    storage.setItem('key', 'first'),
    storage.setItem('key', 'second'),
  ]);

  expect(storage.getSnapshot()).toEqual({ key: 'first' });
});
