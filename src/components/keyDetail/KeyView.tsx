import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ByteString } from '../../lib/bytes/byteString';
import { MISSING_TYPE } from '../../lib/keys/keyType';
import { spacing } from '../../theme';
import { QueueLink } from '../queues/QueueLink';
import { ScreenScrollView, SkeletonRows } from '../ui';
import { useKeySnapshot } from './hooks/useKeySnapshot';
import type { KeyBody } from './KeyBody';
import { KeyHeaderBar } from './KeyHeaderBar';
import { KeyNotices } from './KeyNotices';
import { KeyErrorState, MissingKeyState } from './KeyStates';
import { KeySummary } from './KeySummary';
import { ModuleSummary } from './ModuleSummary';

export interface KeyViewProps {
  keyName: ByteString;
  /** Undefined until the server has reported it. */
  type?: string;
  previousType?: string;
  isSplitView: boolean;
  refreshIntervalSeconds: number | null;
  onRefreshIntervalChange: (seconds: number | null) => void;
  onTypeChange: (type: string) => void;
  onBack?: () => void;
  onClose: () => void;
}

/** Loads and shows a key of one type. Without `body`, it shows only the metadata. */
export function KeyView<Value>({
  keyName,
  type,
  previousType,
  body,
  onTypeChange,
  onClose,
  ...headerBarProps
}: KeyViewProps & { body?: KeyBody<Value> }) {
  const { refreshIntervalSeconds } = headerBarProps;
  const [isEditing, setIsEditing] = useState(false);
  const { snapshot, lastValue, error, reload } = useKeySnapshot<Value>(
    keyName,
    type,
    { intervalSeconds: refreshIntervalSeconds, isPaused: isEditing },
  );
  const refreshControl = useRefreshControl(reload);

  const value = isEditing ? lastValue : snapshot?.value;
  const lengthText = useMemo(
    () => (value === undefined ? undefined : body?.describeLength?.(value)),
    [body, value],
  );
  const currentType = snapshot?.type;
  const isMissing = currentType === MISSING_TYPE;
  const metadata = currentType === type ? snapshot : undefined;

  useEffect(() => {
    if (currentType === undefined || isMissing || isEditing) return;
    if (currentType !== type) onTypeChange(currentType);
  }, [currentType, type, isMissing, isEditing, onTypeChange]);

  const header = (
    <View style={styles.header}>
      <KeySummary
        keyName={keyName}
        type={type}
        metadata={metadata}
        lengthText={lengthText}
        onDeleted={onClose}
      />
      <QueueLink
        keyName={keyName}
        fieldNames={
          value === undefined ? undefined : body?.listElementIds?.(value)
        }
      />
      <KeyNotices
        displayedType={type}
        currentType={currentType}
        previousType={previousType}
        refreshError={error ?? (isEditing ? snapshot?.valueError : undefined)}
        refreshIntervalSeconds={refreshIntervalSeconds}
        isEditing={isEditing}
        onRetry={reload}
      />
    </View>
  );

  const renderPlaceholder = () => {
    if (!metadata) return <SkeletonRows rowCount={6} />;
    if (!metadata.valueError) {
      return <ModuleSummary keyName={keyName} metadata={metadata} />;
    }
    return (
      <KeyErrorState error={metadata.valueError} isInline onRetry={reload} />
    );
  };

  const renderContent = () => {
    if (body && value !== undefined) {
      return (
        <body.Component
          keyName={keyName}
          value={value}
          header={header}
          refreshControl={refreshControl}
          onEditingChange={setIsEditing}
          reload={reload}
        />
      );
    }
    if (error && !metadata) {
      return <KeyErrorState error={error} onRetry={reload} />;
    }
    if (isMissing) {
      return <MissingKeyState keyName={keyName} onClose={onClose} />;
    }
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        {header}
        {renderPlaceholder()}
      </ScreenScrollView>
    );
  };

  return (
    <View style={styles.pane}>
      <KeyHeaderBar
        {...headerBarProps}
        keyName={keyName}
        metadata={metadata}
        onRefresh={reload}
      />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  header: { gap: spacing.md },
});
