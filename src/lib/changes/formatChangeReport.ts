import dayjs from 'dayjs';
import { t } from 'i18next';
import type { ByteString } from '../bytes/byteString';
import { toPreviewText } from '../bytes/escapedText';
import { formatName } from '../bytes/nameText';
import { describeError } from '../describeError';
import { formatCodeSpan, formatHeading } from '../markdown';
import type { Change } from './Change';
import { describeCounts, describeStatus } from './describeChange';

const MAX_SHARED_VALUE_BYTE_COUNT = 4096;

function formatBytes(bytes: ByteString | undefined): string | undefined {
  return bytes === undefined
    ? undefined
    : formatCodeSpan(toPreviewText(bytes, MAX_SHARED_VALUE_BYTE_COUNT));
}

function formatChange(change: Change, includesValues: boolean): string {
  const { connection, keys, subject, commands = [] } = change;
  const cause = change.error && describeError(change.error);
  const keyNames = keys.map((key) => formatCodeSpan(formatName(key)));
  if (change.hasMoreKeys) keyNames.push('…');
  const fields = [
    ['time', dayjs(change.startedAt).format('YYYY-MM-DD HH:mm:ss Z')],
    ['connection', `${formatCodeSpan(connection.name)}, db ${change.dbIndex}`],
    [keys.length > 1 ? 'keys' : 'key', keyNames.join(', ')],
    ['subject', subject && formatCodeSpan(subject)],
    ['outcome', describeStatus(change)],
    ['counts', describeCounts(change)],
    ['error', cause?.message],
  ] as const;
  // The server's message can repeat the arguments of a command.
  const valueFields = [
    ['serverMessage', cause?.detail && formatCodeSpan(cause.detail)],
    ['element', formatBytes(change.element)],
    ['before', formatBytes(change.before)],
    ['after', formatBytes(change.after)],
    ...commands.map((command) => ['command', formatCodeSpan(command)] as const),
  ] as const;
  const lines = [...fields, ...(includesValues ? valueFields : [])]
    .filter(([, text]) => text)
    .map(([name, text]) => `- ${t(`changes:fields.${name}`)}: ${text}`);
  return [formatHeading(2, change.title), '', ...lines].join('\n');
}

/** `changes` are newest first, as the log lists them. The Markdown is oldest first. */
export function formatChangeReport(
  changes: readonly Change[],
  { includesValues }: { includesValues: boolean },
): string {
  const sections = [
    formatHeading(1, t('changes:report.title')),
    ...(includesValues ? [] : [t('changes:report.withoutValues')]),
    ...changes.map((change) => formatChange(change, includesValues)).reverse(),
  ];
  return `${sections.join('\n\n')}\n`;
}
