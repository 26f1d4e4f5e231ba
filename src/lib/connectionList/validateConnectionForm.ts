import {
  type Connection,
  MAX_DB_INDEX,
  MAX_PORT,
} from '../connection/Connection';
import { type ErrorCode, type ErrorInfo, toErrorInfo } from '../errors';
import {
  parseAddress,
  parseDbIndex,
  parseHost,
  parsePort,
  splitAddressList,
} from './address';
import {
  type ConnectionFormValues,
  type FieldErrors,
  getConnectionName,
} from './connectionForm';
import { getNameKey } from './connectionNames';
import { parseConnectionUrl } from './parseConnectionUrl';

type Check = ErrorInfo | undefined;

function checkRequired(text: string, code: ErrorCode): Check {
  return text.trim() === '' ? { code } : undefined;
}

function checkHost(text: string): Check {
  if (text.trim() === '') return { code: 'connections.hostRequired' };
  return parseHost(text) ? undefined : { code: 'connections.invalidHost' };
}

/** The host field also takes a URL. A valid one is expanded, so only a faulty one stays in it. */
function checkServerHost(text: string): Check {
  try {
    if (text.includes('://')) parseConnectionUrl(text);
    return checkHost(text);
  } catch (error) {
    return toErrorInfo(error);
  }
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

export function validateConnectionForm(
  values: ConnectionFormValues,
  otherConnections: readonly Connection[],
): FieldErrors {
  return omitPassedChecks({
    name: checkName(values, otherConnections),
    ...validateSettings(values),
    ...validateSecrets(values),
  });
}
