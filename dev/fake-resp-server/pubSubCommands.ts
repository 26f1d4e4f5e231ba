import type { Client, CommandDefinition, CommandTable } from './Client';
import { compileGlob } from './commandArguments';
import { encodeReply, type Reply } from './replies';

export const countSubscriptions = ({ channels, patterns }: Client) =>
  channels.size + patterns.size;

/** These commands send one reply for each name. */
function defineSubscriptionCommand(
  replyName: string,
  kind: 'channels' | 'patterns',
  operation: 'add' | 'delete',
): CommandDefinition {
  return {
    arity: -2,
    run(client, ...names) {
      const replies = names.map((name) => {
        client[kind][operation](name);
        return encodeReply([replyName, name, countSubscriptions(client)]);
      });
      return { encoded: replies.join('') };
    },
  };
}

function publishMessage({ server }: Client, channel: string, payload: string) {
  let receiverCount = 0;
  for (const { channels, patterns, sendReply } of server.clients) {
    const messages: Reply[] = [...patterns]
      .filter((pattern) => compileGlob(pattern).test(channel))
      .map((pattern) => ['pmessage', pattern, channel, payload]);
    if (channels.has(channel)) messages.unshift(['message', channel, payload]);
    messages.forEach(sendReply);
    receiverCount += messages.length;
  }
  return receiverCount;
}

export const pubSubCommands: CommandTable = {
  PUBLISH: { arity: 3, run: publishMessage },
  SUBSCRIBE: defineSubscriptionCommand('subscribe', 'channels', 'add'),
  UNSUBSCRIBE: defineSubscriptionCommand('unsubscribe', 'channels', 'delete'),
  PSUBSCRIBE: defineSubscriptionCommand('psubscribe', 'patterns', 'add'),
  PUNSUBSCRIBE: defineSubscriptionCommand('punsubscribe', 'patterns', 'delete'),
};
