import { DEFAULT_SETTINGS } from '@app/data/settings';
import { selectSessions } from '@app/features/history/slice';
import { selectSettings, updateSettings } from '@app/features/settings/slice';

import { injectFault } from '../../../test/durability/appState';
import { InMemoryStorage } from '../../../test/InMemoryStorage';
import { TestApp } from '../../../test/TestApp';
import { launchApp } from './thunks';

let snapshot;
let finishedId;

beforeAll(async () => {
  const app = await TestApp.launch();
  app.dispatch(updateSettings({ cooldownMs: 3000 }));
  finishedId = await app.completeSession((await app.saveList()).id, ['A1']);
  snapshot = app.storage.getSnapshot();
});

test('the first launch stores format version 1', async () => {
  const app = await TestApp.launch();

  expect(app.storage.getSnapshot()['format-version']).toBe('1');
});

test('a launch reads only the format version, the settings and the headers', async () => {
  const app = await TestApp.launch(snapshot);

  expect(app.storage.calls.flatMap(call => call.keys)).toEqual([
    'format-version',
    'persist:settings',
    expect.stringMatching(/^checklist:[^:]+$/),
    `session:${finishedId}`,
  ]);
});

test('a launch reads 10,000 session headers in batches', async () => {
  const header = snapshot[`session:${finishedId}`];
  const manyHeaders = { ...snapshot };
  for (let index = 1; index < 10_000; index += 1) {
    const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    manyHeaders[`session:${id}`] = header.replace(finishedId, id);
  }
  const app = await TestApp.launch(manyHeaders);

  expect(selectSessions(app.state)).toHaveLength(10_000);
  expect(app.storage.calls.length).toBeLessThan(20);
});

describe.each([0, 1, 2, 3, 4])('when read %i of a launch fails', callIndex => {
  let app;
  beforeEach(async () => {
    app = new TestApp(new InMemoryStorage(snapshot));
    injectFault(app, callIndex, 'fail');
    await app.dispatch(launchApp());
  });

  test('nothing is written, whatever is dispatched', async () => {
    app.dispatch(updateSettings({ soundOn: false }));
    await expect(app.saveList()).rejects.toThrow();
    await app.waitForWrites();

    expect(app.state.storage.launchStatus).toBe('read_failed');
    expect(app.storage.getWriteCalls()).toEqual([]);
  });

  test('Retry loads the stored data', async () => {
    await app.dispatch(launchApp());

    expect(app.state.storage.launchStatus).toBe('ready');
    expect(selectSessions(app.state)).toHaveLength(1);
    expect(selectSettings(app.state).cooldownMs).toBe(3000);
  });
});

test('data of a newer format is neither loaded nor changed', async () => {
  const app = await TestApp.launch({ ...snapshot, 'format-version': '2' });
  await expect(app.saveList()).rejects.toThrow();

  expect(app.state.storage.launchStatus).toBe('newer_format');
  expect(app.storage.getWriteCalls()).toEqual([]);
});

test('overlapping launches load the session in progress once', async () => {
  const source = await TestApp.launch();
  await source.startCheck();
  const app = new TestApp(new InMemoryStorage(source.storage.getSnapshot()));
  await Promise.all([app.dispatch(launchApp()), app.dispatch(launchApp())]);

  expect(
    app.storage.calls.filter(({ keys }) => keys[0]?.endsWith(':log:count')),
  ).toHaveLength(1);
});

test.each([
  '{',
  'null',
  '{"values":"7"}',
  '{"values":"{\\"cooldownMs\\":-1}"}',
])('the damaged settings %s fall back to the defaults', async value => {
  const app = await TestApp.launch({ ...snapshot, 'persist:settings': value });

  expect(app.state.storage.launchStatus).toBe('ready');
  expect(selectSettings(app.state)).toEqual(DEFAULT_SETTINGS);
});
