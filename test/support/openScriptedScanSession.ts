import { encodeReply } from '../../dev/fake-resp-server/replies';
import { TrafficRecorder } from '../../dev/server/TrafficRecorder';
import { createScriptedNetwork } from '../fakes/ScriptedTransport';
import { createTestSession } from './openTestSession';

/** The next cursor and the keys, by the cursor that requests them. */
type ScanPages = Record<string, [string, string[]]>;

/** Returns a session on a server whose SCAN replies are `pages`, and whose keys are all strings. */
export async function openScriptedScanSession(
  pages: ScanPages,
  otherReplies: (name: string) => string | undefined = () => undefined,
) {
  const constantReplies: Record<string, string> = {
    PING: '+PONG\r\n',
    TYPE: '+string\r\n',
    PTTL: ':-1\r\n',
  };
  const network = createScriptedNetwork({
    replies: ([name, cursor]) =>
      name === 'SCAN'
        ? encodeReply(pages[cursor])
        : (otherReplies(name) ??
          constantReplies[name] ??
          '-ERR unknown command\r\n'),
  });
  const { session, recorder } = createTestSession(
    { host: '127.0.0.1', port: 1 },
    {},
    new TrafficRecorder(network.createConnector),
  );
  await session.connect();
  recorder.reset();
  return { session, recorder };
}
