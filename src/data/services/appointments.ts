import type { Appointment, Schemas } from '@/domain/types';

import { type ApiClient, requireAcknowledgement } from '../client';

export async function putAppointment(
  api: ApiClient,
  appointmentId: string,
  request: Schemas['AppointmentRequest'],
): Promise<Appointment> {
  const { data } = await api.put<Appointment>(`/appointments/${appointmentId}`, request);
  return requireAcknowledgement(data, appointmentId);
}
