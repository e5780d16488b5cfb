import { createProgressReporter } from './progressReporter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports only completion within the interval', async () => {
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(onProgress);
  await reportProgress(0.5);
  await reportProgress(1);

  expect(onProgress.mock.calls).toEqual([[1]]);
});

test('reports and yields to the event loop after the interval', async () => {
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(onProgress);
  jest.advanceTimersByTime(50);
  reportProgress(0.5);

  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(jest.getTimerCount()).toBe(1);
});
