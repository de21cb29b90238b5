import notifee, { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native';

import { i18n } from '@/i18n';

import type { Notifier } from '../types';

export const notifier: Notifier = {
  cancel: (id) => notifee.cancelNotification(id),
  async schedule({ body, id, timestampMs, title }) {
    const channelId = await notifee.createChannel({
      id: 'reminders',
      importance: AndroidImportance.HIGH,
      name: i18n.t('common.reminders'),
      // Notifee plays no sound by default, on either platform.
      sound: 'default',
    });
    // Notifee throws on a past timestamp.
    if (timestampMs <= Date.now()) {
      return;
    }
    await notifee.createTriggerNotification(
      {
        android: { channelId, pressAction: { id: 'default' }, smallIcon: 'ic_notification' },
        body,
        id,
        ios: { sound: 'default' },
        title,
      },
      {
        // Android silently drops an exact alarm unless the user grants a separate permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        timestamp: timestampMs,
        type: TriggerType.TIMESTAMP,
      },
    );
  },
};
