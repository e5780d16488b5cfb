import { TextInput } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  expectFeedback,
  expectText,
  getScanRows,
  launchScanner,
  pressButton,
  relaunchApp,
  runEvent,
  selectScanMode,
  type TestServices,
  waitForIdle,
} from './driver';

const FIELD_LABEL = 'Keyboard scanner input';
/** Longer than the field's idle delay. */
const IDLE_DURATION_MS = 1200;

let services: TestServices;
/** The native text of the field, which the app does not control. */
let fieldText: string;

function getField() {
  return screen.getByLabelText(FIELD_LABEL, { includeHiddenElements: true });
}

/** Sends `keystrokes` without a render in between. "\n" is the Enter key. */
function sendKeystrokes(keystrokes: string) {
  const field = getField();
  return runEvent(() => {
    for (const key of keystrokes) {
      if (key === '\n') {
        field.props.onSubmitEditing({ nativeEvent: { text: fieldText } });
      } else {
        fieldText += key;
        field.props.onChangeText(fieldText);
      }
    }
  });
}

/** Moves the focus away from the scanner's field, and returns whether the app requests it back. */
async function loseFocusTo(fieldLabel: string | null) {
  const requestFocus = jest.mocked(TextInput.prototype.focus).mockClear();
  fireEvent(getField(), 'blur');
  if (fieldLabel !== null) {
    fireEvent(screen.getByLabelText(fieldLabel), 'focus');
  }
  await waitForIdle();
  return { isFocusRequested: requestFocus.mock.calls.length > 0 };
}

beforeEach(async () => {
  fieldText = '';
  services = await launchScanner({ A1: 5, A2: 5 });
  await selectScanMode('Keyboard scanner');
  fireEvent(getField(), 'focus');
});

test('the camera is off, and the field opens no on-screen keyboard', () => {
  expect(screen.UNSAFE_queryByType(services.camera.CameraView)).toBeNull();
  expect(getField()).toHaveProp('showSoftInputOnFocus', false);
  fireEvent(getField(), 'focus');
  expectText('Ready for the scanner');
});

test('scans in quick succession are neither joined nor lost', async () => {
  await sendKeystrokes('A1\nA2\nA1\nA1\n');

  expect(getScanRows()).toEqual(['A1, OK', 'A1, OK', 'A2, OK', 'A1, OK']);
  expectFeedback(services, { success: 4, problem: 0 });
});

test('a second Enter after a code records nothing', async () => {
  await sendKeystrokes('A1\n\n');

  expect(getScanRows()).toEqual(['A1, OK']);
  expectFeedback(services, { success: 1, problem: 0 });
});

test('a code without Enter is reported', async () => {
  await sendKeystrokes('A1');
  await advanceTime(IDLE_DURATION_MS);

  expectText('Not counted: no Enter key');
  expectFeedback(services, { success: 0, problem: 1 });
});

test('a code without Enter is not joined with a later scan', async () => {
  await sendKeystrokes('A1');
  await advanceTime(IDLE_DURATION_MS);

  await sendKeystrokes('A2\n');

  expect(getScanRows()).toEqual(['A2, OK']);
});

test('the field takes a lost focus back', async () => {
  expect(await loseFocusTo(null)).toEqual({ isFocusRequested: true });
});

test('the field leaves the focus to manual entry', async () => {
  expect(await loseFocusTo('Type a code')).toEqual({ isFocusRequested: false });
  expectText('Scanner paused');
});

test('the field leaves the focus to the quantity field', async () => {
  await sendKeystrokes('A1\n');
  await pressButton('Change quantity, now 1');

  expect(await loseFocusTo('Quantity')).toEqual({ isFocusRequested: false });
});

test('the field takes the focus back when the keypad closes', async () => {
  await sendKeystrokes('A1\n');
  await pressButton('Change quantity, now 1');
  await loseFocusTo('Quantity');

  await pressButton('Cancel');

  fireEvent(getField(), 'focus');
  expectText('Ready for the scanner');
  expect(TextInput.prototype.focus).toHaveBeenCalled();
});

test('the Finish confirmation follows a scan that arrives while it is open', async () => {
  await sendKeystrokes('A1\nA2\n'.repeat(5));
  await pressButton('Finish');

  await sendKeystrokes('Q9\n');

  expectText('1 scan is flagged, so the result will be FAIL.');
});

test('the input mode survives a relaunch', async () => {
  await relaunchApp(services);

  await pressButton(/^Resume Shipment/);

  fireEvent(getField(), 'focus');
  expectText('Ready for the scanner');
});

test('the panel does not say Ready while the field lacks the focus', () => {
  fireEvent(getField(), 'focus');
  fireEvent(getField(), 'blur');

  expectText('One moment…');
});
