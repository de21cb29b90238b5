import type { UseQueryResult } from '@tanstack/react-query';

import type { LocalAppointment } from '@/domain/types';

import { sortByStart } from '@/domain/appointments';
import { getCurrentDate, toLocalDate } from '@/domain/calendar';
import { upsertById } from '@/domain/collections';
import { selectQueuedAppointments } from '@/sync/overlay';

import { useOutboxItems } from '../sync/useOutboxItems';
import { useWorkingSet } from '../sync/useWorkingSet';
import { useCaseAppointments } from './useCaseAppointments';
import { useSyncedWindow } from './useSyncedWindow';

type CaseSchedule = { appointments: LocalAppointment[]; query: UseQueryResult };

/** The case's appointments from the server, the outbox and the snapshot, earliest first. */
export function useCaseSchedule(caseId: string): CaseSchedule {
  const query = useCaseAppointments(caseId);
  const { appointments: ownAppointments, isManager } = useWorkingSet();
  const { lastDate } = useSyncedWindow(getCurrentDate());
  const queuedAppointments = selectQueuedAppointments(useOutboxItems());
  // Up to lastDate the snapshot has all of a care worker's visits, while a cached list may hold one
  // that has since been handed over or moved.
  const listedAppointments = (query.data?.items ?? []).filter(
    ({ start }) => isManager || toLocalDate(start) > lastDate,
  );
  const appointments = upsertById(listedAppointments, [...queuedAppointments, ...ownAppointments]);
  return {
    appointments: sortByStart(appointments.filter((appointment) => appointment.caseId === caseId)),
    query,
  };
}
