import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { markCode, Notice } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useIsCluster } from '../../../hooks/useIsCluster';
import { useOpenSection } from '../../../hooks/useOpenSection';
import { useServerQuery } from '../../../hooks/useServerQuery';
import {
  isSilenced,
  listNotificationFlags,
  NOTIFICATION_PARAMETER,
} from '../../../lib/pubsub/keyspaceNotifications';
import { notificationSettingQuery } from '../../../store/queries/pubSubQueries';

/** Says why a subscription to keyspace notifications gets none, or only some. */
export function KeyspaceNotice({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('pubsub');
  const openSection = useOpenSection();
  const isCluster = useIsCluster();
  const targets = useAppSelector((state) => state.pubSub.subscriptions)
    .map((state) => state.subscription)
    .filter((target) => listNotificationFlags(target).length > 0);
  const hasTargets = targets.length > 0;
  const { data: setting } = useServerQuery(
    notificationSettingQuery,
    hasTargets ? null : undefined,
  );
  const silencedTarget = targets.find(
    (target) => setting !== undefined && isSilenced(target, setting),
  );

  if (silencedTarget === undefined) {
    if (!hasTargets || !isCluster) return null;
    return <Notice message={t('notifications.oneNode')} style={style} />;
  }
  const flags = `${listNotificationFlags(silencedTarget).join('')}A`;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('notifications.offTitle')}
      message={t('notifications.offMessage', {
        parameter: markCode(NOTIFICATION_PARAMETER),
        flags: markCode(flags),
      })}
      action={{
        label: t('notifications.openConfig'),
        onPress: () =>
          openSection('Server', {
            tab: 'config',
            parameter: NOTIFICATION_PARAMETER,
          }),
      }}
      style={style}
    />
  );
}
