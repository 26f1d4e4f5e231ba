import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** iOS reports `inactive` in the app switcher and under system prompts. */
export function useAppState() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}
