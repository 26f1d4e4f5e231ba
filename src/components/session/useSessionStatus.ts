import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';

/** The active session's dot and its label. A server that has stopped answering is not shown as connected. */
export function useSessionStatus() {
  const { t } = useTranslation(['shell', 'connection']);
  const status = useAppSelector((state) => state.session.status);
  const isUnresponsive = useAppSelector(
    (state) => state.session.condition?.kind === 'unresponsive',
  );
  return isUnresponsive
    ? {
        dot: 'connecting' as const,
        label: t('connection:conditions.unresponsive.status'),
      }
    : { dot: status, label: t(`status.${status}`) };
}
