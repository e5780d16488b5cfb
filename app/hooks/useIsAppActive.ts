import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// `currentState` can be `unknown` at launch, which counts as active.
function getIsAppActive(): boolean {
  const { currentState } = AppState;
  return currentState !== 'background' && currentState !== 'inactive';
}

/** Returns whether the app is in the foreground and receives input. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, getIsAppActive);
}
