import Boxes from 'lucide-react-native/icons/boxes';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, ErrorNotice } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useWorkspace } from '../../../hooks/useSession';
import { formatName } from '../../../lib/bytes/nameText';
import type { SubscriptionState } from '../../../lib/pubsub/Subscriber';
import { removeSubscription } from '../../../store/pubSubThunks';
import { selectIsConnected } from '../../../store/selectors';
import { spacing } from '../../../theme';
import { COLOR_BY_KIND } from '../subscriptionColors';
import { KeyspaceNotice } from './KeyspaceNotice';

/** The subscriptions, and the reason if one of them is not working. */
export const SubscriptionChips = memo(function SubscriptionChips({
  onAdd,
}: {
  onAdd: () => unknown;
}) {
  const { t } = useTranslation(['pubsub', 'common']);
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const states = useAppSelector((state) => state.pubSub.subscriptions);
  const isConnected = useAppSelector(selectIsConnected);
  // While the session is down, its own banner gives the reason.
  const hasFailed = ({ error }: SubscriptionState) => isConnected && !!error;
  const failure = states.find(hasFailed);

  return (
    <>
      <View style={styles.row}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chips}
          contentContainerStyle={styles.chipsContent}
        >
          {states.map((state) => {
            const { id, kind, name } = state.subscription;
            const label = formatName(name);
            const kindIcon = kind === 'shard' ? Boxes : undefined;
            return (
              <Chip
                key={id}
                isData
                label={label}
                icon={hasFailed(state) ? CircleAlert : kindIcon}
                color={hasFailed(state) ? 'dangerText' : COLOR_BY_KIND[kind]}
                removeLabel={t('unsubscribe', { name: label })}
                onRemove={() => dispatch(removeSubscription(workspace, id))}
              />
            );
          })}
        </ScrollView>
        <Chip isSelected icon={Plus} label={t('common:add')} onPress={onAdd} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.notices}>
        {failure && (
          <ErrorNotice
            title={t('subscriptionFailed', {
              name: formatName(failure.subscription.name),
            })}
            error={failure.error}
            onRetry={() => workspace.subscriber.retry()}
            style={styles.notice}
          />
        )}
        <KeyspaceNotice style={styles.notice} />
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  // Add follows the chips, and stays in view when they overflow.
  chips: { flexGrow: 0, flexShrink: 1, marginRight: 6 },
  chipsContent: { gap: 6, paddingLeft: spacing.lg },
  // A long notice scrolls, so that it leaves room for the feed.
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '33%' },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
});
