import { asBytes, type ByteString, encodeUtf8 } from '../bytes/byteString';
import type { ConnectionSecrets } from '../connection/connectionSecrets';
import { AppError } from '../errors';
import { type RespReply, ServerError } from '../resp/reply';
import { getCommandName, getKeyword, getSubcommandName } from './commandNames';
import type { ReplyFilter } from './formatReply';
import type { CommandArguments } from './parseCommandLine';

export const SECRET_MASK = '••••••';

const MASK_BYTES = encodeUtf8(SECRET_MASK);
const SECRET_CONFIG_NAME =
  /^(requirepass|masterauth|primaryauth|[\w.-]+-pass(word)?)$/i;
/** An ACL rule that adds or removes a password or its hash. */
const PASSWORD_RULE = /^[><#!]/;
const PASSWORD_HASH = /\b[\da-f]{64}\b/g;
const ECHOED_ARGUMENTS = /(with args beginning with: )[^]+/;
/** How the errors of ACL SETUSER and CONFIG SET repeat an argument, also inside the reply to EXEC. */
const ECHOED_SETTING =
  /((?:SETUSER modifier|Invalid argument) ')[^]*(?=':|' for)/;
/** Such a secret also occurs in other text by chance, where a mask would reveal it. */
const PLAIN_SECRET = /^([^]{1,5}|[a-z]{1,15}|\d{1,15})$/i;
/** What surrounds a whole value inside other text: quotes, or the password's position in a URL. */
const VALUE_DELIMITERS = ["''", '""', '``', ':@'];
const ECHOED_COMMAND = /(unknown command )[^]+/;
/** Any other first word of an unknown command may be a pasted password or URL. */
const PLAUSIBLE_COMMAND_NAME = /^[a-z._-]{1,24}$/i;
/** Commands whose reply can hold configuration values or password hashes. */
const REVEALING_COMMAND = /^(ACL|CONFIG|SENTINEL|EXEC|SLOWLOG|COMMANDLOG)$/;

export interface MaskOptions {
  /** Values to mask in any argument or reply. */
  knownSecrets?: readonly ByteString[];
  /** The command's reply. An error widens the masking, since a typo can hide which argument is the secret. */
  reply?: RespReply;
  /** Widens the masking like an error, for a command that the server has not checked. */
  isUnverified?: boolean;
  /** Masks every argument, for a command that has no reply and may be a misspelled AUTH. */
  isUnrecognized?: boolean;
}

/** True for a configuration parameter whose value is a password. */
export function isSecretConfigName(name: string): boolean {
  return SECRET_CONFIG_NAME.test(name);
}

/** The values of `secrets`, for `MaskOptions.knownSecrets`. */
export function listKnownSecrets(secrets: ConnectionSecrets): ByteString[] {
  return Object.values(secrets).filter(Boolean).map(encodeUtf8);
}

/** Throws for a line from history whose secret was masked, which would send the mask as the password. */
export function assertNoMask(line: string): void {
  if (!line.includes(SECRET_MASK)) return;
  throw new AppError('cli.maskedSecret', 'line contains SECRET_MASK');
}

function isSecretByPosition(args: CommandArguments, index: number): boolean {
  const followsKeyword = (keyword: string, distance: number) =>
    getKeyword(args, index - distance) === keyword;
  switch (getCommandName(args)) {
    case 'AUTH':
      return args.length !== 3 || index === 2;
    case 'HELLO':
    case 'CLUSTER':
      return (
        followsKeyword('AUTH', 2) ||
        (followsKeyword('AUTH', 1) && !args[index + 1])
      );
    case 'MIGRATE':
      return followsKeyword('AUTH', 1) || followsKeyword('AUTH2', 2);
    case 'ACL':
      return index > 1 && PASSWORD_RULE.test(args[index] ?? '');
    case 'CONFIG':
    case 'SENTINEL':
      return (
        getKeyword(args, 1) !== 'GET' &&
        isSecretConfigName(args[index - 1] ?? '')
      );
    default:
      return false;
  }
}

function isUnknownCommandError(reply: RespReply | undefined): boolean {
  return (
    reply instanceof ServerError && /^ERR unknown command/i.test(reply.message)
  );
}

function isSecretAfterError(args: CommandArguments, index: number): boolean {
  // A misspelled or missing AUTH option.
  if (getCommandName(args) === 'HELLO') {
    return index > (/^\d$/.test(args[1] ?? '') ? 2 : 0);
  }
  if (getCommandName(args) === 'MIGRATE') return index > 6;
  const name = getSubcommandName(args);
  // A misspelled parameter name, or a password without its ACL prefix.
  return (name === 'CONFIG SET' || name === 'ACL SETUSER') && index > 2;
}

/** The passwords that `args` contains, without ACL rule prefixes. */
export function findSecrets(args: CommandArguments): ByteString[] {
  const prefixLength = getCommandName(args) === 'ACL' ? 1 : 0;
  return args
    .filter((_argument, index) => index > 0 && isSecretByPosition(args, index))
    .map((argument) => asBytes(argument.slice(prefixLength)))
    .filter(Boolean);
}

function replaceSecret(text: string, secret: ByteString): string {
  if (text === secret) return MASK_BYTES;
  if (!PLAIN_SECRET.test(secret)) return text.split(secret).join(MASK_BYTES);
  return VALUE_DELIMITERS.reduce((masked, delimiters) => {
    const encloseValue = (value: string) => [...delimiters].join(value);
    return masked.split(encloseValue(secret)).join(encloseValue(MASK_BYTES));
  }, text);
}

function replaceSecrets(
  bytes: ByteString,
  secrets: readonly ByteString[],
): ByteString {
  // Longest first, so that a secret that contains another leaves no remainder.
  const found = secrets
    .filter((secret) => bytes.includes(secret))
    .sort((first, second) => second.length - first.length);
  return asBytes(found.reduce<string>(replaceSecret, bytes));
}

/** Returns `args` with each secret replaced by the mask. An ACL rule keeps its operator. */
export function maskArguments(
  args: CommandArguments,
  { knownSecrets = [], reply, ...options }: MaskOptions = {},
): ByteString[] {
  const isUnknown = options.isUnrecognized || isUnknownCommandError(reply);
  const mayHaveTypo = options.isUnverified || reply instanceof ServerError;
  const isAcl = getCommandName(args) === 'ACL';
  const isSecret = (argument: ByteString, index: number) =>
    index === 0
      ? isUnknown && !PLAUSIBLE_COMMAND_NAME.test(argument)
      : isUnknown ||
        isSecretByPosition(args, index) ||
        (mayHaveTypo && isSecretAfterError(args, index));
  return args.map((argument, index) => {
    if (argument === '' || !isSecret(argument, index)) {
      return replaceSecrets(argument, knownSecrets);
    }
    const operator = isAcl ? (PASSWORD_RULE.exec(argument)?.[0] ?? '') : '';
    return asBytes(operator + MASK_BYTES);
  });
}

/** Returns the `formatReply` filter that masks the secrets in the reply to `args`. */
export function createReplyMask(
  args: CommandArguments,
  { knownSecrets = [], reply }: MaskOptions = {},
): ReplyFilter {
  if (reply instanceof ServerError) {
    const maskedArgs = maskArguments(args, { reply });
    const echoedSecrets = args.filter(
      (argument, index) =>
        maskedArgs[index] !== argument &&
        reply.message.includes(`'${argument}'`),
    );
    const secrets = [...knownSecrets, ...findSecrets(args), ...echoedSecrets];
    const echo = maskedArgs[0] === args[0] ? ECHOED_ARGUMENTS : ECHOED_COMMAND;
    return (bytes) =>
      replaceSecrets(asBytes(bytes.replace(echo, `$1${MASK_BYTES}`)), secrets);
  }
  if (getSubcommandName(args) === 'ACL GENPASS') return () => MASK_BYTES;
  if (!REVEALING_COMMAND.test(getCommandName(args))) {
    return (bytes) => replaceSecrets(bytes, knownSecrets);
  }
  return (bytes, previous) => {
    const isSecretValue =
      typeof previous === 'string' && isSecretConfigName(previous);
    if (isSecretValue && bytes !== '') return MASK_BYTES;
    const masked = bytes
      .replace(PASSWORD_HASH, MASK_BYTES)
      .replace(ECHOED_SETTING, `$1${MASK_BYTES}`);
    return replaceSecrets(asBytes(masked), knownSecrets);
  };
}
