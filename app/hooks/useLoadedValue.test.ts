import { act, renderHook } from '@testing-library/react-native';

import { useLoadedValue } from './useLoadedValue';

function runTimers() {
  return act(() => jest.runAllTimersAsync());
}

async function renderLoadedValue(loadValue: () => unknown) {
  const hook = renderHook(useLoadedValue, { initialProps: loadValue });
  await runTimers();
  return hook;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('the previous value stays while a changed loader runs', async () => {
  const { result, rerender } = await renderLoadedValue(() => 'first');

  rerender(() => 'second');

  expect(result.current).toMatchObject({ value: 'first', isLoading: true });
});

test('the late result of a replaced loader is ignored', async () => {
  let resolveFirstLoad;
  const { result, rerender } = await renderLoadedValue(
    () => new Promise(resolve => (resolveFirstLoad = resolve)),
  );
  rerender(() => 'second');
  await runTimers();

  await act(async () => resolveFirstLoad('first'));

  expect(result.current).toMatchObject({ value: 'second', isLoading: false });
});

test('reloadValue replaces an error with the value', async () => {
  const { result } = await renderLoadedValue(
    jest.fn().mockRejectedValueOnce(new Error('EIO')).mockReturnValue('value'),
  );
  expect(result.current.error.message).toContain('EIO');

  act(() => result.current.reloadValue());
  await runTimers();

  expect(result.current).toMatchObject({ value: 'value', error: null });
});
