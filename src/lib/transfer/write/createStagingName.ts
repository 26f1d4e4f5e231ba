import { asBytes, type ByteString } from '../../bytes/byteString';
import { getSlot } from '../../cluster/getSlot';
import { createId } from '../../createId';

/**
 * Returns an unused name in the slot of `key`. Where it can, the name starts
 * with `key`, so that an ACL pattern such as `flag:*` allows it too.
 */
export function createStagingName(
  key: ByteString,
  isCluster: boolean,
): ByteString {
  const suffix = `:keyloupe-staging:${createId()}`;
  if (!isCluster || /^[^{]*\{[^}]+\}/.test(key)) return asBytes(key + suffix);
  if (key !== '' && !key.includes('}')) return asBytes(`{${key}}${suffix}`);
  // Such a name cannot be a hash tag, so this searches for a tag of the same slot.
  const slot = getSlot(key);
  let tag = 0;
  while (getSlot(asBytes(String(tag))) !== slot) tag++;
  return asBytes(`{${tag}}${suffix}`);
}
