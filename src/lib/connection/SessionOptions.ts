import type { Connection } from './Connection';
import type { Connector, ConnectorOptions } from './Connector';
import type { SecretStore } from './SecretStore';

export interface SessionOptions {
  /** Read before each attempt, so that a newly trusted host key takes effect. */
  getConnection: () => Connection;
  /** The setting that makes each write to production ask first. */
  getReadOnlyConfirm: () => boolean;
  dbIndex: number;
  createConnector: (options: ConnectorOptions) => Connector;
  secretStore: SecretStore;
  /** Keeps the screen on until the returned function is called. */
  keepAwake?: () => () => void;
  /** Asks the user whether to write although no sentinel confirms the primary. */
  confirmUnverifiedPrimary?: () => Promise<boolean>;
}
