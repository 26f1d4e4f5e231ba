import dayjs from 'dayjs';
import { t } from 'i18next';
import type { ByteString } from '../bytes/byteString';
import { toPreviewText } from '../bytes/escapedText';
import { formatName } from '../bytes/nameText';
import { describeError } from '../describeError';
import type { Change } from './Change';
import { describeCounts, describeStatus } from './describeChange';

const MAX_SHARED_VALUE_BYTE_COUNT = 4096;

/** A Markdown code span that `text` cannot end early. */
function toCodeSpan(text: string): string {
  const longestRun = (text.match(/`+/g) ?? []).reduce(
    (max, run) => Math.max(max, run.length),
    0,
  );
  const fence = '`'.repeat(longestRun + 1);
  const padding = /^[` ]|[` ]$|^$/.test(text) ? ' ' : '';
  const line = text.replace(/\r/g, '\\r').replace(/\n/g, '\\n');
  return fence + padding + line + padding + fence;
}

function formatBytes(bytes: ByteString | undefined): string | undefined {
  return bytes === undefined
    ? undefined
    : toCodeSpan(toPreviewText(bytes, MAX_SHARED_VALUE_BYTE_COUNT));
}

function formatChange(change: Change, includesValues: boolean): string {
  const { connection, keys, subject, commands = [] } = change;
  const cause = change.error && describeError(change.error);
  const keyNames = keys.map((key) => toCodeSpan(formatName(key)));
  if (change.hasMoreKeys) keyNames.push('…');
  const fields = [
    ['time', dayjs(change.startedAt).format('YYYY-MM-DD HH:mm:ss Z')],
    ['connection', `${toCodeSpan(connection.name)}, db ${change.dbIndex}`],
    [keys.length > 1 ? 'keys' : 'key', keyNames.join(', ')],
    ['subject', subject && toCodeSpan(subject)],
    ['outcome', describeStatus(change)],
    ['counts', describeCounts(change)],
    ['error', cause?.message],
  ] as const;
  // The server's message can repeat the arguments of a command.
  const valueFields = [
    ['serverMessage', cause?.detail && toCodeSpan(cause.detail)],
    ['element', formatBytes(change.element)],
    ['before', formatBytes(change.before)],
    ['after', formatBytes(change.after)],
    ...commands.map((command) => ['command', toCodeSpan(command)] as const),
  ] as const;
  const lines = [...fields, ...(includesValues ? valueFields : [])]
    .filter(([, text]) => text)
    .map(([name, text]) => `- ${t(`changes:fields.${name}`)}: ${text}`);
  return [`## ${change.title}`, '', ...lines].join('\n');
}

/** `changes` are newest first, as the log lists them. The Markdown is oldest first. */
export function formatChangeReport(
  changes: readonly Change[],
  { includesValues }: { includesValues: boolean },
): string {
  const sections = [
    `# ${t('changes:report.title')}`,
    ...(includesValues ? [] : [t('changes:report.withoutValues')]),
    ...changes.map((change) => formatChange(change, includesValues)).reverse(),
  ];
  return `${sections.join('\n\n')}\n`;
}
