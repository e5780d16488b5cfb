import { BackHandler } from 'react-native';

/**
 * Makes the Escape key act as Android's back button for dialogs and menus.
 * react-native-web's own BackHandler only logs an error.
 */
export function installBrowserBackButton(): void {
  BackHandler.addEventListener = (_eventName, handler) => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'Escape') {
        handler({ type: 'hardwareBackPress', timeStamp: event.timeStamp });
      }
    }
    document.addEventListener('keydown', handleKeyDown);
    return {
      remove: () => document.removeEventListener('keydown', handleKeyDown),
    };
  };
}
