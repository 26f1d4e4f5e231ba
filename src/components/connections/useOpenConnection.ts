import { useSwitchSession } from '../session/useSwitchSession';

/** The returned function connects and shows Keys. */
export function useOpenConnection() {
  const { openConnection } = useSwitchSession();
  return (connectionId: string) => openConnection(connectionId, 'Keys');
}
