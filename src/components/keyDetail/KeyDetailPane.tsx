import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../hooks/useSession';
import type { ByteString } from '../../lib/bytes/byteString';
import { JSON_TYPE } from '../../lib/keys/keyType';
import {
  HASH_BODY,
  LIST_BODY,
  SET_BODY,
  SORTED_SET_BODY,
  STREAM_BODY,
} from './collection/collectionBodies';
import { JSON_BODY, STRING_BODY } from './document/documentBodies';
import { KeyView, type KeyViewProps } from './KeyView';

interface KeyDetailPaneProps {
  keyName: ByteString;
  /** Knowing the type saves a round trip. It may be out of date. */
  keyType?: string;
  isSplitView: boolean;
  /** Replaces the Back button's navigation. */
  onBack?: () => void;
  /** Called after the key is deleted, or when the user closes a key that is gone. */
  onClose: () => void;
  onKeyNameChange: (keyName: ByteString) => void;
}

function TypedKeyView(props: KeyViewProps) {
  switch (props.type) {
    case 'string':
      return <KeyView {...props} body={STRING_BODY} />;
    case JSON_TYPE:
      return <KeyView {...props} body={JSON_BODY} />;
    case 'hash':
      return <KeyView {...props} body={HASH_BODY} />;
    case 'list':
      return <KeyView {...props} body={LIST_BODY} />;
    case 'set':
      return <KeyView {...props} body={SET_BODY} />;
    case 'zset':
      return <KeyView {...props} body={SORTED_SET_BODY} />;
    case 'stream':
      return <KeyView {...props} body={STREAM_BODY} />;
    default:
      return <KeyView {...props} />;
  }
}

/** Key Detail without a Screen around it. Remount it to show another key. */
export function KeyDetailPane({
  keyType,
  onKeyNameChange,
  ...props
}: KeyDetailPaneProps) {
  const { keyName } = props;
  const session = useSession();
  const [types, setTypes] = useState<{ current?: string; previous?: string }>({
    current: keyType,
  });
  const [refreshIntervalSeconds, setRefreshIntervalSeconds] = useState<
    number | null
  >(null);

  const changeType = useCallback(
    (type: string) =>
      setTypes(({ current }) => ({ current: type, previous: current })),
    [],
  );

  useEffect(
    () =>
      session.keyChanges.subscribe((change) => {
        if (change.kind === 'renamed' && change.from === keyName) {
          onKeyNameChange(change.to);
        }
      }),
    [session, keyName, onKeyNameChange],
  );

  return (
    <TypedKeyView
      key={types.current}
      {...props}
      type={types.current}
      previousType={types.previous}
      refreshIntervalSeconds={refreshIntervalSeconds}
      onRefreshIntervalChange={setRefreshIntervalSeconds}
      onTypeChange={changeType}
    />
  );
}
