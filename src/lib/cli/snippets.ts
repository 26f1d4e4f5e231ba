import * as v from 'valibot';
import {
  asBytes,
  type ByteString,
  decodeUtf8,
  encodeUtf8,
} from '../bytes/byteString';
import { AppError } from '../errors';
import type { DocumentFormat } from '../storage/DocumentStore';
import {
  type MaskContext,
  MAX_STORED_COMMAND_LENGTH,
  rewriteLine,
} from './cliEntry';
import { getCommandName } from './commandNames';
import { maskArguments, SECRET_MASK } from './maskSecrets';
import { parseCommandLine } from './parseCommandLine';

const MAX_SNIPPET_COUNT = 100;
export const MAX_SNIPPET_NAME_LENGTH = 60;

/** Double braces, since single ones are hash tags and JSON. It is matched against bytes, so names can be in any script. */
const PLACEHOLDER = /\{\{([\w\x80-\xff-]+)\}\}/g;
/** An argument that holds no secret of its own: a placeholder, also after an ACL operator. */
const PLACEHOLDER_ARGUMENT = new RegExp(`^[><#!]?${PLACEHOLDER.source}$`);
const SECRET_PLACEHOLDER = /pass|secret|token/i;

const snippetSchema = v.object({ name: v.string(), command: v.string() });

export type Snippet = v.InferOutput<typeof snippetSchema>;

/** Snippets are shared by all connections. */
export const SNIPPETS_FORMAT: DocumentFormat<Snippet[]> = {
  key: 'cliSnippets',
  version: 1,
  schema: v.array(snippetSchema),
};

/** Gives each mask a placeholder whose name `line` does not use yet. */
export function replaceMasks(line: string): string {
  let number = 0;
  const createPlaceholder = (): string => {
    const placeholder = `{{password${++number === 1 ? '' : number}}}`;
    return line.includes(placeholder) ? createPlaceholder() : placeholder;
  };
  return line.replaceAll(SECRET_MASK, createPlaceholder);
}

/** Returns `line` with a placeholder for each secret or mask. Throws an AppError if it is not one command. */
export function createSnippetCommand(
  line: string,
  { catalog, knownSecrets }: MaskContext,
): string {
  const args = parseCommandLine(line);
  if (args.length === 0) {
    throw new AppError('cli.snippetCommandRequired', 'line has no command');
  }
  const isUnrecognized = catalog.size > 0 && !catalog.has(getCommandName(args));
  const maskedArgs = maskArguments(args, { knownSecrets, isUnrecognized }).map(
    (masked, index) => {
      const argument = args[index] ?? masked;
      return PLACEHOLDER_ARGUMENT.test(argument) ? argument : masked;
    },
  );
  const command = replaceMasks(rewriteLine({ line, args }, maskedArgs));
  if (command.length <= MAX_STORED_COMMAND_LENGTH) return command;
  throw new AppError(
    'cli.lineTooLong',
    `command exceeds ${MAX_STORED_COMMAND_LENGTH} characters`,
    { params: { limit: MAX_STORED_COMMAND_LENGTH } },
  );
}

/** Returns `snippets` with `snippet`, sorted by name. Throws an AppError for a blank or used name, or a full list. */
export function addSnippet(
  snippets: readonly Snippet[],
  snippet: Snippet,
): Snippet[] {
  const name = snippet.name.trim();
  if (name === '') {
    throw new AppError('cli.snippetNameRequired', 'snippet.name is blank');
  }
  if (
    snippets.some((other) => other.name.toLowerCase() === name.toLowerCase())
  ) {
    throw new AppError('cli.snippetNameTaken', 'snippet.name is in use');
  }
  if (snippets.length >= MAX_SNIPPET_COUNT) {
    throw new AppError(
      'cli.tooManySnippets',
      `snippets has ${MAX_SNIPPET_COUNT} entries`,
      {
        params: { limit: MAX_SNIPPET_COUNT },
      },
    );
  }
  return [...snippets, { ...snippet, name }].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}

/** The distinct names, in order. */
export function listPlaceholders(command: string): string[] {
  const names = parseCommandLine(command).flatMap((argument) =>
    [...argument.matchAll(PLACEHOLDER)].map(([, name = '']) =>
      decodeUtf8(asBytes(name)),
    ),
  );
  return [...new Set(names)];
}

export function isSecretPlaceholder(name: string): boolean {
  return SECRET_PLACEHOLDER.test(name);
}

/** Returns a command line. Each value stays text within its argument, whatever it contains. */
export function fillPlaceholders(
  command: string,
  values: ReadonlyMap<string, string>,
): string {
  const args = parseCommandLine(command);
  const fillArgument = (argument: ByteString) =>
    asBytes(
      argument.replace(PLACEHOLDER, (_match, name: ByteString) =>
        encodeUtf8(values.get(decodeUtf8(name)) ?? ''),
      ),
    );
  return rewriteLine({ line: command, args }, args.map(fillArgument));
}
