import fc from 'fast-check';

import { selectChecklists } from '@app/features/checklists/slice';
import { deleteChecklist } from '@app/features/checklists/thunks';

import { TestApp } from '../TestApp';
import { runUntilStop } from './appState';
import { describeApp, describeModel, listSteps } from './model';

const MIN_CRASH_COUNT = 1_000;

const faultArbitrary = fc.oneof(
  { arbitrary: fc.constant(null), weight: 12 },
  { arbitrary: fc.constant('fail'), weight: 5 },
  { arbitrary: fc.constantFrom('stop_before', 'stop_after'), weight: 3 },
);
const commandArbitrary = fc.record({
  stepSeed: fc.noBias(fc.nat(9_999)),
  argumentSeed: fc.noBias(fc.nat(9_999)),
  faults: fc.array(faultArbitrary, { minLength: 8, maxLength: 8 }),
});

/** Waits for the queued writes without retrying the failed ones. */
function waitForQueue(app) {
  return app.dispatch((_dispatch, _getState, { storageQueue }) =>
    storageQueue.runTask(async () => {}),
  );
}

/** Returns `model` with each state of its session in progress that `unsavedModels` holds. */
function listDurableModels(model, unsavedModels) {
  const active = model.sessions.find(({ verdict }) => verdict === null);
  const earlierStates = unsavedModels
    .flatMap(({ sessions }) => sessions)
    .filter(
      session =>
        session.verdict === null && session.reference === active?.reference,
    );
  return [
    model,
    ...earlierStates.map(state => ({
      ...model,
      sessions: model.sessions.map(session =>
        session === active ? state : session,
      ),
    })),
  ];
}

/** Returns the number of crashes. */
async function runSequence(commands) {
  let app = await TestApp.launch();
  const initialKeys = app.getStoredKeys();
  let model = { lists: [], sessions: [] };
  // The models before each log record that the app still reports as unsaved.
  let unsavedModels = [];
  let crashCount = 0;

  for (const [
    index,
    { stepSeed, argumentSeed, faults },
  ] of commands.entries()) {
    const steps = listSteps(model, `N${index}`, argumentSeed);
    const step = steps[stepSeed % steps.length];
    const remainingFaults = [...faults];
    app.storage.selectFault = () => remainingFaults.shift() ?? null;
    if (step.isLogRecord) {
      unsavedModels.push(model);
    }

    let possibleModels = [model, step.model];
    const outcome = await runUntilStop(app, async () => {
      await step.run(app);
      possibleModels = [step.model];
      await waitForQueue(app);
    });
    app.storage.selectFault = () => null;

    if (outcome === 'stopped') {
      crashCount += 1;
      app = await app.relaunch();
      const description = String(await describeApp(app));
      const candidates = possibleModels.flatMap(possible =>
        listDurableModels(possible, unsavedModels),
      );
      const descriptions = candidates.map(candidate =>
        String(describeModel(candidate)),
      );
      expect(descriptions).toContain(description);
      model = candidates[descriptions.indexOf(description)];
    } else {
      model = outcome === 'completed' ? step.model : model;
      expect(await describeApp(app)).toEqual(describeModel(model));
    }
    if (!app.state.storage.hasUnsavedChanges) {
      unsavedModels = [];
    }
  }

  for (const { id } of selectChecklists(app.state)) {
    await app.dispatch(deleteChecklist(id));
  }
  expect((await app.relaunch()).getStoredKeys()).toEqual(initialKeys);
  return crashCount;
}

test('random operations with failures and crashes agree with the model', async () => {
  let crashCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 40, maxLength: 40 }),
      async commands => {
        crashCount += await runSequence(commands);
      },
    ),
    { seed: 6, numRuns: 120 },
  );

  expect(crashCount).toBeGreaterThanOrEqual(MIN_CRASH_COUNT);
});
