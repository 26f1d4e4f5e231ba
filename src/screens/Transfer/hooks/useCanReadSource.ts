import { useAppSelector } from '../../../hooks/useAppStore';
import { selectIsConnected } from '../../../store/selectors';

/** True while connected, once the form names keys. A blank pattern never stands for `*`. */
export function useCanReadSource(): boolean {
  return useAppSelector((state) => {
    const { keys, patternText } = state.transfer.source;
    const hasSource = keys !== undefined || patternText.trim() !== '';
    return hasSource && selectIsConnected(state);
  });
}
