import { useState } from 'react';
import { useAppContext } from '../contexts/AppContext';
import type { Session } from '../lib/connection/Session';
import type { Workspace } from '../store/Workspace';

/**
 * Returns the workspace that was active when the component mounted. It never
 * changes, so a screen's work cannot reach a connection opened later.
 */
export function useWorkspace(): Workspace {
  const { workspaces } = useAppContext();
  const [workspace] = useState(workspaces.active);
  if (workspace === undefined) {
    throw new Error('useWorkspace requires an active session');
  }
  return workspace;
}

export function useSession(): Session {
  return useWorkspace().session;
}
