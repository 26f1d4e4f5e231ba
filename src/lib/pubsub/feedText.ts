import dayjs from 'dayjs';
import { decodeUtf8 } from '../bytes/byteString';
import { toDisplayText, toPreviewText } from '../bytes/escapedText';
import type { FeedItem, FeedMessage } from './MessageFeed';

const MAX_EXPORTED_PAYLOAD_BYTES = 10_000;

const EXPORT_TIME_FORMAT = 'YYYY-MM-DDTHH:mm:ss.SSSZ';

/** Returns a test for `query` in the channel or payload, ignoring case. It examines each message once. */
export function createFeedFilter(query: string): (item: FeedItem) => boolean {
  const searchText = query.trim().toLowerCase();
  const results = new WeakMap<FeedMessage, boolean>();
  return (item) => {
    if (searchText === '' || item.kind === 'gap') return true;
    const isMatch =
      results.get(item) ??
      [item.channel, item.payload].some((bytes) =>
        decodeUtf8(bytes).toLowerCase().includes(searchText),
      );
    results.set(item, isMatch);
    return isMatch;
  };
}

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
