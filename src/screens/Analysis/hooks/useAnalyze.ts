import { Keyboard } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useWorkspace } from '../../../hooks/useSession';
import {
  type AnalysisQuery,
  analysisQueryChanged,
} from '../../../store/analysisSlice';
import { startAnalysis } from '../../../store/analysisThunks';
import { selectIsConnected } from '../../../store/selectors';

/** `runAnalysis` applies `changes` to the form, and runs it if the session is connected. */
export function useAnalyze() {
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const canAnalyze = useAppSelector(selectIsConnected);

  const runAnalysis = (changes: Partial<AnalysisQuery> = {}) => {
    Keyboard.dismiss();
    dispatch(analysisQueryChanged(changes));
    if (canAnalyze) void dispatch(startAnalysis(workspace));
  };
  return { canAnalyze, runAnalysis };
}
