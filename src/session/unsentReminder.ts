import type { Notifier } from '@/device/types';
import type { Outbox } from '@/sync/outbox';

import { i18n } from '@/i18n';
import { OVERDUE_AFTER_MS, selectUnsentChanges } from '@/sync/unsentChanges';

const NOTIFICATION_ID = 'unsent-changes';

function reconcileReminder(outbox: Outbox, notifier: Notifier): Promise<void> {
  const [oldestChange] = selectUnsentChanges(outbox.getAll());
  if (!oldestChange) {
    return notifier.cancel(NOTIFICATION_ID);
  }
  const createdAtMs = Date.parse(oldestChange.createdAt);
  // A change that is already overdue gets another reminder at the end of the current interval.
  const elapsedIntervalCount = Math.floor(Math.max(Date.now() - createdAtMs, 0) / OVERDUE_AFTER_MS);
  return notifier.schedule({
    body: i18n.t('sync.reminderBody'),
    id: NOTIFICATION_ID,
    timestampMs: createdAtMs + (elapsedIntervalCount + 1) * OVERDUE_AFTER_MS,
    title: i18n.t('sync.reminderTitle'),
  });
}

/** Returns a function that schedules or cancels the notification about unsent changes in outbox. */
export function createReminderUpdater(outbox: Outbox, notifier: Notifier): () => void {
  let lastUpdate = Promise.resolve();
  return () => {
    // Updates run in sequence, so that a cancellation cannot overtake the scheduling before it.
    // A failed update is repaired by the next one.
    lastUpdate = lastUpdate.then(() => reconcileReminder(outbox, notifier)).catch(() => undefined);
  };
}
