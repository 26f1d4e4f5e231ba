import { useState } from 'react';
import type { Session } from '../lib/connection/Session';
import { getSession } from '../store/sessionThunks';
import { useAppDispatch } from './useAppStore';

/**
 * Returns the session that was active when the component mounted. It never
 * changes, so a screen's work cannot reach a connection opened later.
 */
export function useSession(): Session {
  const dispatch = useAppDispatch();
  const [session] = useState(() => dispatch(getSession()));
  if (session === undefined) {
    throw new Error('useSession requires an active session');
  }
  return session;
}
