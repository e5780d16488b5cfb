import { OperatorError } from './OperatorError';

/** Returns `error` if it is an OperatorError, or else a general one that quotes its message. */
export function toOperatorError(error: unknown): OperatorError {
  if (error instanceof OperatorError) {
    return error;
  }
  const detail = error instanceof Error ? error.message : String(error);
  return new OperatorError(
    'That did not work',
    `Try again. If it keeps happening, restart Tallydock.\n\nDetails: ${detail}`,
  );
}
