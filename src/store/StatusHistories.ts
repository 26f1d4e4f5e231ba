import type { Connection } from '../lib/connection/Connection';
import { formatServerAddress } from '../lib/connection/serverAddress';
import {
  createStatusHistory,
  type StatusHistory,
} from '../lib/server/StatusMonitor';

/** Keeps each connection's readings and events across its sessions, in memory only. */
export class StatusHistories {
  private readonly histories = new Map<string, StatusHistory>();

  /** A connection that is edited to point elsewhere starts a new history. */
  get(connection: Connection): StatusHistory {
    const key = `${connection.id} ${formatServerAddress(connection)}`;
    const history = this.histories.get(key) ?? createStatusHistory();
    this.histories.set(key, history);
    return history;
  }
}
