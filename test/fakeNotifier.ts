import type { LocalNotification, Notifier } from '@/device/types';

export class FakeNotifier implements Notifier {
  readonly scheduledNotifications = new Map<string, LocalNotification>();

  cancel = jest.fn(async (id: string) => {
    this.scheduledNotifications.delete(id);
  });

  schedule = jest.fn(async (notification: LocalNotification) => {
    if (notification.timestampMs > Date.now()) {
      this.scheduledNotifications.set(notification.id, notification);
    }
  });
}
