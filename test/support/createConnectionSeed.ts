import type { ConnectionSeed } from '../../dev/AppSeed';
import type { Endpoint } from '../../src/lib/connection/Connector';

export const TEST_CONNECTION_NAME = 'Test server';

export function createConnectionSeed(
  { host, port }: Endpoint,
  overrides: Partial<ConnectionSeed> = {},
): ConnectionSeed {
  return {
    name: TEST_CONNECTION_NAME,
    group: 'local',
    host,
    port,
    ...overrides,
  };
}
