import type { Appointment } from '@/domain/types';

import type { Outbox } from './outbox';

/** Queues all appointments, or none if the disk is full, so that a second save adds no duplicates. */
export function enqueueAppointments(outbox: Outbox, appointments: Appointment[]): void {
  const previousItemCount = outbox.getAll().length;
  try {
    for (const appointment of appointments) {
      outbox.enqueue({ appointment, kind: 'appointment' });
    }
  } catch (error) {
    outbox.deleteItems(outbox.getAll().slice(previousItemCount));
    throw error;
  }
}
