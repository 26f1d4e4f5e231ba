import { render, screen } from '@testing-library/react-native';
import {
  applySeed,
  type AppSeed,
  type ConnectionSeed,
} from '../../dev/AppSeed';
import { App } from '../../src/App';
import type { Endpoint } from '../../src/lib/connection/Connector';
import type { DeviceServices } from '../../src/services/DeviceServices';
import { PlainTextInput } from '../fakes/PlainTextInput';
import { createConnectionSeed } from './createConnectionSeed';
import { createTestServices } from './createTestServices';
import { openConnection } from './screenActions';

export interface RenderAppOptions extends AppSeed {
  /** Saves a connection to this server, before those in `connections`. */
  server?: Endpoint;
  /** Overrides fields of that connection. */
  connection?: Partial<ConnectionSeed>;
  /** Opens that connection and waits until it is connected. Defaults to true. */
  isConnected?: boolean;
  services?: Partial<DeviceServices>;
}

/** Renders the whole app on test services. Unmounting closes its sockets. */
export async function renderApp({
  server,
  connection,
  isConnected = true,
  services,
  ...seed
}: RenderAppOptions = {}) {
  const device = createTestServices({
    StyledTextInput: PlainTextInput,
    ...services,
  });
  const primary = server && createConnectionSeed(server, connection);
  const connections = [
    ...(primary ? [primary] : []),
    ...(seed.connections ?? []),
  ];
  await applySeed({ ...seed, connections }, device.services);
  await render(<App services={device.services} />);

  if (primary && isConnected) await openConnection(primary.name);
  return {
    ...device,
    /** Starts the app again on the same storage and secure store. */
    async restart() {
      await screen.unmount();
      await render(<App services={device.services} />);
    },
  };
}
