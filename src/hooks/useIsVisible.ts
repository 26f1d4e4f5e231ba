import { useIsFocused } from '@react-navigation/native';
import { useAppState } from './useAppState';

/** True while the enclosing screen is focused and the app is in the foreground. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  const appState = useAppState();
  return isFocused && appState !== 'background';
}
