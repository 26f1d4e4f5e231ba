import { asBytes, type ByteString } from '../../bytes/byteString';
import { checkName } from '../DecodeError';
import {
  createScalar,
  type MapNode,
  type NodeKey,
  type ValueNode,
} from '../tree/ValueNode';

/** PHP stores a protected property as `\0*\0name`, and a private one as `\0Class\0name`. */
export function toPropertyKey(key: NodeKey): NodeKey {
  if (typeof key !== 'string' || key[0] !== '\0') return key;
  const scopeEnd = checkName(key).lastIndexOf('\0');
  if (scopeEnd === 0) return key;
  const scope = key.slice(1, scopeEnd);
  const name: ByteString = asBytes(key.slice(scopeEnd + 1));
  const visibility = scope === '*' ? 'protected' : `private ${scope}`;
  return createScalar('string', name, visibility);
}

/** An array whose keys count up from 0 is a list. */
export function finishArray(array: MapNode): ValueNode {
  const isList = array.keys.every(
    (key, index) => typeof key !== 'string' && key.text === String(index),
  );
  return isList
    ? Object.assign(array, { kind: 'list', keys: undefined })
    : array;
}
