import type { MissingFiles } from '../../connection/Connection';
import type { Endpoint } from '../../connection/Connector';
import {
  type Address,
  parseAddress,
  parseDbIndex,
  parsePort,
  parseSentinelAddresses,
  splitAddressList,
} from '../address';
import { createOption, createPasteError, type Option } from './Option';
import { readDotNetString } from './readDotNetString';
import { readUrl } from './readUrl';

/** A part that the text does not state is absent. */
export interface PastedConnection extends Address {
  username?: string;
  password?: string;
  dbIndex?: number;
  tls?: boolean;
  serverName?: string;
  /** The text turns certificate verification off. */
  isUnverified?: true;
  files?: MissingFiles;
  sentinel?: {
    addresses: Endpoint[];
    primaryName: string;
    username?: string;
    password?: string;
  };
  /** The labels of the options that were not applied and may affect security or routing. */
  unusedOptions?: string[];
}

/** The names that clients give each setting, in lower case and without punctuation. */
const NAME_PATTERNS = {
  url: /^(tls|public|private)?(url|uri|dsn|connection|connectionstring)$/,
  host: /^(host|hostname|server|addr|address|endpoint)$/,
  port: /^port$/,
  username: /^user(name)?$/,
  password: /^(password|passwd|pass|pwd|auth|authtoken)$/,
  db: /^(db|dbindex|database|defaultdatabase)$/,
  tls: /^(use|enable)?(tls|ssl)(enabled)?$|^scheme$/,
  serverName: /^(sni|sslhost|(tls)?servername)$/,
  insecure: /^(tls|ssl)?(insecure|(insecure)?skipverify)$/,
  verify: /^(tls|ssl)?(certreqs|verify(peer)?|rejectunauthorized)$/,
  ca: /^(tls|ssl)?ca(certs?|file)$/,
  certificate: /^(tls|ssl)?cert(file)?$/,
  key: /^(tls|ssl)?key(file)?$/,
  sentinels: /^sentinel(s|hosts|nodes)$/,
  primaryName: /^(servicename|mastername|sentinelmaster(id|name)?)$/,
  sentinelUsername: /^sentineluser(name)?$/,
  sentinelPassword: /^sentinelpassword$/,
};
/** Options that tune a client, and affect neither security nor routing. */
const IRRELEVANT_NAME =
  /timeout|retry|retries|keepalive|pool|interval|prefix|^(abortconnect|allowadmin|(client)?name|client|configchannel|configcheckseconds|tiebreaker|version|writebuffer|protocol|setlib|highintegrity|resolvedns|decoderesponses|encoding|maxconnections|cluster(enabled)?)$/;

type Setting = keyof typeof NAME_PATTERNS;
type Settings = Partial<Record<Setting, string>>;

const FILE_SETTINGS: Setting[] = ['ca', 'certificate', 'key'];
const TLS_SETTINGS: Setting[] = [...FILE_SETTINGS, 'serverName', 'verify'];
/** Has an extension, or is a POSIX path without the `+` and `=` of base64. */
const FILE_PATH = /^(?:.{1,255}\.[a-z]{2,4}|[/~.][\w./-]{1,255})$/i;

function normalizeName({ name = '' }: Option): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, '');
}

function findSetting(option: Option): Setting | undefined {
  const name = normalizeName(option);
  const settings = Object.keys(NAME_PATTERNS) as Setting[];
  return settings.find((setting) => NAME_PATTERNS[setting].test(name));
}

function parseBoolean({ value, label }: Option): boolean {
  const text = value.trim().replace(/^cert_/i, '');
  if (/^(true|1|yes|on|required?|full|tls|ssl|rediss)$/i.test(text))
    return true;
  if (/^(false|0|no|off|none|optional|tcp|redis|)$/i.test(text)) return false;
  throw createPasteError('connections.pasteBoolean', { option: label });
}

