import { useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useConfirmDiscard } from '../../../components/ui/sheets/useConfirmDiscard';
import type { ByteString } from '../../../lib/bytes/byteString';
import { createId } from '../../../lib/createId';

export interface OpenKey {
  /** Stays the same across a rename, so that the pane and its drafts do too. */
  paneId: string;
  name: ByteString;
  type?: string;
}

/** The key that the detail pane shows. */
export function useOpenKey() {
  const route = useRoute();
  const confirmDiscard = useConfirmDiscard();
  const [openKey, setOpenKey] = useState<OpenKey>();

  const confirmLeave = useCallback(
    () => confirmDiscard(route.key),
    [confirmDiscard, route.key],
  );

  const showKey = useCallback(
    async (name: ByteString, type?: string) => {
      if (!(await confirmLeave())) return;
      Keyboard.dismiss();
      setOpenKey({ paneId: createId(), name, type });
    },
    [confirmLeave],
  );

  // A slow deletion may close its pane after the user has opened another.
  const closeKey = () =>
    setOpenKey((current) =>
      current?.paneId === openKey?.paneId ? undefined : current,
    );
  const renameKey = useCallback(
    (name: ByteString) =>
      setOpenKey((current) => current && { ...current, name }),
    [],
  );

  return { openKey, showKey, closeKey, renameKey, confirmLeave };
}
