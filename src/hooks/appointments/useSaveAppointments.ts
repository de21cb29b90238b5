import type { Appointment } from '@/domain/types';

import { enqueueAppointments } from '@/sync/appointmentBatch';

import { useUserSession } from '../session/useSession';

/** Returns a function that stores appointments in the outbox. It throws if the disk is full. */
export function useSaveAppointments(): (appointments: Appointment[]) => void {
  const { outbox } = useUserSession();
  return (appointments) => enqueueAppointments(outbox, appointments);
}
