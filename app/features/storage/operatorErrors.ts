import { OperatorError } from '@app/data/OperatorError';
import { DamagedDataError } from '@app/db/errors';

const FAILURES = {
  read: [
    'Could not open',
    'The phone could not read the saved data. Nothing was changed. Try again.',
  ],
  save: [
    'Could not save',
    'Nothing was changed. The phone may be out of storage space. Free some space and try again.',
  ],
  delete: [
    'Could not delete',
    'Nothing was deleted. Try again. If the phone is out of storage space, delete a few checks in History first.',
  ],
  share: [
    'Could not share',
    'The file could not be created or shared. The phone may be out of storage space. Free some space and try again.',
  ],
  pick: [
    'Could not read the file',
    'Check that the file is not empty, copy it onto this phone, and choose it again.',
  ],
} as const;

export type FailureKind = keyof typeof FAILURES;

function createDamagedDataError(): OperatorError {
  return new OperatorError(
    'Saved data is damaged',
    'Part of this list or check can no longer be read, so it cannot be used. Import the list again, or delete what is damaged and restore a backup.',
  );
}

export function createNotFoundError(noun: 'list' | 'check'): OperatorError {
  return new OperatorError(
    `This ${noun} is no longer available`,
    `Go back and choose another ${noun}.`,
  );
}

/** Runs `task`, and converts whatever it throws to an `OperatorError`. */
export async function translateErrors<Result>(
  kind: FailureKind,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    if (error instanceof OperatorError) {
      throw error;
    }
    if (error instanceof DamagedDataError) {
      throw createDamagedDataError();
    }
    const [title, message] = FAILURES[kind];
    throw Object.assign(new OperatorError(title, message), { cause: error });
  }
}
