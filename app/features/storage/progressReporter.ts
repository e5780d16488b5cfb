import type { ProgressListener } from '@app/data/progress';

const REPORT_INTERVAL_MS = 50;

type ProgressReporter = (fraction: number) => Promise<void>;

/**
 * Returns a function for a long task to await after each step. At intervals it
 * calls `onProgress` and yields to the event loop, so that the screen can render.
 */
export function createProgressReporter(
  onProgress: ProgressListener,
): ProgressReporter {
  let lastReportTime = Date.now();
  return async fraction => {
    if (Math.abs(Date.now() - lastReportTime) >= REPORT_INTERVAL_MS) {
      onProgress(fraction);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastReportTime = Date.now();
    } else if (fraction === 1) {
      onProgress(fraction);
    }
  };
}
