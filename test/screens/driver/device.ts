import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { runEvent } from './time';

/** Presses the back button on Android, and swipes back on iOS. */
export function navigateBack() {
  return runEvent(() => {
    if (Platform.OS === 'android') {
      DeviceEventEmitter.emit('hardwareBackPress');
      return;
    }
    const topScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
    fireEvent(
      topScreen,
      topScreen.props.preventNativeDismiss
        ? 'nativeDismissCancelled'
        : 'dismissed',
      { nativeEvent: { dismissCount: 1 } },
    );
  });
}

export function setAppState(state: 'active' | 'background') {
  return runEvent(() => {
    AppState.currentState = state;
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener(state));
  });
}

/** Reports an on-screen keyboard of `height` points. A `height` of 0 hides it. */
export function setKeyboardHeight(height: number) {
  const phases = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  return runEvent(() =>
    phases.forEach(phase =>
      DeviceEventEmitter.emit(
        `keyboard${phase}${height > 0 ? 'Show' : 'Hide'}`,
        { endCoordinates: { screenX: 0, screenY: 844 - height, height } },
      ),
    ),
  );
}
