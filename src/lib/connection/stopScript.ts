import { expectValue, ServerError } from '../resp/reply';
import type { Writer } from '../write/Writer';
import type { Endpoint } from './Connector';

/** Also resolves if the script has ended by itself. */
export async function stopScript(
  writer: Writer,
  endpoint: Endpoint,
  killCommand: 'SCRIPT' | 'FUNCTION',
): Promise<void> {
  // A busy server refuses SELECT.
  const client = await writer.session.openClient({ endpoint, dbIndex: 0 });
  try {
    const [reply] = await writer.send([], () =>
      client.runBatch([[killCommand, 'KILL']]),
    );
    const hasEnded = reply instanceof ServerError && reply.prefix === 'NOTBUSY';
    if (!hasEnded) expectValue(reply);
  } finally {
    client.close();
  }
}
