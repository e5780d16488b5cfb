import './environment';

import { render, screen } from '@testing-library/react-native';

import { App } from '@app/App';

import { createTestServices } from '../../createTestServices';
import { InMemoryStorage } from '../../InMemoryStorage';
import { TestApp } from '../../TestApp';
import { pressButton } from './actions';
import { waitForIdle } from './time';

export type TestServices = ReturnType<typeof createTestServices>;
type ServiceOverrides = Parameters<typeof createTestServices>[0];
type ListCodes = string[] | Record<string, number>;

/** Renders the whole app on its home screen, and returns the doubles that it runs on. */
export async function launchApp(overrides: ServiceOverrides = {}) {
  const services = createTestServices(overrides);
  render(<App services={services} />);
  await waitForIdle();
  return services;
}

/** Ends the app without notice, and launches it on what was stored until then. */
export function relaunchApp({ storage }: TestServices) {
  const snapshot = storage.getSnapshot();
  screen.unmount();
  return launchApp({ storage: new InMemoryStorage(snapshot) });
}

/** Returns a storage with the data that `seedData` saves through the app's thunks. */
export async function createSeededStorage(
  seedData: (app: TestApp) => Promise<unknown>,
) {
  const app = await TestApp.launch();
  await seedData(app);
  await app.waitForWrites();
  return new InMemoryStorage(app.storage.getSnapshot());
}

export async function launchSeededApp(
  seedData: (app: TestApp) => Promise<unknown>,
) {
  return launchApp({ storage: await createSeededStorage(seedData) });
}

/** Opens the Scanner on a list named "Shipment". `codes` is as in `buildChecklistDraft`. */
export async function launchScanner(
  codes: ListCodes = ['A1', 'A2', 'A3'],
  overrides: ServiceOverrides = {},
) {
  const storage = await createSeededStorage(app => app.startCheck(codes));
  const services = await launchApp({ storage, ...overrides });
  await pressButton(/^Resume Shipment/);
  return services;
}

/** Opens the Results of a finished check of `scannedCodes` against a list named "Shipment". */
export async function launchResults(codes: ListCodes, scannedCodes: string[]) {
  const services = await launchSeededApp(async app =>
    app.completeSession((await app.saveList(codes)).id, scannedCodes),
  );
  await pressButton('Shipment');
  return services;
}
