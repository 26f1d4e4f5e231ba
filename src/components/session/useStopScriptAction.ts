import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../hooks/useCanWrite';
import type { ServerCondition } from '../../lib/connection/serverCondition';
import { stopScript } from '../../lib/connection/stopScript';
import { type Action, showErrorToast, showToast } from '../ui';
import { useWrite } from '../write/useWrite';

/** Undefined unless a script or function blocks the server, and this connection may write. */
export function useStopScriptAction(
  condition: ServerCondition,
): Action | undefined {
  const { t } = useTranslation('connection');
  const canWrite = useCanWrite();
  const { submitWrite } = useWrite();
  if (condition.kind !== 'busy' || !canWrite) return undefined;
  const { endpoint, killCommand } = condition;
  if (killCommand === undefined) return undefined;

  const label = t(`stop.${killCommand}.action`);
  const onPress = async () => {
    const outcome = await submitWrite(
      {
        title: t(`stop.${killCommand}.title`),
        message: t(`stop.${killCommand}.message`),
        confirmLabel: label,
        isDestructive: true,
        alwaysConfirm: true,
      },
      (writer) => stopScript(writer, endpoint, killCommand),
    );
    if (outcome.error) showErrorToast(outcome.error);
    if (outcome.status === 'applied') {
      showToast({ message: t(`stop.${killCommand}.done`) });
    }
  };
  return { label, onPress };
}
