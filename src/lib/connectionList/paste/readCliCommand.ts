import { createOption, type Option, splitOnce } from './Option';
import { readEnvironment } from './readEnvironment';
import { isShellVariable, splitShellWords } from './shellWords';

const PROGRAM = /(?:^|[\s/\\`])(?:redis|valkey|keydb)-cli(?:\.exe)?(?=\s|$)/i;
/** These run the command on another machine, where the host name may mean another server. */
const REMOTE_LAUNCHER = /\b(ssh|docker|podman|kubectl)\s/;
const SHELL_OPERATOR = /^(\|\|?|&&|;|\d?>>?|<|#)$/;
const DEFAULT_HOST = '127.0.0.1';

const NAME_BY_SHORT_FLAG = new Map([
  ['-h', 'host'],
  ['-p', 'port'],
  ['-a', 'password'],
  ['-n', 'db'],
  ['-u', 'url'],
]);
const VALUE_FLAG =
  /^(-[hpanustridDX]|--(pass|user|sni|cacert|cacertdir|cert|key|name|pattern|count|tls-ciphers|tls-ciphersuites))$/;
/** Flags for output, timing and modes. The app detects a cluster by itself. */
const IRRELEVANT_FLAG =
  /^(-[cetrixdDX23]|--(raw|no-raw|csv|json|quoted-json|no-auth-warning|askpass|verbose|scan|pattern|count|stat|latency|bigkeys|memkeys|hotkeys|name))$/;

/** Reverts what chat apps and editors substitute, and joins continued lines. */
function normalizeCommand(text: string): string {
  return text
    .replace(/(\s)[–—](?=[a-z]{2})/g, '$1--')
    .replace(/(\s)[–—](?=[a-z]\s)/g, '$1-')
    .replace(/(\s)“([^”]*)”/g, '$1"$2"')
    .replace(/(\s)‘([^’]*)’/g, "$1'$2'")
    .replace(/\u00a0/g, ' ')
    .replace(/\s\\(?=\s)/g, ' ');
}

function readFlags(text: string): Option[] {
  const words = splitShellWords(text);
  const options: Option[] = [];
  for (let word = words.shift(); word !== undefined; word = words.shift()) {
    if (SHELL_OPERATOR.test(word)) break;
    if (!/^--?[a-z]/i.test(word)) continue;
    const [flag, inlineValue] = splitOnce(word, '=');
    const value =
      inlineValue ?? (VALUE_FLAG.test(flag) ? (words.shift() ?? '') : 'true');
    if (IRRELEVANT_FLAG.test(flag)) continue;
    const isLong = flag.startsWith('--');
    const name = isLong ? flag : NAME_BY_SHORT_FLAG.get(flag);
    options.push({
      name: isShellVariable(value, text) ? undefined : name,
      value,
      // What follows a short flag's letter may be a password.
      label: isLong ? flag : flag.slice(0, 2),
    });
  }
  return options;
}

/** Reads the connection flags of valkey-cli, redis-cli or keydb-cli. Returns undefined for other text. */
export function readCliCommand(text: string): Option[] | undefined {
  const match = PROGRAM.exec(text);
  if (!match) return undefined;
  const precedingText = text.slice(0, match.index);
  const argumentText = text.slice(match.index + match[0].length);
  const isInCodeSpan = text.slice(0, match.index + 1).includes('`');
  const options = [
    ...(readEnvironment(precedingText) ?? []),
    ...readFlags(
      normalizeCommand(
        isInCodeSpan ? argumentText.replace(/`+[^`]*$/, '') : argumentText,
      ),
    ),
  ];
  const launcher = REMOTE_LAUNCHER.exec(precedingText)?.[1];
  const hasHost = options.some(({ name = '' }) => /^(host|url)$/i.test(name));
  return [
    createOption('tls', 'false'),
    ...(hasHost ? [] : [createOption('host', DEFAULT_HOST)]),
    ...(launcher ? [{ label: launcher, value: '' }] : []),
    ...options,
  ];
}
