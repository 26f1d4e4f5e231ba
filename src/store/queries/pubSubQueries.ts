import { fetchNotificationSetting } from '../../lib/pubsub/keyspaceNotifications';
import { defineQuery } from './defineQuery';

export const notificationSettingQuery = defineQuery('notificationSetting', {
  fetch: ({ session }, _params: null, signal) =>
    fetchNotificationSetting(session.createReader(signal)),
  dependsOn: 'server',
});
