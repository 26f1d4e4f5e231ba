import { CommandError } from './replies';

const GLOB_TOKEN = /\\[^]|\[[^\]]+\]|[^]/g;

export function parseInteger(text: string): number {
  if (!/^-?\d+$/.test(text)) {
    throw new CommandError('ERR value is not an integer or out of range');
  }
  return Number(text);
}

export function hasOption(args: string[], name: string): boolean {
  return args.some((arg) => arg.toUpperCase() === name);
}

/** Returns the argument that follows the option `name`. */
export function getOption(args: string[], name: string): string | undefined {
  const index = args.findIndex((arg) => arg.toUpperCase() === name);
  return index === -1 ? undefined : args[index + 1];
}

/** Evaluates the NX and XX options. */
export function isConditionMet(args: string[], keyExists: boolean): boolean {
  return !hasOption(args, keyExists ? 'NX' : 'XX');
}

export function compileGlob(pattern: string): RegExp {
  const source = pattern.replace(GLOB_TOKEN, (token) => {
    if (token === '*') return '.*';
    if (token === '?') return '.';
    if (token.startsWith('[') && token.length > 1) return token;
    return token.slice(-1).replace(/\W/, '\\$&');
  });
  return new RegExp(`^${source}$`, 's');
}
