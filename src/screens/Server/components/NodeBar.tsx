import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NodePicker } from '../../../components/NodePicker';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useSession } from '../../../hooks/useSession';
import {
  type Endpoint,
  formatEndpoint,
} from '../../../lib/connection/Connector';
import { summarizeNodes } from '../../../lib/server/summarizeNodes';
import { selectIsConnected } from '../../../store/selectors';
import { spacing } from '../../../theme';
import { useServerStatus } from '../hooks/useServerStatus';

interface NodeBarProps {
  node?: Endpoint;
  hasTotals?: boolean;
  onSelect: (node: Endpoint | undefined) => void;
}

/** It stays in view while the tab scrolls, so it alone says that the totals are partial. */
function TotalsBar({ onSelect }: Pick<NodeBarProps, 'onSelect'>) {
  const { t } = useTranslation('server');
  const { reading } = useServerStatus().status;
  const { answeredNodes, failedNodes } = summarizeNodes(reading?.nodes ?? []);
  const isPartial = failedNodes.length > 0;
  return (
    <NodePicker
      hasTotals
      label={t(isPartial ? 'nodes.partial' : 'nodes.totals', {
        answeredCount: answeredNodes.length,
        count: answeredNodes.length + failedNodes.length,
      })}
      labelColor={isPartial ? 'dangerText' : undefined}
      menuTitle={t('nodes.picker')}
      onSelect={onSelect}
      style={styles.picker}
    />
  );
}

/** Names the cluster nodes that the open tab shows. */
export function NodeBar({ node, hasTotals, onSelect }: NodeBarProps) {
  const { t } = useTranslation('server');
  const session = useSession();
  const isConnected = useAppSelector(selectIsConnected);
  if (hasTotals && !node) return <TotalsBar onSelect={onSelect} />;

  const [firstPrimary] = isConnected ? session.main.listPrimaries() : [];
  const shownNode = node ?? firstPrimary?.endpoint;
  return (
    <NodePicker
      label={t('nodes.picker')}
      menuTitle={t('nodes.picker')}
      address={shownNode && formatEndpoint(shownNode)}
      hasTotals={hasTotals}
      onSelect={onSelect}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: {
    marginVertical: 0,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
  },
});
