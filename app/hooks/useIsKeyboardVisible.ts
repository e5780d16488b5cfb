import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** With a hardware keyboard, iOS reports its shortcut bar as a keyboard below this height. */
const MIN_KEYBOARD_HEIGHT = 120;

/** Returns whether the on-screen keyboard is open. */
export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    // Android emits only the `Did` events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, event =>
        setIsVisible(event.endCoordinates.height >= MIN_KEYBOARD_HEIGHT),
      ),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isVisible;
}
