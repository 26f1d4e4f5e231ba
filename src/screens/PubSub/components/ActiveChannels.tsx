import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Spinner, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { type ByteString, encodeUtf8 } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import { describeError } from '../../../lib/describeError';
import {
  isSameTarget,
  type SubscriptionTarget,
} from '../../../lib/pubsub/subscription';
import { activeChannelsQuery } from '../../../store/queries/serverQueries';
import { spacing } from '../../../theme';
import { COLOR_BY_KIND } from '../subscriptionColors';

const MAX_SUGGESTION_COUNT = 8;

interface ActiveChannelsProps {
  kind: 'channel' | 'shard';
  query: string;
  onSelect: (target: SubscriptionTarget) => void;
}

/** Suggests the channels that other clients subscribe to. */
export function ActiveChannels({ kind, query, onSelect }: ActiveChannelsProps) {
  const { t } = useTranslation('pubsub');
  const states = useAppSelector((state) => state.pubSub.subscriptions);
  const {
    data = [],
    error,
    isLoading,
  } = useServerQuery(activeChannelsQuery, { isSharded: kind === 'shard' });
  const searchText = encodeUtf8(query.trim()).toLowerCase();
  const isSubscribed = (name: ByteString) =>
    states.some(({ subscription }) =>
      isSameTarget(subscription, { kind, name }),
    );
  const names = data.filter(
    (name) => name.toLowerCase().includes(searchText) && !isSubscribed(name),
  );

  const getNote = () => {
    if (error) {
      return t('add.activeUnavailable', {
        reason: describeError(error).message,
      });
    }
    if (names.length === 0)
      return t(searchText ? 'add.noActiveMatch' : 'add.noActive');
    const count = names.length - MAX_SUGGESTION_COUNT;
    return count > 0 ? t('add.moreActive', { count }) : undefined;
  };
  const note = isLoading ? undefined : getNote();

  return (
    <View style={styles.section}>
      <Text variant="caption" color="secondaryText">
        {t('add.active')}
      </Text>
      <View style={styles.chips}>
        {isLoading && <Spinner />}
        {names.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
          <Chip
            key={name}
            isData
            icon={Plus}
            color={COLOR_BY_KIND[kind]}
            label={formatName(name)}
            accessibilityLabel={t('add.subscribeTo', {
              name: formatName(name),
            })}
            onPress={() => onSelect({ kind, name })}
          />
        ))}
      </View>
      {note && (
        <Text variant="caption" color="secondaryText">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2, marginTop: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
