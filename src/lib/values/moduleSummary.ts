import type { ByteString } from '../bytes/byteString';
import { toPreviewText } from '../bytes/escapedText';
import { type CommandRunner, runCommand } from '../resp/CommandRunner';
import {
  expectArray,
  expectBytes,
  type RespReply,
  ServerError,
} from '../resp/reply';

/** By TYPE reply. Each command is O(1) and answers with names and values. */
const MODULE_TYPES = {
  'TSDB-TYPE': { kind: 'timeSeries', command: 'TS.INFO' },
  vectorset: { kind: 'vectorSet', command: 'VINFO' },
  'MBbloom--': { kind: 'bloomFilter', command: 'BF.INFO' },
  bloomfltr: { kind: 'bloomFilter', command: 'BF.INFO' },
  MBbloomCF: { kind: 'cuckooFilter', command: 'CF.INFO' },
  'CMSk-TYPE': { kind: 'countMinSketch', command: 'CMS.INFO' },
  'TopK-TYPE': { kind: 'topK', command: 'TOPK.INFO' },
  'TDIS-TYPE': { kind: 'tDigest', command: 'TDIGEST.INFO' },
} as const;

export type ModuleType = (typeof MODULE_TYPES)[keyof typeof MODULE_TYPES];

/** Display text, in the server's words and order. */
export interface SummaryField {
  name: string;
  value: string;
}

export function findModuleType(type: string): ModuleType | undefined {
  return Object.entries(MODULE_TYPES).find(([name]) => name === type)?.[1];
}

/** A nested array, such as a series' labels, has one line for each inner array. */
function formatField(reply: RespReply | undefined): string {
  if (reply === null || reply === undefined) return '';
  if (reply instanceof ServerError) return reply.message;
  if (typeof reply === 'number' || typeof reply === 'bigint') {
    return String(reply);
  }
  if (!Array.isArray(reply)) return toPreviewText(expectBytes(reply));
  return reply.map(formatField).join(Array.isArray(reply[0]) ? '\n' : ' ');
}

export async function fetchModuleSummary(
  runner: CommandRunner,
  key: ByteString,
  command: ModuleType['command'],
): Promise<SummaryField[]> {
  const items = expectArray(await runCommand(runner, [command, key]));
  return items.flatMap((name, index) =>
    index % 2 === 0
      ? [{ name: formatField(name), value: formatField(items[index + 1]) }]
      : [],
  );
}
