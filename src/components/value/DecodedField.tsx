import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTask } from '../../hooks/useTask';
import type { ByteString } from '../../lib/bytes/byteString';
import { decodeLayers, formatChain } from '../../lib/decoders/decodeLayers';
import {
  canEditTree,
  encodeScalar,
  replaceScalar,
} from '../../lib/decoders/editScalar';
import type { ScalarInput } from '../../lib/decoders/ScalarInput';
import { runTaskInSlices } from '../../lib/task';
import { listPathLabels, type NodeRow } from '../../lib/viewer/treeRows';
import { Card, SegmentedControl, Spinner, useSheet } from '../ui';
import { ScalarForm } from './ScalarForm';
import { useTreeRows } from './useTreeRows';
import { ValueTreeRow } from './ValueTreeRow';

export interface DecodedFieldProps {
  /** The draft, or undefined while it is invalid. */
  bytes: ByteString | undefined;
  /** Receives the whole value after an edit in the tree. Without it the tree is read-only. */
  onSave?: (bytes: ByteString) => unknown;
  onView: (bytes: ByteString) => unknown;
  /** The field that edits the value as text. */
  children: ReactNode;
}

/** For a sheet: a stored value's tree, if it has one, beside its text field. */
export function DecodedField({
  bytes,
  onSave,
  onView,
  children,
}: DecodedFieldProps) {
  const { t } = useTranslation('value');
  const showSheet = useSheet();
  // While the text is shown, the value as it was then, so that typing decodes nothing.
  const [frozenBytes, setFrozenBytes] = useState<ByteString>();
  const [isTextOnly, setIsTextOnly] = useState(false);
  const decodedBytes = isTextOnly ? undefined : (frozenBytes ?? bytes);
  const { result: decoding, error } = useTask(
    useCallback(
      function* decodeDraft() {
        return decodedBytes === undefined
          ? null
          : yield* decodeLayers(decodedBytes);
      },
      [decodedBytes],
    ),
  );
  const { rows, toggleRow } = useTreeRows(decoding?.tree);

  if (decoding === undefined && !error) return <Spinner />;
  if (!decoding?.tree && !isTextOnly) setIsTextOnly(true);

  async function editScalar(row: NodeRow) {
    if (!decoding) return;
    const input = await showSheet<ScalarInput | undefined>((close) => (
      <ScalarForm
        path={listPathLabels(row)}
        node={row.node}
        validate={(typed) => encodeScalar(decoding, row.node, typed)}
        onSave={(typed) => close(typed)}
        onCancel={() => close(undefined)}
      />
    ));
    if (!input) return;
    await onSave?.(
      await runTaskInSlices(replaceScalar(decoding, row.node, input)),
    );
  }

  const isTree = !!decoding?.tree && frozenBytes === undefined;
  const canEdit = !!onSave && !!decoding && canEditTree(decoding);
  return (
    <>
      {decoding?.tree && (
        <SegmentedControl
          options={[
            { value: 'tree', label: formatChain(decoding.formats) },
            { value: 'text', label: t('views.text') },
          ]}
          value={isTree ? 'tree' : 'text'}
          onChange={(view) =>
            setFrozenBytes(view === 'text' ? decodedBytes : undefined)
          }
        />
      )}
      {isTree ? (
        <Card style={{ padding: 0, gap: 0, overflow: 'hidden' }}>
          {rows.map((row) => (
            <ValueTreeRow
              key={row.id}
              row={row}
              actions={canEdit ? { editScalar } : undefined}
              onToggle={toggleRow}
              onView={(scalar) => onView(scalar.bytes)}
            />
          ))}
        </Card>
      ) : (
        children
      )}
    </>
  );
}
