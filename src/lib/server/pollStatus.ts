import { type ErrorInfo, isDenial, toErrorInfo } from '../errors';
import type { NodeStatus, StatusReader } from './StatusReader';

export const POLL_INTERVAL_MS = 2000;

export interface PollResult {
  atMs: number;
  nodes: NodeStatus[];
  /** Set if no node answered. */
  error?: ErrorInfo;
}

async function readOnce(reader: StatusReader): Promise<PollResult> {
  try {
    const nodes = await reader.read();
    const hasAnswer = nodes.some((node) => node.info);
    const error = hasAnswer ? undefined : nodes[0]?.error;
    return { atMs: Date.now(), nodes, error };
  } catch (error) {
    return { atMs: Date.now(), nodes: [], error: toErrorInfo(error) };
  }
}

/**
 * Reads at once and then every `POLL_INTERVAL_MS`, or after the previous read
 * if that takes longer. A denial ends it. Returns a function that stops it.
 */
export function pollStatus(
  reader: StatusReader,
  onResult: (result: PollResult) => void,
): () => void {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const poll = async () => {
    const startedAtMs = Date.now();
    const result = await readOnce(reader);
    if (isStopped) return;
    onResult(result);
    if (isDenial(result.error)) return;
    const delayMs = POLL_INTERVAL_MS - (Date.now() - startedAtMs);
    timer = setTimeout(() => void poll(), Math.max(0, delayMs));
  };
  void poll();

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
