import { useTranslation } from 'react-i18next';
import { NodePicker } from '../../../components/NodePicker';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { formatEndpoint } from '../../../lib/connection/Connector';
import { keylessNodeChosen } from '../../../store/cliSlice';

/** Names and changes the cluster node that runs commands without a key. */
export function NodeChip() {
  const { t } = useTranslation('cli');
  const dispatch = useAppDispatch();
  const endpoint = useAppSelector((state) => state.cli.keylessEndpoint);
  if (endpoint === undefined) return null;
  return (
    <NodePicker
      label={t('node.label')}
      menuTitle={t('node.label')}
      address={formatEndpoint(endpoint)}
      onSelect={(chosen) => chosen && dispatch(keylessNodeChosen(chosen))}
    />
  );
}
