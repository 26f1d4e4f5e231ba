import dayjs from 'dayjs';
import { toDisplayText, toPreviewText } from '../bytes/escapedText';
import type { FeedItem } from './MessageFeed';

const MAX_EXPORTED_PAYLOAD_BYTES = 10_000;

const EXPORT_TIME_FORMAT = 'YYYY-MM-DDTHH:mm:ss.SSSZ';

function formatItem(item: FeedItem, gapNote: string): string {
  const time = dayjs(item.receivedAt).format(EXPORT_TIME_FORMAT);
  if (item.kind === 'gap') return `# ${time} ${gapNote}`;
  return [
    time,
    toDisplayText(item.channel),
    item.pattern === undefined ? '' : toDisplayText(item.pattern),
    toPreviewText(item.payload, MAX_EXPORTED_PAYLOAD_BYTES),
  ].join('\t');
}

/** One line per message, oldest first: time, channel, pattern and payload, separated by tabs. */
export function formatFeed(
  items: readonly FeedItem[],
  { heading, gapNote }: { heading: string; gapNote: string },
): string {
  const lines = items.map((item) => formatItem(item, gapNote)).reverse();
  return `# ${heading}\n${lines.join('\n')}\n`;
}
