import { CONNECTION_DEFAULTS } from '../../connection/Connection';
import { formatEndpoint } from '../../connection/Connector';
import { parseHost, parseSentinelAddresses } from '../address';
import type { ConnectionFormValues } from '../connectionForm';
import type { PastedConnection } from './resolveOptions';

/** What a paste changed or left out that the user could overlook. */
export type PasteNotice =
  'tlsTurnedOff' | 'passwordCleared' | 'verificationKept' | 'unusedOptions';

/** The settings that belong to one server, and must not apply to another. */
const BLANK_SERVER_VALUES = {
  username: '',
  password: '',
  sentinelUsername: '',
  sentinelPassword: '',
  tlsServerName: '',
  tlsVerify: true,
  missingFiles: undefined,
};

function getLocationValues({ host, port, sentinel }: PastedConnection) {
  return {
    host,
    port: String(port ?? CONNECTION_DEFAULTS.port),
    sentinelEnabled: sentinel !== undefined,
    ...(sentinel && {
      sentinelAddresses: sentinel.addresses.map(formatEndpoint).join('\n'),
      sentinelPrimaryName: sentinel.primaryName,
    }),
  };
}

function isOtherServer(
  values: ConnectionFormValues,
  { host, port: _port, ...settings }: PastedConnection,
): boolean {
  const previousHost = values.sentinelEnabled
    ? parseSentinelAddresses(values.sentinelAddresses)[0]?.host
    : parseHost(values.host);
  // A bare address is an edit of two fields, like typing them.
  const isBareAddress = Object.keys(settings).length === 0;
  return (
    !isBareAddress &&
    previousHost !== undefined &&
    previousHost.toLowerCase() !== host.toLowerCase()
  );
}

/** Fills in what `pasted` states and keeps the rest, except another server's credentials. */
export function applyPastedConnection(
  previous: ConnectionFormValues,
  pasted: PastedConnection,
): { values: ConnectionFormValues; notices: PasteNotice[] } {
  const kept = isOtherServer(previous, pasted)
    ? { ...previous, ...BLANK_SERVER_VALUES }
    : previous;
  const values = {
    ...kept,
    ...getLocationValues(pasted),
    username: pasted.username ?? kept.username,
    password: pasted.password ?? kept.password,
    dbIndex: pasted.dbIndex?.toString() ?? kept.dbIndex,
    tls: pasted.tls ?? kept.tls,
    tlsServerName: pasted.serverName ?? kept.tlsServerName,
    missingFiles: pasted.files ?? kept.missingFiles,
    sentinelUsername: pasted.sentinel?.username ?? kept.sentinelUsername,
    sentinelPassword: pasted.sentinel?.password ?? kept.sentinelPassword,
  };

  const notices: PasteNotice[] = [];
  if (previous.tls && !values.tls) notices.push('tlsTurnedOff');
  if (previous.password && !values.password) notices.push('passwordCleared');
  if (pasted.isUnverified && values.tlsVerify) notices.push('verificationKept');
  if (pasted.unusedOptions) notices.push('unusedOptions');
  return { values, notices };
}
