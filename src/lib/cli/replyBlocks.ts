import type { RespReply } from '../resp/reply';
import type { Task } from '../task';
import { iterateReplyText } from './formatReply';
import type { CommandArguments } from './parseCommandLine';

/** The first block is what a collapsed reply shows. */
const FIRST_BLOCK = { lineCount: 12, length: 600 };
const LATER_BLOCK = { lineCount: 24, length: 2000 };

/** A reply's text, in blocks that each become one row of a virtualized list. */
export interface ReplyText {
  /** Joined without a separator they give the text. A block may end inside a long line. */
  blocks: string[];
  lineCount: number;
  length: number;
}

/** Returns where the first block of `text` ends, or undefined if `text` does not fill one. */
function findBlockEnd(text: string, limit: typeof FIRST_BLOCK) {
  let end = 0;
  for (let lineCount = 0; lineCount < limit.lineCount; lineCount++) {
    const lineEnd = text.indexOf('\n', end) + 1;
    if (lineEnd === 0 || lineEnd > limit.length) {
      if (text.length <= limit.length) return undefined;
      const splitsPair = /[\ud800-\udbff]/.test(text.charAt(limit.length - 1));
      return end || limit.length - Number(splitsPair);
    }
    end = lineEnd;
  }
  return end;
}

function* splitFragments(fragments: Iterable<string>): Task<ReplyText> {
  const result: ReplyText = { blocks: [], lineCount: 0, length: 0 };
  let pending = '';
  const takeFullBlocks = () => {
    for (;;) {
      const limit = result.blocks.length === 0 ? FIRST_BLOCK : LATER_BLOCK;
      const end = findBlockEnd(pending, limit);
      if (end === undefined) return;
      result.blocks.push(pending.slice(0, end));
      pending = pending.slice(end);
    }
  };
  for (const fragment of fragments) {
    pending += fragment;
    result.length += fragment.length;
    if (fragment.endsWith('\n')) result.lineCount++;
    if (pending.length <= LATER_BLOCK.length) continue;
    takeFullBlocks();
    yield;
  }
  takeFullBlocks();
  if (pending !== '') result.blocks.push(pending);
  return result;
}

export function splitReply(
  reply: RespReply,
  args: CommandArguments,
): Task<ReplyText> {
  return splitFragments(iterateReplyText(reply, args));
}

/** For a stored response, whose length is bounded. */
export function splitResponse(response: string): Task<ReplyText> {
  return splitFragments(response.split('\n').map((line) => `${line}\n`));
}
