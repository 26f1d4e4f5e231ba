import { MAX_DB_INDEX, MAX_PORT } from '../connection/Connection';
import { AppError, type ErrorCode } from '../errors';
import { type Address, parseAddress, parseDbIndex } from './address';

export const MAX_URL_LENGTH = 8192;

/** A part that the text does not state is absent. */
export interface ConnectionUrl extends Address {
  tls?: boolean;
  username?: string;
  password?: string;
  dbIndex?: number;
}

const SCHEME_USES_TLS = new Map([
  ['redis', false],
  ['rediss', true],
  ['valkey', false],
  ['valkeys', true],
]);

/** Finds the URL also in `REDIS_URL="…"` and in `valkey-cli -u …`. */
const URL_IN_TEXT = /\b([a-z][a-z+-]{0,31}):\/\/(\S*)(.*)/is;
const TRAILING_PUNCTUATION = /["'`“”‘’>),;]{1,4}$/;

/** Never quotes the input, which may hold a password. */
function createUrlError(code: ErrorCode): AppError {
  return new AppError(code, `Connection URL refused: ${code}`, {
    params: { maxPort: MAX_PORT, maxDbIndex: MAX_DB_INDEX },
  });
}

function decodeComponent(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    throw createUrlError('connections.urlEncoding');
  }
}

function splitOnce(text: string, separator: string): [string, string?] {
  const index = text.indexOf(separator);
  return index === -1 ? [text] : [text.slice(0, index), text.slice(index + 1)];
}

/** As in valkey-cli, user information without a colon is the password. */
function parseUserInfo(userInfo: string) {
  if (userInfo === '') return {};
  // The `@` could then belong to a query value instead.
  if (userInfo.includes('?')) throw createUrlError('connections.urlEncoding');
  const [first, second] = splitOnce(userInfo, ':');
  return {
    username: second === undefined ? '' : decodeComponent(first),
    password: decodeComponent(second ?? first),
  };
}

function parseQuery(query: string): Map<string, string> {
  return new Map(
    query.split('&').map((pair) => {
      const [name, value = ''] = splitOnce(pair, '=');
      return [name.toLowerCase(), decodeComponent(value)];
    }),
  );
}

function parseUrlDbIndex(text: string): number | undefined {
  if (text === '') return undefined;
  const dbIndex = parseDbIndex(text);
  if (dbIndex === undefined) throw createUrlError('connections.urlDatabase');
  return dbIndex;
}

/** `body` is what follows `scheme://`. */
function parseUrlBody(body: string, tls: boolean): ConnectionUrl {
  // The last `@` ends the user information, since passwords often hold an unencoded one.
  const separatorIndex = body.lastIndexOf('@');
  const credentials = parseUserInfo(body.slice(0, Math.max(separatorIndex, 0)));
  const [location] = splitOnce(body.slice(separatorIndex + 1), '#');
  const [addressAndPath, queryText = ''] = splitOnce(location, '?');
  const [addressText, path = ''] = splitOnce(addressAndPath, '/');
  const address = parseAddress(addressText);
  if (!address) throw createUrlError('connections.urlAddress');

  const query = parseQuery(queryText);
  return {
    ...address,
    tls: tls || /^(true|1)$/i.test(query.get('ssl') ?? query.get('tls') ?? ''),
    username: credentials.username ?? query.get('username'),
    password: credentials.password ?? query.get('password'),
    dbIndex: parseUrlDbIndex(
      path.replace(/\/$/, '') || (query.get('db') ?? ''),
    ),
  };
}

/**
 * Parses a redis, rediss, valkey or valkeys URL, or `host:port`.
 * Throws an AppError that names the cause.
 */
export function parseConnectionUrl(text: string): ConnectionUrl {
  if (text.length > MAX_URL_LENGTH) throw createUrlError('connections.notUrl');
  const match = URL_IN_TEXT.exec(text);
  if (!match) {
    const address = parseAddress(text);
    if (address?.port === undefined) throw createUrlError('connections.notUrl');
    return address;
  }

  const [, scheme = '', body = '', remainder = ''] = match;
  const usesTls = SCHEME_USES_TLS.get(scheme.toLowerCase());
  if (usesTls === undefined) throw createUrlError('connections.urlScheme');
  // An unencoded space in the password would cut the URL before its host.
  if (!body.includes('@') && remainder.includes('@')) {
    throw createUrlError('connections.urlEncoding');
  }
  const hasTlsFlag = /\s--tls(\s|$)/.test(text);
  return parseUrlBody(
    body.replace(TRAILING_PUNCTUATION, ''),
    usesTls || hasTlsFlag,
  );
}
