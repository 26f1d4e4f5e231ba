import {
  type Connection,
  SECRET_REF_FIELDS,
  type SecretRefField,
} from '../connection/Connection';
import type { ConnectionSecrets } from '../connection/connectionSecrets';
import type { SecretStore } from '../connection/SecretStore';
import { createId } from '../createId';
import { AppError, getErrorMessage } from '../errors';

export type SecretRefs = Pick<Connection, SecretRefField>;

export function listSecretRefs(refs: SecretRefs): string[] {
  return SECRET_REF_FIELDS.flatMap((field) => refs[field] ?? []);
}

/** Returns every ref field of `refs`, each mapped by `mapRef` if it is set. */
export function mapSecretRefs(
  refs: SecretRefs,
  mapRef: (ref: string) => string,
): SecretRefs {
  return Object.fromEntries(
    SECRET_REF_FIELDS.map((field) => [
      field,
      refs[field] && mapRef(refs[field]),
    ]),
  );
}

/** Tries every ref, and returns false if the store refused any. */
export async function removeSecrets(
  refs: string[],
  secretStore: SecretStore,
): Promise<boolean> {
  const results = await Promise.allSettled(
    refs.map((ref) => secretStore.remove(ref)),
  );
  return results.every(({ status }) => status === 'fulfilled');
}

/**
 * Writes each value under a new ref, so that no stored secret is overwritten.
 * An empty value gives an undefined ref. If the store refuses, nothing is kept.
 */
export async function writeSecrets(
  secrets: ConnectionSecrets,
  secretStore: SecretStore,
): Promise<SecretRefs> {
  const refs: SecretRefs = {};
  try {
    for (const field of SECRET_REF_FIELDS) {
      const value = secrets[field];
      if (value === undefined) continue;
      const ref = value === '' ? undefined : createId();
      refs[field] = ref;
      if (ref) await secretStore.set(ref, value);
    }
    return refs;
  } catch (error) {
    await removeSecrets(listSecretRefs(refs), secretStore);
    throw new AppError(
      'connections.secretNotSaved',
      'The secure store refused to write a secret',
      { detail: getErrorMessage(error) },
    );
  }
}
