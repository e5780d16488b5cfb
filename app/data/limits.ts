export const MAX_FILE_SIZE_BYTES = 2 * 1024 * 1024;
export const MAX_ENTRY_COUNT = 20_000;
export const MAX_CODE_LENGTH = 128;
export const MAX_DESCRIPTION_LENGTH = 200;
export const MAX_QUANTITY = 999_999;
/** Applies to a checklist name, a session reference and `checkedBy`. */
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 1_000;
