import type { PropsWithChildren, ReactElement } from 'react';
import { DeviceEventEmitter, Keyboard } from 'react-native';

const KEYBOARD_HEIGHT = 260;

// react-native-web's Keyboard emits no events.
Keyboard.addListener = (eventName, listener) =>
  DeviceEventEmitter.addListener(eventName, listener);

export function emitKeyboardShow(): void {
  DeviceEventEmitter.emit('keyboardDidShow', {
    endCoordinates: { height: KEYBOARD_HEIGHT },
  });
}

/** Occupies the area of an on-screen keyboard below `children`. */
export function StoryKeyboard({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <div className="story-keyboard" style={{ height: KEYBOARD_HEIGHT }} />
    </>
  );
}
