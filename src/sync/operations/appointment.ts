import type { Appointment } from '@/domain/types';

import { putAppointment } from '@/data/services/appointments';

import type { OperationHandler } from './types';

import { mergeAppointments } from '../merge';
import { updateSnapshot } from '../snapshot';

/** Plans, moves or cancels an appointment. `appointment` is the expected result. */
export type AppointmentOperation = { appointment: Appointment; kind: 'appointment' };

export const appointmentHandler: OperationHandler<AppointmentOperation> = {
  dependsOn: ({ appointment }, { operation }) =>
    operation.kind === 'appointment' && operation.appointment.id === appointment.id,
  queue: 'records',
  async send({ appointment }, { api, queryClient }) {
    const { cancellation, caseId, end, id, place, start, workerId } = appointment;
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
  },
};
