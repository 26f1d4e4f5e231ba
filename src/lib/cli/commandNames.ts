/** Returns an argument as the server compares keywords: ignoring case, and only up to a NUL byte. */
export function getKeyword(args: readonly string[], index: number): string {
  const argument = args[index] ?? '';
  const nulIndex = argument.indexOf('\0');
  return (nulIndex < 0 ? argument : argument.slice(0, nulIndex)).toUpperCase();
}

export function getCommandName(args: readonly string[]): string {
  return getKeyword(args, 0);
}

/** The first two words, such as `CONFIG GET`. */
export function getSubcommandName(args: readonly string[]): string {
  return `${getKeyword(args, 0)} ${getKeyword(args, 1)}`;
}

/** True if `names` holds the command, alone or with its subcommand. */
export function isListedCommand(
  names: ReadonlySet<string>,
  args: readonly string[],
): boolean {
  return names.has(getCommandName(args)) || names.has(getSubcommandName(args));
}

export function isExec(args: readonly string[]): boolean {
  return getCommandName(args) === 'EXEC';
}
