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

export async function fetchCaseAppointments(
  api: ApiClient,
  caseId: string,
): Promise<Schemas['AppointmentList']> {
  const { data } = await api.get<Schemas['AppointmentList']>(`/cases/${caseId}/appointments`);
  return data;
}
