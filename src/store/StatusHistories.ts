import type { Connection } from '../lib/connection/Connection';
import { formatServerIdentity } from '../lib/connectionList/address';
import {
  createStatusHistory,
  type StatusHistory,
} from '../lib/server/StatusMonitor';

/** Keeps each connection's readings and events across its sessions, in memory only. */
export class StatusHistories {
  private readonly histories = new Map<string, StatusHistory>();

  /** A connection that is edited to point elsewhere starts a new history. */
  get(connection: Connection): StatusHistory {
    const key = `${connection.id} ${formatServerIdentity(connection)}`;
    const history = this.histories.get(key) ?? createStatusHistory();
    this.histories.set(key, history);
    return history;
  }
}
