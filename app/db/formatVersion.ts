import type { KeyValueStorage } from '@app/modules/storage';

import { NewerFormatError } from './errors';
import { FORMAT_VERSION, FORMAT_VERSION_KEY } from './keys';

/** An absent or damaged version counts as the current one, since each value is validated on reading. */
export async function assertSupportedFormat(
  storage: KeyValueStorage,
): Promise<void> {
  const formatVersion = Number(await storage.getItem(FORMAT_VERSION_KEY));
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(formatVersion);
  }
}
