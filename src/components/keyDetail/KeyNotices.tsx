import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { blocksReads } from '../../lib/connection/serverCondition';
import type { ErrorInfo } from '../../lib/errors';
import { MISSING_TYPE } from '../../lib/keys/keyType';
import { spacing } from '../../theme';
import { ErrorNotice, Icon, markBold, Notice, Text } from '../ui';

interface KeyNoticesProps {
  /** The type whose body is on screen. */
  displayedType?: string;
  /** The type that the server reported last. */
  currentType?: string;
  /** The type that the key had before another client replaced it. */
  previousType?: string;
  refreshError?: ErrorInfo;
  refreshIntervalSeconds: number | null;
  isEditing: boolean;
  onRetry: () => Promise<void>;
}

/** Says how the value on screen relates to the one on the server. */
export function KeyNotices({
  displayedType,
  currentType,
  previousType,
  refreshError,
  refreshIntervalSeconds,
  isEditing,
  onRetry,
}: KeyNoticesProps) {
  const { t } = useTranslation('keyDetail');
  const isOutdated =
    isEditing && currentType !== undefined && currentType !== displayedType;
  // The session's banner then gives the reason, and the key is read again when it ends.
  const isReadBlocked = useAppSelector(({ session }) =>
    blocksReads(session.condition),
  );
  const type = markBold(currentType ?? '');

  return (
    <>
      {isOutdated && (
        <Notice
          tone="warning"
          message={
            currentType === MISSING_TYPE
              ? t('notices.goneWhileEditing')
              : t('notices.replacedWhileEditing', { type })
          }
        />
      )}
      {previousType !== undefined && currentType === displayedType && (
        <Notice
          message={t('notices.typeChanged', {
            previousType: markBold(previousType),
            type,
          })}
        />
      )}
      {refreshError && !isReadBlocked && (
        <ErrorNotice
          title={t('notices.refreshFailed')}
          error={refreshError}
          onRetry={onRetry}
        />
      )}
      {refreshIntervalSeconds !== null && (
        <View style={styles.status}>
          <Icon
            icon={isEditing ? Pause : RefreshCw}
            size={12}
            color="secondaryText"
          />
          <Text variant="caption" color="secondaryText">
            {isEditing
              ? t('autoRefresh.paused')
              : t('autoRefresh.active', { count: refreshIntervalSeconds })}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