/** Replaces an option that holds a URL, a connection string or `host:port` with its parts. */
function expandOption(option: Option): Option[] {
  const setting = findSetting(option);
  if ((setting !== 'url' && setting !== 'host') || !option.value) {
    return [option];
  }
  const parts = readDotNetString(option.value) ?? readUrl(option.value);
  if (parts) return parts.flatMap(expandOption);
  const address = parseAddress(option.value);
  if (!address) throw createPasteError('connections.urlAddress');
  return [
    createOption('host', address.host),
    createOption('port', String(address.port ?? '')),
  ];
}

/** False for a TLS setting without TLS, and for a secret instead of a path, since paths are stored outside the secure store. */
function canApplySetting(
  setting: Setting,
  { value, label }: Option,
  tls: boolean | undefined,
): boolean {
  if (value === '' || !TLS_SETTINGS.includes(setting)) return true;
  if (!tls) return false;
  const isCliFlag = label.startsWith('--');
  return !FILE_SETTINGS.includes(setting) || isCliFlag || FILE_PATH.test(value);
}

function collectSettings(options: Option[]) {
  const settings: Settings = {};
  const unusedOptions = new Set<string>();
  const tlsFlags = options
    .filter((option) => findSetting(option) === 'tls')
    .map(parseBoolean);
  // `--tls` also applies to a redis:// URL.
  const tls = tlsFlags.length > 0 ? tlsFlags.includes(true) : undefined;
  let isUnverified = false;
  for (const option of options) {
    const setting = findSetting(option);
    if (setting === 'tls') continue;
    if (setting === undefined || !canApplySetting(setting, option, tls)) {
      const isRelevant = !IRRELEVANT_NAME.test(normalizeName(option));
      if (isRelevant) unusedOptions.add(option.label);
    } else if (setting === 'insecure' || setting === 'verify') {
      isUnverified ||= parseBoolean(option) === (setting === 'insecure');
    } else if (!settings[setting]) {
      settings[setting] = option.value;
    } else if (option.value && option.value !== settings[setting]) {
      throw createPasteError('connections.pasteConflict', {
        option: option.label,
      });
    }
  }
  return { settings, tls, isUnverified, unusedOptions: [...unusedOptions] };
}

function resolveLocation(
  settings: Settings,
): Pick<PastedConnection, 'host' | 'port' | 'sentinel'> {
  const { host, sentinels, primaryName } = settings;
  const port = settings.port ? parsePort(settings.port) : undefined;
  if (settings.port && !port) throw createPasteError('connections.urlAddress');
  if (sentinels === undefined && !primaryName) {
    if (!host) throw createPasteError('connections.urlAddress');
    return { host, port };
  }

  const addressText = sentinels ?? [host, port].filter(Boolean).join(':');
  const addresses = parseSentinelAddresses(addressText);
  const [first] = addresses;
  if (!first || addresses.length < splitAddressList(addressText).length) {
    throw createPasteError('connections.urlAddress');
  }
  if (!primaryName) throw createPasteError('connections.pastePrimaryName');
  const { sentinelUsername: username, sentinelPassword: password } = settings;
  return { ...first, sentinel: { addresses, primaryName, username, password } };
}

/** Throws an AppError if an option is invalid, or if two options disagree. */
export function resolveOptions(options: Option[]): PastedConnection {
  const { settings, tls, isUnverified, unusedOptions } = collectSettings(
    options.flatMap(expandOption),
  );
  const { db, ca, certificate, key } = settings;
  const location = resolveLocation(settings);
  const dbIndex = db ? parseDbIndex(db) : undefined;
  if (db && dbIndex === undefined) {
    throw createPasteError('connections.urlDatabase');
  }
  return {
    ...location,
    username: settings.username,
    password: settings.password,
    dbIndex,
    tls,
    serverName: settings.serverName,
    ...(tls && isUnverified && { isUnverified }),
    ...([ca, certificate, key].some(Boolean) && {
      files: {
        tlsCa: ca,
        tlsClientCertificate: certificate,
        tlsClientKey: key,
      },
    }),
    ...(unusedOptions.length > 0 && { unusedOptions }),
  };
}
