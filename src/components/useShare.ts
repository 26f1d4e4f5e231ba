import { useCallback } from 'react';
import { showErrorToast } from './ui';
import { useServices } from '../contexts/ServicesContext';

/** The returned function opens the share sheet and reports a failure itself. */
export function useShare() {
  const { shareText } = useServices();
  return useCallback(
    (content: { title: string; text: string }) =>
      shareText(content).catch(showErrorToast),
    [shareText],
  );
}
