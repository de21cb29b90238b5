import type { Appointment, Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { putAppointment } from '@/data/services/appointments';
import { upsertById } from '@/domain/collections';

import type { OutboxItem } from '../outbox';
import type { OperationHandler } from './types';

import { mergeAppointments } from '../merge';
import { updateSnapshot } from '../snapshot';

/** Plans, moves or cancels an appointment. `appointment` is the expected result. */
export type AppointmentOperation = { appointment: Appointment; kind: 'appointment' };

function isItemOfAppointment({ operation }: OutboxItem, appointmentId: string): boolean {
  return operation.kind === 'appointment' && operation.appointment.id === appointmentId;
}

export const appointmentHandler: OperationHandler<AppointmentOperation> = {
  dependsOn: ({ appointment }, item) =>
    item.state === 'pending' && isItemOfAppointment(item, appointment.id),
  queue: 'records',
  async send({ appointment }, { api, outbox, queryClient }) {
    const { cancellation, caseId, end, id, place, start, workerId } = appointment;
    // An operation holds the whole appointment, so it supersedes the refused ones before it.
    for (const item of outbox.getAll()) {
      if (item.state === 'failed' && isItemOfAppointment(item, id)) {
        outbox.delete(item.id);
      }
    }
    const savedAppointment = await putAppointment(api, id, {
      cancellation,
      caseId,
      end,
      place,
      start,
      workerId,
    });
    await updateSnapshot(queryClient, (snapshot) =>
      mergeAppointments(snapshot, [savedAppointment]),
    );
    // A colleague's appointment is not in the snapshot, only in the case's list.
    const queryKey = queryKeys.case(caseId, 'appointments');
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Schemas['AppointmentList']>(
      queryKey,
      (list) => list && { items: upsertById(list.items, [savedAppointment]) },
    );
  },
};
