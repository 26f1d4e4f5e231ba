import { useEffect, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppStore } from '../../../hooks/useAppStore';
import { readSecrets } from '../../../lib/connection/connectionSecrets';
import { createColorAllocator } from '../../../lib/connectionList/connectionAvatar';
import {
  type ConnectionDraft,
  createBlankConnection,
} from '../../../lib/connectionList/connectionForm';
import { type ErrorInfo, toErrorInfo } from '../../../lib/errors';
import { selectConnection } from '../../../store/selectors';

export interface OriginalDraft extends ConnectionDraft {
  /** Set if the secure store refused, in which case `secrets` is empty. */
  readError?: ErrorInfo;
}

/** Returns the connection as it was when the editor opened, or undefined while its secrets load. */
export function useOriginalDraft(connectionId: string | undefined) {
  const store = useAppStore();
  const { secretStore } = useServices();
  const [saved] = useState(() =>
    selectConnection(store.getState(), connectionId),
  );
  const [draft, setDraft] = useState<OriginalDraft | undefined>(() => {
    if (saved) return undefined;
    const color = createColorAllocator(store.getState().connections.items)('');
    return { connection: { ...createBlankConnection(), color }, secrets: {} };
  });

  useEffect(() => {
    if (!saved) return;
    readSecrets(saved, secretStore).then(
      (secrets) => setDraft({ connection: saved, secrets }),
      (error: unknown) =>
        setDraft({
          connection: saved,
          secrets: {},
          readError: toErrorInfo(error),
        }),
    );
  }, [saved, secretStore]);

  return draft;
}
