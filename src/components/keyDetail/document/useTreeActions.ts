import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { ByteString } from '../../../lib/bytes/byteString';
import { canEditTree } from '../../../lib/decoders/editScalar';
import { joinPath, previewLabel } from '../../../lib/decoders/tree/formatTree';
import {
  type DocumentValue,
  isEditableValue,
} from '../../../lib/values/DocumentValue';
import { findJsonTarget } from '../../../lib/values/jsonPathEdit';
import { listPathLabels, type NodeRow } from '../../../lib/viewer/treeRows';
import { type MenuOption, showErrorToast, useMenu } from '../../ui';
import { useScalarEdit } from '../../value/useScalarEdit';
import type { ValueDisplay } from '../../value/useValueDisplay';
import type { TreeActions } from '../../value/ValueTreeRow';
import { useChangeToast } from '../../write/useChangeToast';
import { useCheckedSave } from '../../write/useCheckedSave';
import { createDocumentSave, createJsonPathSave } from './createDocumentSave';
import { useJsonPathActions } from './useJsonPathActions';

/** An edit in the tree rewrites a string, but writes only its path of a JSON key. */
export function useTreeActions(
  keyName: ByteString,
  base: DocumentValue,
  display: ValueDisplay,
): TreeActions | undefined {
  const { decoding, isJsonKey } = display;
  const { t } = useTranslation('value');
  const showMenu = useMenu();
  const editInValue = useScalarEdit();
  const pathActions = useJsonPathActions(keyName);
  const { runSave } = useCheckedSave();
  const showChangeToast = useChangeToast();
  if (!decoding || !canEditTree(decoding)) return undefined;

  if (!isJsonKey || !decoding.tree?.children) {
    if (!isEditableValue(base)) return undefined;
    return {
      editScalar: (row) =>
        editInValue(decoding, row, (bytes) =>
          createDocumentSave(keyName, display, base, bytes),
        ),
    };
  }

  async function openMenu(row: NodeRow) {
    const target = findJsonTarget(base.bytes, row);
    const options: MenuOption<'add' | 'remove'>[] = [];
    if (row.node.kind === 'map') {
      options.push({ value: 'add', label: t('property.add'), icon: Plus });
    }
    if (row.parent?.node.kind === 'map') {
      const label = t('property.remove');
      options.push({
        value: 'remove',
        label,
        icon: Trash,
        isDestructive: true,
      });
    }
    const title = previewLabel(joinPath(listPathLabels(row)));
    const action = await showMenu({ title, options });
    if (action === 'add') await pathActions.addProperty(target);
    if (action !== 'remove') return;
    const outcome = await runSave(
      createJsonPathSave(keyName, target, undefined),
    );
    if (outcome.status === 'applied') {
      showChangeToast(outcome.change, { message: t('property.removed') });
    } else if (outcome.error) showErrorToast(outcome.error);
  }

  return {
    editScalar: (row) =>
      pathActions.editScalar(findJsonTarget(base.bytes, row), row.node),
    openMenu,
  };
}
