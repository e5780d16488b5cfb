import { truncateMiddle } from '../truncateMiddle';
import { toSingleLine } from './singleLine';

/** At up to 3 UTF-8 bytes per code unit, this leaves 75 of a file name's 255 bytes for a suffix. */
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_NAME = 'Untitled';

/** Characters that file systems or `file://` URLs reserve. */
const RESERVED_PATTERN = /[\\/:*?"<>|#%]/g;
/** With the `u` flag, the surrogate range matches only unpaired surrogates. */
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;
const WINDOWS_DEVICE_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Makes `name`, without its extension, a valid file name on phones and computers. */
export function sanitizeFileName(name: string): string {
  const baseName = toSingleLine(name)
    .replace(RESERVED_PATTERN, '_')
    .replace(UNPAIRED_SURROGATE_PATTERN, '_')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_PATTERN, '$&_');
  return truncateMiddle(baseName, MAX_BASE_NAME_LENGTH) || FALLBACK_NAME;
}
