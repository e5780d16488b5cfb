import { ActionSheetIOS, Platform } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, runEvent, waitForIdle } from './time';

/** Covers the opening or closing animation of the Android sheet. */
export const SHEET_ANIMATION_MS = 300;

type Name = string | RegExp;

/** Finds a button by its accessibility label, or by one of the texts in it. */
export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export async function pressByRole(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForIdle();
}

/** Presses one button after the other. */
export async function pressButton(...names: Name[]) {
  for (const name of names) {
    await pressByRole('button', name);
  }
}

/** Presses twice before any timer or promise runs. */
export async function doublePressButton(name: Name) {
  const button = getButton(name);
  await runEvent(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function longPressButton(name: Name) {
  fireEvent(getButton(name), 'longPress');
  await waitForIdle();
}

/** A swipe needs layout, so this runs the row's Delete action as a screen reader does. */
export async function runDeleteAction(rowName: Name) {
  fireEvent(getButton(rowName), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await waitForIdle();
}

export function selectTab(name: Name) {
  return pressByRole('tab', name);
}

export async function toggleSwitch(name: string) {
  const element = screen.getByRole('switch', { name });
  fireEvent(element, 'valueChange', !element.props.value);
  await waitForIdle();
}

/** Replaces the text of the field labelled `label`. */
export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

/** Selects from the open action menu: the system sheet on iOS, a rendered one on Android. */
export async function selectMenuAction(label: string) {
  if (Platform.OS === 'android') {
    await advanceTime(SHEET_ANIMATION_MS);
    await pressButton(label);
    await advanceTime(SHEET_ANIMATION_MS);
    return;
  }
  const showSheet = jest.mocked(ActionSheetIOS.showActionSheetWithOptions);
  expect(showSheet).toHaveBeenCalledTimes(1);
  const [[{ options }, selectIndex]] = showSheet.mock.calls;
  expect(options).toContain(label);
  showSheet.mockClear();
  await runEvent(() => selectIndex(options.indexOf(label)));
}
