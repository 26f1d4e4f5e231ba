import type { ByteString } from '../../../lib/bytes/byteString';
import { encodeJsonScalar } from '../../../lib/decoders/serialization/json';
import type { ValueNode } from '../../../lib/decoders/tree/ValueNode';
import { listJsonPathLabels } from '../../../lib/json/jsonPath';
import type { JsonTarget } from '../../../lib/values/jsonPathEdit';
import { useSheet } from '../../ui';
import { ScalarSheet } from '../../value/ScalarSheet';
import { createJsonPathSave } from './createDocumentSave';

/** The sheets that change one path of a JSON key. */
export function useJsonPathActions(keyName: ByteString) {
  const showSheet = useSheet();
  return {
    editScalar: (target: JsonTarget, node: ValueNode) =>
      showSheet<void>((close) => (
        <ScalarSheet
          path={listJsonPathLabels(target.path)}
          node={node}
          validate={encodeJsonScalar}
          createSave={(input) =>
            createJsonPathSave(keyName, target, encodeJsonScalar(input))
          }
          removal={
            typeof target.path.at(-1) === 'string'
              ? createJsonPathSave(keyName, target, undefined)
              : undefined
          }
          onClose={close}
        />
      )),

    /** A name that is taken ends in the conflict sheet. */
    addProperty: ({ path, guards }: Omit<JsonTarget, 'json'>) =>
      showSheet<void>((close) => (
        <ScalarSheet
          path={listJsonPathLabels(path)}
          validate={encodeJsonScalar}
          createSave={(input, name) =>
            createJsonPathSave(
              keyName,
              { path: [...path, name], json: undefined, guards },
              encodeJsonScalar(input),
            )
          }
          onClose={close}
        />
      )),
  };
}
