import type { Appointment } from '@/domain/types';

import type { Outbox, OutboxItem } from './outbox';

/** Returns the items of appointmentId, newest first, if a refused one blocks them. */
function selectBlockedItems(items: OutboxItem[], appointmentId: string): OutboxItem[] {
  const ownItems = items.filter(
    ({ operation }) =>
      operation.kind === 'appointment' && operation.appointment.id === appointmentId,
  );
  return ownItems[0]?.state === 'failed' ? ownItems.reverse() : [];
}

/**
 * Queues all appointments, or none if the disk is full, so that saving a series again creates no
 * duplicates. A change to an appointment whose item failed supersedes that item.
 */
export function enqueueAppointments(outbox: Outbox, appointments: Appointment[]): void {
  const previousItems = outbox.getAll();
  try {
    for (const appointment of appointments) {
      outbox.enqueue({ appointment, kind: 'appointment' });
    }
  } catch (error) {
    for (const { id } of outbox.getAll().slice(previousItems.length)) {
      outbox.delete(id);
    }
    throw error;
  }
  for (const item of appointments.flatMap(({ id }) => selectBlockedItems(previousItems, id))) {
    outbox.delete(item.id);
  }
}
