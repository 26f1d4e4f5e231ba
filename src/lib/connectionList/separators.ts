const ESCAPED_SPACE = '\\x20';

/** Parses a list that is separated by whitespace, in which `\x20` stands for a space. */
export function parseSeparators(text: string): string[] {
  const items = text.split(/\s+/).filter(Boolean);
  return [...new Set(items.map((item) => item.split(ESCAPED_SPACE).join(' ')))];
}

export function formatSeparators(separators: readonly string[]): string {
  return separators.map((item) => item.replace(/ /g, ESCAPED_SPACE)).join(' ');
}
