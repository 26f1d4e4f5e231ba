import '../installIdleCallback';
import type {
  Connector,
  ConnectorOptions,
} from '../../src/lib/connection/Connector';
import { createConnector } from '../../src/lib/tunnel/createConnector';
import { createSshClient } from '../../src/lib/tunnel/ssh/createSshClient';
import { nodeSockets } from './nodeSockets';

/** The app's connector on Node's sockets. */
export function createNodeConnector(options: ConnectorOptions): Connector {
  return createConnector(options, {
    sockets: nodeSockets,
    loadSsh: () => Promise.resolve({ createSshClient }),
  });
}
