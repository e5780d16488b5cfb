import { act } from '@testing-library/react-native';

/** `act` defers rendering until it ends, so time advances in steps of about one frame. */
const TIME_STEP_MS = 20;
/** Covers a task, the screen that it opens, and that screen's loading. */
const IDLE_DURATION_MS = 120;

/** Advances the fake clock, and runs the timers, promises and renders that become due. */
export async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
  }
}

export function waitForIdle() {
  return advanceTime(IDLE_DURATION_MS);
}

/** Runs `emitEvent`, then waits until the app has responded. */
export async function runEvent(emitEvent: () => void) {
  await act(async () => emitEvent());
  await waitForIdle();
}

/** Advances `performance.now` by `durationMs` without running a timer, as blocking code does. */
export function stallThread(durationMs: number) {
  const getTimestamp = performance.now.bind(performance);
  jest
    .spyOn(performance, 'now')
    .mockImplementation(() => getTimestamp() + durationMs);
}
