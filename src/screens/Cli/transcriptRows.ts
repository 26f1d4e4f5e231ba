import { type ReplyText, splitResponse } from '../../lib/cli/replyBlocks';
import { runTask } from '../../lib/task';
import type { TranscriptItem } from '../../store/cliSlice';

export type TranscriptRow = { key: string } & (
  | { type: 'entry' | 'notice' | 'replyEnd'; item: TranscriptItem }
  | { type: 'block'; text: string; startsMidLine: boolean }
  | { type: 'running'; command: string }
);

export function getReplyText({ entry, liveReply }: TranscriptItem): ReplyText {
  return liveReply ?? runTask(splitResponse(entry.response));
}

/** True if only the start of the reply remains. */
export function isReplyPartial({ entry, liveReply }: TranscriptItem): boolean {
  return liveReply === undefined
    ? entry.isResponseTruncated
    : entry.fullReplyByteCount !== undefined;
}

function listExpansionRows(item: TranscriptItem): TranscriptRow[] {
  const { id } = item.entry;
  const { blocks } = getReplyText(item);
  const blockRows = blocks.slice(1).map((text, index): TranscriptRow => ({
    type: 'block',
    key: `${id}/${index}`,
    text,
    startsMidLine: !blocks[index]?.endsWith('\n'),
  }));
  return [...blockRows, { type: 'replyEnd', key: `${id}/end`, item }];
}

/** One row per entry, and one more per block of the expanded reply. */
export function listTranscriptRows(
  items: readonly TranscriptItem[],
  expandedId: string | undefined,
  runningCommand: string | undefined,
): TranscriptRow[] {
  const rows = items.flatMap((item): TranscriptRow[] => {
    const { id, kind } = item.entry;
    const type = kind === 'notice' ? 'notice' : 'entry';
    const expansionRows = id === expandedId ? listExpansionRows(item) : [];
    return [{ type, key: id, item }, ...expansionRows];
  });
  if (runningCommand !== undefined) {
    rows.push({ type: 'running', key: 'running', command: runningCommand });
  }
  return rows;
}
