import { ChangeLog } from '../lib/changes/ChangeLog';
import type { Connection } from '../lib/connection/Connection';
import { Session } from '../lib/connection/Session';
import { Emitter } from '../lib/Emitter';
import { AppError } from '../lib/errors';
import { createNotConnectedError } from '../lib/resp/RespClient';
import type { DeviceServices } from '../services/DeviceServices';
import { confirmWithHaptics } from './confirmWithHaptics';
import type { RootState } from './createRootReducer';
import { selectConnection } from './selectors';
import { StatusHistories } from './StatusHistories';
import { Workspace } from './Workspace';

/** Owns every open session: the one that the screens show, and short-lived ones beside it. */
export class WorkspaceRegistry {
  /** Fires before the new session connects. */
  readonly opened = new Emitter<Workspace>();
  /** The writes of all sessions. */
  readonly changeLog = new ChangeLog();
  private confirmUnverifiedPrimary?: (session: Session) => Promise<boolean>;
  private readonly workspacesBySessionId = new Map<string, Workspace>();
  private readonly statusHistories = new StatusHistories();

  constructor(
    private readonly services: DeviceServices,
    private readonly getState: () => RootState,
  ) {}

  /** The workspace that the screens show. */
  get active(): Workspace | undefined {
    const sessionId = this.getState().session.active?.id;
    return sessionId ? this.workspacesBySessionId.get(sessionId) : undefined;
  }

  /** Throws `connection.notConnected` once the session has closed. */
  get(sessionId: string): Workspace {
    const workspace = this.workspacesBySessionId.get(sessionId);
    if (workspace === undefined) throw createNotConnectedError();
    return workspace;
  }

  /** The caller connects the session, and ends it with `close`. */
  open(connection: Connection, dbIndex = connection.dbIndex): Workspace {
    const getSettings = () => this.getState().settings;
    const session: Session = new Session({
      getConnection: () =>
        selectConnection(this.getState(), connection.id) ?? connection,
      getReadOnlyConfirm: () => getSettings().readOnlyConfirm,
      dbIndex,
      createConnector: this.services.createConnector,
      secretStore: this.services.secretStore,
      keepAwake: this.services.keepAwake,
      confirmUnverifiedPrimary: async () =>
        this.confirmUnverifiedPrimary?.(session) ?? false,
    });
    this.changeLog.observeSession(session);
    confirmWithHaptics(session, this.services.triggerHaptic);
    const workspace = new Workspace(
      session,
      getSettings,
      this.statusHistories.get(connection),
    );
    this.workspacesBySessionId.set(session.id, workspace);
    this.forwardDeviceState();
    this.opened.emit(workspace);
    return workspace;
  }

  close({ session, transfers }: Workspace): void {
    for (const slot of Object.values(transfers)) slot.discard();
    this.workspacesBySessionId.delete(session.id);
    session.close();
  }

  closeAll(): void {
    for (const workspace of this.workspacesBySessionId.values()) {
      this.close(workspace);
    }
  }

  /**
   * Runs `task` on a connected session that closes afterwards, or on the active
   * one if it is connected to that database. Rejects if the connect fails.
   */
  async runInSession<Result>(
    connection: Connection,
    dbIndex: number,
    task: (workspace: Workspace) => Promise<Result>,
  ): Promise<Result> {
    const { active } = this;
    const canUseActive =
      active?.session.connectionId === connection.id &&
      active.session.dbIndex === dbIndex &&
      active.session.state.status === 'connected';
    if (canUseActive) return task(active);

    const workspace = this.open(connection, dbIndex);
    try {
      await workspace.session.connect();
      const { status, error } = workspace.session.state;
      if (error) throw new AppError(error.code, 'The connect failed', error);
      if (status !== 'connected') throw createNotConnectedError();
      return await task(workspace);
    } finally {
      this.close(workspace);
    }
  }

  /** `prompt` asks the user whether to write although no sentinel answers. */
  setUnverifiedPrimaryPrompt(
    prompt: (session: Session) => Promise<boolean>,
  ): void {
    this.confirmUnverifiedPrimary = prompt;
  }

  forwardDeviceState(): void {
    const { isOnline, isForeground } = this.getState().device;
    for (const { session } of this.workspacesBySessionId.values()) {
      session.setOnline(isOnline);
      session.setForeground(isForeground);
    }
  }
}
