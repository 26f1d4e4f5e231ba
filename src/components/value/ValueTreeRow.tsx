import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ByteString } from '../../lib/bytes/byteString';
import {
  getChildLabel,
  previewLabel,
} from '../../lib/decoders/tree/formatTree';
import type { NodeRow, TreeRow } from '../../lib/viewer/treeRows';
import { IconButton } from '../ui';
import { NodeSummary, Remark, SummaryText } from './NodeSummary';
import { canEditInSheet } from './ScalarForm';
import { TreeRowLayout } from './TreeRowLayout';

/** What the user can change in a tree. */
export interface TreeActions {
  editScalar: (row: NodeRow) => unknown;
  /** Offered on each object and each property that is an array. */
  openMenu?: (row: NodeRow) => unknown;
}

interface ValueTreeRowProps {
  row: TreeRow;
  actions?: TreeActions;
  onToggle: (row: TreeRow) => void;
  onView: (scalar: { title: string; bytes: ByteString }) => unknown;
}

/** A press expands a container or a range, and edits a scalar or opens it full-screen. */
export const ValueTreeRow = memo(function ValueTreeRow({
  row,
  actions,
  onToggle,
  onView,
}: ValueTreeRowProps) {
  const { t } = useTranslation('value');
  const { depth, isExpanded } = row;
  if (row.kind === 'range') {
    const { firstIndex: first, lastIndex: last } = row;
    return (
      <TreeRowLayout {...{ depth, isExpanded }} onPress={() => onToggle(row)}>
        <SummaryText text={t('tree.range', { first, last })} />
      </TreeRowLayout>
    );
  }

  const { node, parent, index } = row;
  const name = parent && previewLabel(getChildLabel(parent.node, index));
  const title = name ?? t('label');
  const key = parent?.node.keys?.[index];
  const keyRemark = typeof key === 'object' && key.annotation;
  const openMenu =
    (node.kind === 'map' || (node.children && key !== undefined)) &&
    actions?.openMenu;

  const pressRow = () => {
    if (node.children) return onToggle(row);
    if (actions && canEditInSheet(node)) return actions.editScalar(row);
    onView({ title, bytes: node.text });
  };

  return (
    <TreeRowLayout
      name={name}
      depth={depth}
      isExpanded={node.children?.length ? isExpanded : undefined}
      onPress={pressRow}
      trailing={
        openMenu && (
          <IconButton
            icon={Ellipsis}
            size={16}
            color="secondaryText"
            label={t('tree.actions', { name: name ?? t('tree.root') })}
            onPress={() => openMenu(row)}
          />
        )
      }
    >
      <NodeSummary node={node} />
      {!!keyRemark && <Remark text={previewLabel(keyRemark)} />}
    </TreeRowLayout>
  );
});
