import {
  type Connection,
  MAX_DB_INDEX,
  MAX_PORT,
} from '../connection/Connection';
import { listMissingSecrets } from '../connection/connectionSecrets';
import {
  type ErrorCode,
  type ErrorInfo,
  hasErrorCode,
  toErrorInfo,
} from '../errors';
import {
  parseAddress,
  parseDbIndex,
  parseHost,
  parsePort,
  splitAddressList,
} from './address';
import {
  type ConnectionDraft,
  type ConnectionFormValues,
  type FieldErrors,
  getConnectionName,
} from './connectionForm';
import { getNameKey } from './connectionNames';
import { parseConnectionText } from './paste/parseConnectionText';

type Check = ErrorInfo | undefined;

function checkRequired(text: string, code: ErrorCode): Check {
  return text.trim() === '' ? { code } : undefined;
}

function checkHost(text: string): Check {
  if (text.trim() === '') return { code: 'connections.hostRequired' };
  return parseHost(text) ? undefined : { code: 'connections.invalidHost' };
}

/** The host field also takes connection text. Valid text is expanded, so only faulty text stays in it. */
function checkServerHost(text: string): Check {
  try {
    if (!parseHost(text)) parseConnectionText(text);
  } catch (error) {
    if (!hasErrorCode(error, 'connections.notUrl')) return toErrorInfo(error);
  }
  return checkHost(text);
}

function checkPort(text: string): Check {
  if (parsePort(text) !== undefined) return undefined;
  return { code: 'connections.invalidPort', params: { max: MAX_PORT } };
}

function checkDbIndex(text: string): Check {
  if (parseDbIndex(text) !== undefined) return undefined;
  return { code: 'connections.invalidDbIndex', params: { max: MAX_DB_INDEX } };
}

function checkSentinelAddresses(text: string): Check {
  const addresses = splitAddressList(text);
  if (addresses.length === 0) return { code: 'connections.sentinelRequired' };
  const index = addresses.findIndex((address) => !parseAddress(address));
  if (index === -1) return undefined;
  return { code: 'connections.invalidSentinel', params: { number: index + 1 } };
}

function checkName(
  values: ConnectionFormValues,
  otherConnections: readonly Connection[],
): Check {
  const name = getConnectionName(values);
  const nameKey = getNameKey({ group: values.group, name });
  return otherConnections.some((other) => getNameKey(other) === nameKey)
    ? { code: 'connections.nameTaken', params: { name } }
    : undefined;
}

function omitPassedChecks(errors: FieldErrors): FieldErrors {
  return Object.fromEntries(
    Object.entries(errors).filter(([, error]) => error !== undefined),
  );
}

/** The rules for everything but secrets, which the editor and the import share. */
export function validateSettings(values: ConnectionFormValues): FieldErrors {
  const errors: FieldErrors = {};
  if (values.sentinelEnabled) {
    errors.sentinelAddresses = checkSentinelAddresses(values.sentinelAddresses);
    errors.sentinelPrimaryName = checkRequired(
      values.sentinelPrimaryName,
      'connections.primaryNameRequired',
    );
  } else {
    errors.host = checkServerHost(values.host);
    errors.port = checkPort(values.port);
  }
  errors.dbIndex = checkDbIndex(values.dbIndex);
  if (values.tls && values.tlsServerName.trim() !== '') {
    errors.tlsServerName = checkHost(values.tlsServerName);
  }
  if (values.sshEnabled) {
    errors.sshHost = checkHost(values.sshHost);
    errors.sshPort = checkPort(values.sshPort);
    errors.sshUser = checkRequired(
      values.sshUser,
      'connections.sshUserRequired',
    );
  }
  return omitPassedChecks(errors);
}

/** Checks that required secrets are present. `parseCredentials` checks their content. */
export function validateSecrets(values: ConnectionFormValues): FieldErrors {
  const errors: FieldErrors = {};
  if (
    values.tls &&
    (values.tlsClientCertificate + values.tlsClientKey).trim()
  ) {
    errors.tlsClientCertificate = checkRequired(
      values.tlsClientCertificate,
      'connections.clientCertificateRequired',
    );
    errors.tlsClientKey = checkRequired(
      values.tlsClientKey,
      'connections.clientKeyRequired',
    );
  }
  if (values.sshEnabled && values.sshAuth === 'key') {
    errors.sshPrivateKey = checkRequired(
      values.sshPrivateKey,
      'connections.sshKeyRequired',
    );
  }
  if (values.sshEnabled && values.sshAuth === 'password') {
    errors.sshPassword = checkRequired(
      values.sshPassword,
      'connections.sshPasswordRequired',
    );
  }
  return omitPassedChecks(errors);
}

/** A secret that `original` lacks may stay blank, since the next connect asks for it. */
export function validateConnectionForm(
  values: ConnectionFormValues,
  otherConnections: readonly Connection[],
  { connection, secrets }: ConnectionDraft,
): FieldErrors {
  const missingFields = listMissingSecrets(connection, secrets);
  const errors = validateSecrets(values);
  if (missingFields.includes('tlsClientKeyRef'))
    errors.tlsClientKey = undefined;
  if (missingFields.includes('sshSecretRef')) {
    errors[connection.sshAuth === 'key' ? 'sshPrivateKey' : 'sshPassword'] =
      undefined;
  }
  return omitPassedChecks({
    name: checkName(values, otherConnections),
    ...validateSettings(values),
    ...errors,
  });
}
