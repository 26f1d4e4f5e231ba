import Boxes from 'lucide-react-native/icons/boxes';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Send from 'lucide-react-native/icons/send';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputInstance, View } from 'react-native';
import {
  BottomBar,
  Chip,
  ErrorNotice,
  FieldError,
  Icon,
  IconButton,
  Text,
  TextField,
  useAnnouncement,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useIsCluster } from '../../../hooks/useIsCluster';
import { useUnsavedChanges } from '../../../hooks/useUnsavedChanges';
import { describeError } from '../../../lib/describeError';
import { selectIsConnected } from '../../../store/selectors';
import { spacing, useLayout } from '../../../theme';
import { type PublishResult, usePublish } from '../hooks/usePublish';

function Delivery({
  subscriberCount,
  isSharded,
  isCluster,
}: PublishResult & { isCluster: boolean }) {
  const { t } = useTranslation('pubsub');
  const color = subscriberCount > 0 ? 'successText' : 'secondaryText';
  const message = t('publish.delivered', { total: subscriberCount });
  useAnnouncement(message);
  return (
    <View accessible style={styles.delivery}>
      <Icon icon={subscriberCount > 0 ? Check : Info} size={16} color={color} />
      <View style={styles.fill}>
        <Text variant="label" weight="regular" color={color}>
          {message}
        </Text>
        {isCluster && (
          <Text variant="caption" color="secondaryText">
            {t(isSharded ? 'publish.perShard' : 'publish.perNode')}
          </Text>
        )}
      </View>
    </View>
  );
}

export function PublishBar() {
  const { t } = useTranslation('pubsub');
  const { isLargeText, isWide } = useLayout();
  const isConnected = useAppSelector(selectIsConnected);
  const isCluster = useIsCluster();
  const messageRef = useRef<TextInputInstance>(null);
  const [channel, setChannel] = useState('');
  const [message, setMessage] = useState('');
  const [isSharded, setIsSharded] = useState(false);
  const { publishDraft, result, error, isPending, clearError } = usePublish(
    (sent) =>
      setMessage((current) => (current === sent.message ? '' : current)),
  );
  useUnsavedChanges(message !== '');
  const submitMessage = () => publishDraft({ channel, message, isSharded });
  const isStacked = isLargeText || (isCluster && !isWide);

  const channelField = (
    <TextField
      isData
      isLabelHidden
      label={t('publish.channel')}
      placeholder={t('publish.channel')}
      value={channel}
      onChangeText={(text) => {
        setChannel(text);
        clearError();
      }}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmit={() => messageRef.current?.focus()}
      containerStyle={isStacked ? styles.fill : styles.channel}
    />
  );
  const shardChip = isCluster && (
    <Chip
      icon={Boxes}
      label={t('publish.sharded')}
      isSelected={isSharded}
      onPress={() => setIsSharded(!isSharded)}
    />
  );

  return (
    <BottomBar>
      {result && <Delivery {...result} isCluster={isCluster} />}
      {error?.detail && <ErrorNotice error={error} />}
      {error && !error.detail && (
        <FieldError message={describeError(error).message} />
      )}
      {isStacked && (
        <View style={styles.row}>
          {channelField}
          {shardChip}
        </View>
      )}
      <View style={styles.row}>
        {!isStacked && channelField}
        {!isStacked && shardChip}
        <TextField
          ref={messageRef}
          isData
          isLabelHidden
          label={t('publish.message')}
          placeholder={t('publish.message')}
          value={message}
          onChangeText={setMessage}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmit={submitMessage}
          containerStyle={styles.message}
        />
        <IconButton
          variant="primary"
          icon={Send}
          label={t('publish.send')}
          isDisabled={!isConnected || isPending}
          onPress={submitMessage}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  delivery: { flexDirection: 'row', gap: 6 },
  fill: { flex: 1 },
  channel: { flex: 3 },
  message: { flex: 5 },
});
