import { selectWriteDecision } from '../store/selectors';
import { useAppSelector } from './useAppStore';

/** False while the write policy refuses writes, so that their controls are disabled. */
export function useCanWrite(): boolean {
  return useAppSelector(
    (state) => selectWriteDecision(state).kind !== 'refuse',
  );
}
