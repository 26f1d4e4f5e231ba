/** Returns `text` as one line that Markdown renders literally. An underscore inside a word has no meaning, so it stays. */
function escapeMarkdown(text: string): string {
  return text
    .replace(/[\r\n]+/g, ' ')
    .replace(/[\\`*[\]<>|~&#]|\b_|_\b/g, '\\$&');
}

export function formatHeading(level: number, text: string): string {
  return `${'#'.repeat(level)} ${escapeMarkdown(text)}`;
}

export function formatList(items: readonly string[]): string {
  return items.map((item) => `- ${escapeMarkdown(item)}`).join('\n');
}

/** The fence is longer than any run of backticks in `text`. */
function createFence(text: string, minLength: number): string {
  const fenceLength = (text.match(/`+/g) ?? []).reduce(
    (length, run) => Math.max(length, run.length + 1),
    minLength,
  );
  return '`'.repeat(fenceLength);
}

export function formatCodeBlock(text: string): string {
  const fence = createFence(text, 3);
  return `${fence}\n${text}\n${fence}`;
}

/** Line breaks are written as `\r` and `\n`, since they could end the span. */
export function formatCodeSpan(text: string): string {
  const fence = createFence(text, 1);
  const padding = /^[` ]|[` ]$|^$/.test(text) ? ' ' : '';
  const line = text.replace(/\r/g, '\\r').replace(/\n/g, '\\n');
  return fence + padding + line + padding + fence;
}
