import { TestApp } from '../../../test/TestApp';
import {
  dismissProblem,
  ignoreCode,
  restoreCode,
  setScanQuantity,
  undoLastScan,
  undoScan,
} from './scanThunks';

let app;
beforeEach(async () => {
  app = await TestApp.launch();
  await app.startCheck({ X: 2, Y: 10 });
});

describe('the problem banner', () => {
  test('stays through a later successful scan', async () => {
    await app.scanCodes(['Q9', 'X']);

    expect(app.state.scanner.problem.row.code).toBe('Q9');
  });

  test('names a near match', async () => {
    await app.scanCodes(['x']);

    expect(app.state.scanner.problem.nearMatch).toEqual({
      code: 'X',
      difference: 'letter_case',
    });
  });

  test.each([
    ['it is dismissed', dismissProblem()],
    ['its scan is undone', undoLastScan()],
    ['its code is ignored', ignoreCode('Q9')],
  ])('ends when %s', async (_name, thunk) => {
    await app.scanCodes(['Q9']);
    app.dispatch(thunk);

    expect(app.state.scanner.problem).toBeNull();
  });

  test('ends when undoing an earlier scan removes the surplus', async () => {
    await app.scanCodes(['X', 'X', 'X']);
    app.dispatch(undoScan(0));

    expect(app.state.scanner.problem).toBeNull();
  });
});

describe('a quantity change', () => {
  test('within the expected quantity is not signalled as a scan', async () => {
    await app.scanCodes(['Y']);
    const { lastScan } = app.state.scanner;
    app.dispatch(setScanQuantity(0, 10));

    expect(app.state.scanner.totals.scannedUnitCount).toBe(10);
    expect(app.state.scanner.lastScan).toBe(lastScan);
  });

  test('that makes a later scan over raises the problem', async () => {
    await app.scanCodes(['Y', 'Y']);
    app.dispatch(setScanQuantity(0, 10));

    expect(app.state.scanner.problem.row).toMatchObject({
      index: 1,
      result: 'over',
    });
    expect(app.services.sound.playProblemFeedback).toHaveBeenCalledTimes(1);
  });
});

test('undoing a scan twice acts once', async () => {
  await app.scanCodes(['X', 'X']);
  app.dispatch(undoScan(0));
  app.dispatch(undoScan(0));

  expect(app.state.scanner.totals.scannedUnitCount).toBe(1);
});

test('a typed ignored code is recorded without feedback', async () => {
  app.dispatch(ignoreCode('Q9'));
  await app.scanCodes(['Q9']);

  expect(app.state.scanner).toMatchObject({
    problem: null,
    lastScan: { ignored: true },
  });
  expect(app.services.sound.playProblemFeedback).not.toHaveBeenCalled();
  expect(app.services.sound.playSuccessFeedback).not.toHaveBeenCalled();
});

test('a relaunch restores the state after every kind of correction', async () => {
  await app.scanCodes(['X', 'Y', 'Q8', 'Q9']);
  [
    undoScan(0),
    setScanQuantity(1, 7),
    ignoreCode('Q8'),
    ignoreCode('Q9'),
    restoreCode('Q8'),
  ].forEach(thunk => app.dispatch(thunk));
  await app.waitForWrites();

  expect(app.state.scanner.ignoredCodes).toEqual(['Q9']);
  expect((await app.relaunch()).state.scanner).toEqual({
    ...app.state.scanner,
    lastScan: null,
    problem: null,
  });
});
