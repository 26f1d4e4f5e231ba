import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../hooks/useSession';
import type { ByteString } from '../../lib/bytes/byteString';
import { isKnownKeyType, type KnownKeyType } from '../../lib/values/keyTypes';
import { KEY_BODIES } from './keyBodies';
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

function KnownKeyView<Type extends KnownKeyType>(
  props: KeyViewProps & { type: Type },
) {
  return <KeyView {...props} body={KEY_BODIES[props.type]} />;
}

function TypedKeyView({ type, ...props }: KeyViewProps) {
  return isKnownKeyType(type) ? (
    <KnownKeyView {...props} type={type} />
  ) : (
    <KeyView {...props} type={type} />
  );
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
