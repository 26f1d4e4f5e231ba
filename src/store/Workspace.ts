import { KeyBrowser } from '../lib/browser/KeyBrowser';
import { createKeyQuery } from '../lib/browser/KeyQuery';
import { BacklogHistory } from '../lib/bullmq/BacklogHistory';
import { CliConsole } from '../lib/cli/CliConsole';
import { ClientMonitor } from '../lib/clients/ClientMonitor';
import type { Session } from '../lib/connection/Session';
import { JobSlot } from '../lib/JobSlot';
import { CommandMonitor } from '../lib/latency/CommandMonitor';
import type { MessageFeed } from '../lib/pubsub/MessageFeed';
import { Subscriber } from '../lib/pubsub/Subscriber';
import { type StatusHistory, StatusMonitor } from '../lib/server/StatusMonitor';
import type { Settings } from './settingsSlice';
import { TransferSlot } from './TransferSlot';

/**
 * Owns a session and all of its state that does not belong in Redux. No part
 * sends anything or opens a socket before it is used.
 */
export class Workspace {
  readonly keyBrowser: KeyBrowser;
  readonly cli: CliConsole;
  readonly subscriber: Subscriber;
  readonly statusMonitor: StatusMonitor;
  readonly clientMonitor: ClientMonitor;
  readonly commandMonitor = new CommandMonitor();
  readonly countJob = new JobSlot();
  readonly bulkJob = new JobSlot();
  readonly analysisJob = new JobSlot();
  readonly queueJob = new JobSlot();
  readonly backlogHistory = new BacklogHistory();
  readonly transfers = {
    copy: new TransferSlot(),
    import: new TransferSlot(),
    export: new TransferSlot(),
    backup: new TransferSlot(),
  };
  /** Absent until Pub/Sub is first opened. It carries over a switch of database. */
  feed?: MessageFeed;

  constructor(
    readonly session: Session,
    getSettings: () => Settings,
    statusHistory: StatusHistory,
  ) {
    this.keyBrowser = new KeyBrowser(
      session,
      createKeyQuery(''),
      () => getSettings().scanPageSize,
    );
    this.cli = new CliConsole(session);
    this.subscriber = new Subscriber(session);
    this.clientMonitor = new ClientMonitor(session);
    this.statusMonitor = new StatusMonitor(session, statusHistory);
  }
}
