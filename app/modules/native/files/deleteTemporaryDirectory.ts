import { unlink } from '@dr.pogodin/react-native-fs';

/** Never rejects: `directory` may not exist, and the system purges the cache by itself. */
export async function deleteTemporaryDirectory(
  directory: string,
): Promise<void> {
  await unlink(directory).catch(() => undefined);
}
