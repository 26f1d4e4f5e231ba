import type { ByteString } from '../../lib/bytes/byteString';
import type { Decoding } from '../../lib/decoders/decodeLayers';
import { encodeScalar, replaceScalar } from '../../lib/decoders/editScalar';
import { runTaskInSlices } from '../../lib/task';
import { listPathLabels, type NodeRow } from '../../lib/viewer/treeRows';
import { useSheet } from '../ui';
import type { CheckedSave } from '../write/useCheckedSave';
import { ScalarSheet } from './ScalarSheet';

/** The returned function edits the scalar of `row`, and saves the whole value with `createSave`. */
export function useScalarEdit() {
  const showSheet = useSheet();
  return <Value,>(
    decoding: Decoding,
    row: NodeRow,
    createSave: (bytes: ByteString) => CheckedSave<Value>,
  ) =>
    showSheet<void>((close) => (
      <ScalarSheet
        path={listPathLabels(row)}
        node={row.node}
        validate={(input) => encodeScalar(decoding, row.node, input)}
        createSave={async (input) =>
          createSave(
            await runTaskInSlices(replaceScalar(decoding, row.node, input)),
          )
        }
        onClose={close}
      />
    ));
}
