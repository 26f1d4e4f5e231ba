import { selectIsConnected } from '../store/selectors';
import { useAppSelector } from './useAppStore';
import { useIsVisible } from './useIsVisible';

/** A screen polls only while it is visible and connected. */
export function useCanPoll(): boolean {
  const isConnected = useAppSelector(selectIsConnected);
  return useIsVisible() && isConnected;
}
