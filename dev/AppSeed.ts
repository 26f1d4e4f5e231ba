import {
  type Connection,
  CONNECTION_DEFAULTS,
} from '../src/lib/connection/Connection';
import type { Endpoint } from '../src/lib/connection/Connector';
import { createColorAllocator } from '../src/lib/connectionList/connectionAvatar';
import { DocumentStore } from '../src/lib/storage/DocumentStore';
import type { DeviceServices } from '../src/services/DeviceServices';
import { CONNECTIONS_FORMAT } from '../src/store/connectionsSlice';
import {
  DEFAULT_SETTINGS,
  type Settings,
  SETTINGS_FORMAT,
} from '../src/store/settingsSlice';

/** A connection with defaults left out and its server password inline. */
export type ConnectionSeed = Endpoint &
  Partial<Connection> & { name: string; password?: string };

/** What the app finds on the device when it starts. */
export interface AppSeed {
  connections?: ConnectionSeed[];
  settings?: Partial<Settings>;
  /** Further secure store entries, by ref. */
  secrets?: Record<string, string>;
  /** Further storage entries, by key. */
  storageEntries?: Record<string, string>;
}

/** Returns the connection and its secure store entries. The id defaults to the name. */
export function expandConnectionSeed({ password, ...fields }: ConnectionSeed) {
  const connection: Connection = {
    ...CONNECTION_DEFAULTS,
    id: fields.name,
    createdAt: 0,
    ...fields,
  };
  if (password === undefined) return { connection, secrets: {} };
  const secretRef = `${connection.id}/password`;
  return {
    connection: { ...connection, secretRef },
    secrets: { [secretRef]: password },
  };
}

/** Writes `seed` to the device. Saved connections with other ids are kept. */
export async function applySeed(
  seed: AppSeed,
  { storage, secretStore }: Pick<DeviceServices, 'storage' | 'secretStore'>,
): Promise<void> {
  const documents = new DocumentStore(storage);
  const allocateColor = createColorAllocator([]);
  const expanded = (seed.connections ?? []).map((item) =>
    expandConnectionSeed({ color: allocateColor(item.name), ...item }),
  );
  if (expanded.length > 0) {
    const connections = [
      ...(documents.load(CONNECTIONS_FORMAT)?.items ?? []),
      ...expanded.map(({ connection }) => connection),
    ];
    const byId = new Map(connections.map((item) => [item.id, item]));
    documents.save(CONNECTIONS_FORMAT, { items: [...byId.values()] });
  }
  if (seed.settings) {
    documents.save(SETTINGS_FORMAT, { ...DEFAULT_SETTINGS, ...seed.settings });
  }
  for (const [key, value] of Object.entries(seed.storageEntries ?? {})) {
    storage.set(key, value);
  }
  const secretEntries = [seed, ...expanded].flatMap(({ secrets = {} }) =>
    Object.entries<string>(secrets),
  );
  for (const [ref, value] of secretEntries) await secretStore.set(ref, value);
}
