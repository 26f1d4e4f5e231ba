import { fetchActiveChannels } from '../../lib/pubsub/channelCommands';
import { fetchKeyspace } from '../../lib/server/keyspace';
import { defineQuery } from './defineQuery';

export const serverStatusQuery = defineQuery('serverStatus', {
  fetch: ({ statusMonitor }, _params: null) => statusMonitor.poll(),
  dependsOn: 'server',
});

export const keyspaceQuery = defineQuery('keyspace', {
  fetch: ({ session }, _params: null, signal) =>
    fetchKeyspace(session.createReader(signal)),
  dependsOn: 'server',
});

export const activeChannelsQuery = defineQuery('activeChannels', {
  fetch: ({ session }, params: { isSharded: boolean }, signal) =>
    fetchActiveChannels(session.createReader(signal), params),
  dependsOn: 'server',
});
