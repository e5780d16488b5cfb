import { DEFAULT_SETTINGS } from '@app/data/settings';

import { TestApp } from '../../../test/TestApp';
import { selectSettings, updateSettings } from './slice';

test('the last of several quick changes is the one that is stored', async () => {
  const app = await TestApp.launch();
  app.dispatch(updateSettings({ cooldownMs: 500 }));
  app.dispatch(updateSettings({ cooldownMs: 3000 }));
  await app.waitForWrites();

  expect(selectSettings((await app.relaunch()).state).cooldownMs).toBe(3000);
});

test('an invalid change is ignored', async () => {
  const app = await TestApp.launch();
  app.dispatch(updateSettings({ barcodeTypes: [] }));

  expect(selectSettings(app.state)).toEqual(DEFAULT_SETTINGS);
});
