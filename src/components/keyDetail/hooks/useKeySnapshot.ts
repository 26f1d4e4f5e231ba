import { useCallback, useEffect, useState } from 'react';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useSession } from '../../../hooks/useSession';
import type { ByteString } from '../../../lib/bytes/byteString';
import { type ErrorInfo, hasErrorCode } from '../../../lib/errors';
import type { KeyChange } from '../../../lib/keys/KeyChange';
import {
  fetchKeySnapshot,
  type KeySnapshot,
} from '../../../lib/keys/keySnapshot';
import { MISSING_TYPE } from '../../../lib/keys/keyType';
import type { ValueReader } from '../../../lib/keys/ValueReader';

const NO_VALUE_READER: ValueReader<undefined> = {
  listCommands: () => [],
  parseReplies: () => undefined,
};

function affectsKey(change: KeyChange, key: ByteString): boolean {
  if (change.kind === 'unknown') return true;
  if (change.kind === 'renamed') return change.to === key;
  return change.keys.includes(key);
}

/** Loads a key, and loads it again whenever the app changes it. */
export function useKeySnapshot<Value>(
  keyName: ByteString,
  expectedType: string | undefined,
  reader: ValueReader<Value | undefined> = NO_VALUE_READER,
) {
  const session = useSession();
  // An oversized reply closes the socket, so each reconnect would request it again.
  const [sizeError, setSizeError] = useState<ErrorInfo>();

  const load = useCallback(async (): Promise<
    KeySnapshot<Value | undefined>
  > => {
    try {
      const snapshot = await fetchKeySnapshot(
        session.main,
        keyName,
        expectedType,
        sizeError ? NO_VALUE_READER : reader,
      );
      return sizeError ? { ...snapshot, valueError: sizeError } : snapshot;
    } catch (error) {
      if (hasErrorCode(error, 'connection.replyTooLarge')) {
        setSizeError(error.info);
      }
      throw error;
    }
  }, [session, keyName, expectedType, reader, sizeError]);
  const { data, error, isLoading, isRefreshing, reload } = useServerQuery(load);

  // Outlives a rename, which starts a new query, so that the body stays mounted.
  const [latest, setLatest] = useState({ snapshot: data, value: data?.value });
  if (data !== undefined && data !== latest.snapshot) {
    setLatest({ snapshot: data, value: data.value ?? latest.value });
  }

  useEffect(
    () =>
      session.keyChanges.subscribe((change) => {
        if (affectsKey(change, keyName)) void reload();
      }),
    [session, keyName, reload],
  );

  const isMissing = data?.type === MISSING_TYPE;
  useEffect(() => {
    if (isMissing)
      session.keyChanges.emit({ kind: 'removed', keys: [keyName] });
  }, [session, keyName, isMissing]);

  return {
    snapshot: latest.snapshot,
    /** The most recent value that could be read, even if the key is gone now. */
    lastValue: latest.value,
    error,
    isPending: isLoading || isRefreshing,
    reload,
  };
}
