import { fireEvent, screen } from '@testing-library/react-native';

import { MODE_NAMES } from '@app/data/formatting';
import { DEFAULT_SETTINGS } from '@app/data/settings';

import type { Label } from '../../../dev/services/FakeScanner';
import { pressButton, selectMenuAction, typeText } from './actions';
import type { TestServices } from './launch';
import { advanceTime, runEvent, waitForIdle } from './time';

/** Long enough for the camera filter to confirm an unlisted code. */
const LABEL_DURATION_MS = 400;

/** Goes from the home screen to Import Preview with a file named "Order 7.txt". */
export async function importFile(
  { files }: TestServices,
  mode: 'serial' | 'quantity',
  content: string | Uint8Array,
) {
  files.queuePick('Order 7.txt', content);
  await pressButton(MODE_NAMES[mode], 'Import text file');
}

/** Keeps `label` in view until the test hides it or ends. */
export function showLabel({ camera }: TestServices, label: Label) {
  return runEvent(() => camera.showLabels([label]));
}

/** Shows `label` to the camera for `durationMs`, then takes it away. */
export async function holdLabel(
  { camera }: TestServices,
  label: Label,
  durationMs = LABEL_DURATION_MS,
) {
  await runEvent(() => camera.showLabels([label], durationMs));
  await advanceTime(durationMs);
}

/** Scans `labels` with the camera, and waits for the cooldown after each. */
export async function scanLabels(services: TestServices, ...labels: Label[]) {
  for (const label of labels) {
    await holdLabel(services, label);
    await advanceTime(DEFAULT_SETTINGS.cooldownMs);
  }
}

/** Types each of `codes` into the manual entry field, followed by Enter. */
export async function enterCodes(...codes: string[]) {
  for (const text of codes) {
    await typeText('Type a code', text);
    fireEvent(screen.getByLabelText('Type a code'), 'submitEditing', {
      nativeEvent: { text },
    });
    await waitForIdle();
  }
}

export async function selectScanMode(label: string) {
  await pressButton(/^Scan mode/);
  await selectMenuAction(label);
}

export function finishCheck() {
  return pressButton('Finish', 'Finish check');
}
