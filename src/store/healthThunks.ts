import type { Connection } from '../lib/connection/Connection';
import { toErrorInfo } from '../lib/errors';
import {
  checkHealth,
  createFailedCheck,
  type HealthCheck,
} from '../lib/findings/checkHealth';
import { Semaphore } from '../lib/Semaphore';
import type { AppThunk } from './AppThunk';
import {
  healthChecked,
  healthCheckFinished,
  healthCheckStarted,
} from './healthSlice';
import { selectConnection, selectConnectionGroups } from './selectors';

/** iOS allows a process 256 open files by default. */
const MAX_CHECK_COUNT = 50;
/** By default, sshd starts to drop connections once 10 have not yet signed in. */
const MAX_HANDSHAKE_COUNT_PER_SSH_SERVER = 8;

/** Checks every saved connection at once, each on a short-lived session. */
export function checkAllConnections(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { workspaces }) => {
    if (getState().health.isRunning) return;
    const connections = selectConnectionGroups(getState()).flatMap(
      (group) => group.connections,
    );
    const checkSlots = new Semaphore(MAX_CHECK_COUNT);
    const slotsBySshServer = new Map<string, Semaphore>();

    const acquireSshSlot = ({ sshEnabled, sshHost, sshPort }: Connection) => {
      if (!sshEnabled) return undefined;
      const address = `${sshHost}:${sshPort}`;
      const slots =
        slotsBySshServer.get(address) ??
        new Semaphore(MAX_HANDSHAKE_COUNT_PER_SSH_SERVER);
      slotsBySshServer.set(address, slots);
      return slots.acquire();
    };

    const checkConnection = async (connection: Connection) => {
      const { id, dbIndex } = connection;
      const reportCheck = (check: HealthCheck) =>
        dispatch(healthChecked({ id, check }));
      const releaseSshSlot = await acquireSshSlot(connection);
      const releaseCheckSlot = await checkSlots.acquire();
      try {
        if (selectConnection(getState(), id) === undefined) return;
        await workspaces.runInSession(connection, dbIndex, (workspace) => {
          releaseSshSlot?.();
          return checkHealth(workspace.statusMonitor, reportCheck);
        });
      } catch (error) {
        reportCheck(createFailedCheck(toErrorInfo(error)));
      } finally {
        releaseSshSlot?.();
        releaseCheckSlot();
      }
    };

    dispatch(healthCheckStarted(connections.map(({ id }) => id)));
    await Promise.all(connections.map(checkConnection));
    dispatch(healthCheckFinished(Date.now()));
  };
}
