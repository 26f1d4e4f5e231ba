import type { CredentialParser } from '../connection/Connector';
import { hasErrorCode, toErrorInfo } from '../errors';
import type {
  ConnectionFormValues,
  FieldErrors,
  FieldName,
} from './connectionForm';

export type CredentialResult =
  | { isValid: true; values: ConnectionFormValues }
  | { isValid: false; errors: FieldErrors };

function isPassphraseError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'transport.passphraseRequired',
    'transport.wrongPassphrase',
  );
}

function getClientIdentityField(error: unknown): FieldName {
  if (isPassphraseError(error)) return 'tlsClientKeyPassphrase';
  const isCertificateError = hasErrorCode(
    error,
    'transport.invalidCertificate',
    'transport.privateKeyGiven',
  );
  return isCertificateError ? 'tlsClientCertificate' : 'tlsClientKey';
}

/** Returns `values` with normalized certificates and decrypted keys, or each cause by field. A blank key is skipped. */
export async function parseCredentials(
  values: ConnectionFormValues,
  parser: CredentialParser,
): Promise<CredentialResult> {
  const parsed = { ...values };
  const errors: FieldErrors = {};

  for (const field of ['tlsCa', 'tlsClientCertificate'] as const) {
    if (!values.tls || !values[field].trim()) continue;
    try {
      parsed[field] = await parser.parseCertificates(values[field]);
    } catch (error) {
      errors[field] = toErrorInfo(error);
    }
  }

  if (values.tls && values.tlsClientKey.trim()) {
    try {
      const identity = await parser.parseClientIdentity(
        {
          certificate: values.tlsClientCertificate,
          privateKey: values.tlsClientKey,
        },
        values.tlsClientKeyPassphrase || undefined,
      );
      parsed.tlsClientCertificate = identity.certificate;
      parsed.tlsClientKey = identity.privateKey;
    } catch (error) {
      errors[getClientIdentityField(error)] = toErrorInfo(error);
    }
  }

  if (
    values.sshEnabled &&
    values.sshAuth === 'key' &&
    values.sshPrivateKey.trim()
  ) {
    try {
      parsed.sshPrivateKey = await parser.parseSshKey(
        values.sshPrivateKey,
        values.sshPassphrase || undefined,
      );
    } catch (error) {
      const field = isPassphraseError(error)
        ? 'sshPassphrase'
        : 'sshPrivateKey';
      errors[field] = toErrorInfo(error);
    }
  }

  return Object.keys(errors).length > 0
    ? { isValid: false, errors }
    : { isValid: true, values: parsed };
}

/** Returns a parser that decrypts each SSH key once, since that takes seconds on a phone. */
export function cacheSshKeys(parser: CredentialParser): CredentialParser {
  const keys = new Map<string, string>();
  return {
    ...parser,
    parseSshKey: async (text, passphrase) => {
      const cacheKey = JSON.stringify([text, passphrase]);
      const key =
        keys.get(cacheKey) ?? (await parser.parseSshKey(text, passphrase));
      keys.set(cacheKey, key);
      return key;
    },
  };
}
