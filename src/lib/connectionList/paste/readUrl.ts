import {
  createOption,
  createPasteError,
  type Option,
  splitOnce,
} from './Option';

const URL_IN_TEXT = /\b([a-z][a-z+-]{0,31}):\/\/(\S*)(.*)/is;
const SCHEME =
  /^(?:(?:redis|valkey|keydb)(s)?([+-]sentinel)?|(tls|ssl)|tcp|(sentinel))$/i;
const TRAILING_PUNCTUATION = /["'`“”‘’>),;]{1,4}$/;
const CLOSER_BY_OPENER: Record<string, string> = {
  '“': '”',
  '‘': '’',
  '(': ')',
  '<': '>',
};

function decodeComponent(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    throw createPasteError('connections.urlEncoding');
  }
}

/** Removes what belongs to the surrounding text from `body`. A query's last value may end in any character. */
function trimBody(body: string, precedingText: string): string {
  const quote = /["'`“‘]$/.exec(precedingText)?.[0];
  const opener = quote ?? /([(<])[^()<>]*$/.exec(precedingText)?.[1];
  if (!body.includes('?')) return body.replace(TRAILING_PUNCTUATION, '');
  if (opener === undefined) return body;
  const closer = CLOSER_BY_OPENER[opener] ?? opener;
  const end = quote ? body.indexOf(closer) : body.lastIndexOf(closer);
  return end === -1 ? body : body.slice(0, end);
}

/** As in valkey-cli, user information without a colon is the password. */
function readUserInfo(userInfo: string): Option[] {
  if (userInfo === '') return [];
  // The `@` could then belong to a query value instead.
  if (userInfo.includes('?')) throw createPasteError('connections.urlEncoding');
  const [first, second] = splitOnce(userInfo, ':');
  return [
    createOption(
      'username',
      second === undefined ? '' : decodeComponent(first),
    ),
    createOption('password', decodeComponent(second ?? first)),
  ];
}

/** A parameter without a value is a flag. */
function readParameters(text: string): Option[] {
  return text
    .split('&')
    .filter(Boolean)
    .map((pair) => {
      const [name, value = 'true'] = splitOnce(pair, '=');
      return createOption(name, decodeComponent(value));
    });
}

/** The path is `/primary/db`, or Lettuce's `/db#primary`. */
function readSentinelLocation(
  addresses: string,
  path: string,
  fragment: string,
): Option[] {
  const [first, second] = splitOnce(path, '/');
  const isDatabase = second === undefined && /^\d*$/.test(first);
  return [
    createOption('sentinels', addresses),
    createOption('masterName', decodeComponent(isDatabase ? fragment : first)),
    createOption('db', isDatabase ? first : (second ?? '')),
  ];
}

/** `body` is what follows `scheme://`. */
function readBody(body: string, isSentinel: boolean): Option[] {
  // The last `@` ends the user information, since passwords often hold an unencoded one.
  const separatorIndex = body.lastIndexOf('@');
  const credentials = readUserInfo(body.slice(0, Math.max(separatorIndex, 0)));
  // For the same reason, a `#` in the query is part of a value.
  const [location, query = ''] = splitOnce(body.slice(separatorIndex + 1), '?');
  const [addressAndPath, fragment = ''] = splitOnce(location, '#');
  const [address, path = ''] = splitOnce(
    addressAndPath.replace(/\/$/, ''),
    '/',
  );
  const locationOptions = isSentinel
    ? readSentinelLocation(address, path, fragment)
    : [
        createOption('host', address),
        createOption('db', path),
        ...readParameters(fragment),
      ];
  return [...credentials, ...locationOptions, ...readParameters(query)];
}

/** Reads the first URL in `text`. Returns undefined if there is none. */
export function readUrl(text: string): Option[] | undefined {
  const match = URL_IN_TEXT.exec(text);
  if (!match) return undefined;
  const [, scheme = '', body = '', remainder = ''] = match;
  const schemeMatch = SCHEME.exec(scheme);
  if (!schemeMatch) throw createPasteError('connections.urlScheme');
  // An unencoded space in the password would cut the URL before its host.
  if (!body.includes('@') && remainder.includes('@')) {
    throw createPasteError('connections.urlEncoding');
  }
  const [, tlsSuffix, sentinelSuffix, tlsScheme, sentinelScheme] = schemeMatch;
  const usesTls = !!(tlsSuffix ?? tlsScheme) || /\s--tls(\s|$)/.test(text);
  return [
    createOption('tls', String(usesTls)),
    ...readBody(
      trimBody(body, text.slice(0, match.index)),
      !!(sentinelSuffix ?? sentinelScheme),
    ),
  ];
}
