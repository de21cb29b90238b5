import type { UseQueryResult } from '@tanstack/react-query';

import type { LocalAppointment } from '@/domain/types';

import { sortByStart } from '@/domain/appointments';
import { upsertById } from '@/domain/collections';
import { selectQueuedAppointments } from '@/sync/overlay';

import { useOutboxItems } from '../sync/useOutboxItems';
import { useWorkingSet } from '../sync/useWorkingSet';
import { useCaseAppointments } from './useCaseAppointments';

type CaseSchedule = { appointments: LocalAppointment[]; query: UseQueryResult };

/** The case's appointments from the server, the outbox and the snapshot, earliest first. */
export function useCaseSchedule(caseId: string): CaseSchedule {
  const query = useCaseAppointments(caseId);
  const { appointments: ownAppointments } = useWorkingSet();
  const queuedAppointments = selectQueuedAppointments(useOutboxItems());
  const appointments = upsertById(query.data?.items ?? [], [
    ...queuedAppointments,
    ...ownAppointments,
  ]);
  return {
    appointments: sortByStart(appointments.filter((appointment) => appointment.caseId === caseId)),
    query,
  };
}
