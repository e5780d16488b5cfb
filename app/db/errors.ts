/** A stored value is missing or invalid. Reading it again does not help. */
export class DamagedDataError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'DamagedDataError';
  }
}

/** The stored data has a format version above `FORMAT_VERSION`. */
export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Format version ${formatVersion} is not supported.`);
    this.name = 'NewerFormatError';
  }
}

/** Resolves to `null` when `result` rejects with `DamagedDataError`. */
export async function convertDamageToNull<Result>(
  result: Promise<Result>,
): Promise<Result | null> {
  try {
    return await result;
  } catch (error) {
    if (error instanceof DamagedDataError) {
      return null;
    }
    throw error;
  }
}
