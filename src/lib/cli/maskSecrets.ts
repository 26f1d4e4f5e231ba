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
  /^(requirepass|masterauth|primaryauth|auth-pass|sentinel-pass|tls-(client-)?key-file-pass)$/i;
/** An ACL rule that adds or removes a password or its hash. */
const PASSWORD_RULE = /^[><#!]/;
const PASSWORD_HASH = /\b[\da-f]{64}\b/g;
const ECHOED_ARGUMENTS = /(with args beginning with: )[^]+/;
const ECHOED_COMMAND = /(unknown command )[^]+/;
/** Any other first word of an unknown command may be a pasted password or URL. */
const PLAUSIBLE_COMMAND_NAME = /^[a-z._-]{1,24}$/i;
/** Commands whose reply can hold configuration values or password hashes. */
const REVEALING_COMMAND = /^(ACL|CONFIG|SENTINEL|EXEC|SLOWLOG|COMMANDLOG)$/;

export interface MaskOptions {
  /** Values to mask wherever they appear. */
  knownSecrets?: readonly ByteString[];
  /** The command's reply. An error widens the masking, since a typo can hide which argument is the secret. */
  reply?: RespReply;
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
  const follows = (keyword: string, distance: number) =>
    getKeyword(args, index - distance) === keyword;
  switch (getCommandName(args)) {
    case 'AUTH':
      return args.length !== 3 || index === 2;
    case 'HELLO':
      return follows('AUTH', 2) || (follows('AUTH', 1) && !args[index + 1]);
    case 'MIGRATE':
      return follows('AUTH', 1) || follows('AUTH2', 2);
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
  // A misspelled AUTH option.
  if (getCommandName(args) === 'HELLO') return index > 2;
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

function replaceSecrets(
  bytes: ByteString,
  secrets: readonly ByteString[],
): ByteString {
  // Longest first, so that a secret that contains another leaves no remainder.
  const found = secrets
    .filter((secret) => bytes.includes(secret))
    .sort((first, second) => second.length - first.length);
  return found.reduce(
    (masked, secret) => asBytes(masked.split(secret).join(MASK_BYTES)),
    bytes,
  );
}

/** Returns `args` with each secret replaced by the mask. */
export function maskArguments(
  args: CommandArguments,
  { knownSecrets = [], reply, isUnrecognized = false }: MaskOptions = {},
): ByteString[] {
  const isUnknown = isUnrecognized || isUnknownCommandError(reply);
  const isSecret = (argument: ByteString, index: number) =>
    index === 0
      ? isUnknown && !PLAUSIBLE_COMMAND_NAME.test(argument)
      : isUnknown ||
        isSecretByPosition(args, index) ||
        (reply instanceof ServerError && isSecretAfterError(args, index));
  return args.map((argument, index) =>
    argument !== '' && isSecret(argument, index)
      ? MASK_BYTES
      : replaceSecrets(argument, knownSecrets),
  );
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
    const withoutHashes = asBytes(bytes.replace(PASSWORD_HASH, MASK_BYTES));
    return replaceSecrets(withoutHashes, knownSecrets);
  };
}
