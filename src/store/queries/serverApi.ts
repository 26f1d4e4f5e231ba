import type { Dispatch } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { ByteString } from '../../lib/bytes/byteString';
import type { Session } from '../../lib/connection/Session';
import type { ErrorInfo } from '../../lib/errors';
import type { KeyChange } from '../../lib/keys/KeyChange';

/** The cache of the one read path. `defineQuery` adds its endpoints. */
export const serverApi = createApi({
  baseQuery: fakeBaseQuery<ErrorInfo>(),
  tagTypes: ['Connect', 'AnyWrite', 'AnyKey', 'Key'],
  // By default, one slow read would hold back the refresh of all others.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export function createKeyTags(sessionId: string, keys: readonly ByteString[]) {
  return keys.map(
    (key) => ({ type: 'Key', id: `${sessionId} ${key}` }) as const,
  );
}

function listChangedTags(sessionId: string, change: KeyChange) {
  if (change.kind === 'unknown') {
    return [{ type: 'AnyKey', id: sessionId } as const];
  }
  // A screen that shows the source of a rename moves on to its target.
  const keys = change.kind === 'renamed' ? [change.to] : change.keys;
  return createKeyTags(sessionId, keys);
}

/** Reads the queries of `session` again after each reconnect, and after each write that can affect them. */
export function invalidateOnChanges(
  session: Session,
  dispatch: Dispatch,
): void {
  const { id } = session;
  const { invalidateTags } = serverApi.util;
  session.stateChanges.subscribe(({ status }) => {
    if (status !== 'connected') return;
    dispatch(invalidateTags([{ type: 'Connect', id }]));
  });
  session.keyChanges.subscribe((change) =>
    dispatch(
      invalidateTags([
        { type: 'AnyWrite', id },
        ...listChangedTags(id, change),
      ]),
    ),
  );
}
