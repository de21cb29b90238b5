import { type ReactNode, useCallback, useState } from 'react';

import type { LocalAppointment, LocalEntry } from '@/domain/types';

import { AppointmentRow } from '@/components/organisms';
import { getCountdownMinutes, hasStarted } from '@/domain/appointments';
import { toLocalDate } from '@/domain/calendar';
import { findAppointmentDraft } from '@/domain/entryForm';
import { useDrafts } from '@/hooks/entries/useDrafts';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { AppointmentMenu } from '../AppointmentEditor/AppointmentMenu';

type Props = {
  appointment: LocalAppointment;
  /** Searched for the entry that documents appointment. */
  entries: LocalEntry[];
  hidesUpcomingBadge?: boolean;
  now: string;
  title: string;
  workerName?: string;
};

/** An AppointmentRow that opens its entry, the entry editor, or the menu if it cannot be documented. */
export function AppointmentItem({ entries, now, ...rowProps }: Props): ReactNode {
  const { appointment } = rowProps;
  const { cancellation, caseId, documented, id, start, workerId } = appointment;
  const navigation = useStackNavigation();
  const { user } = useWorkingSet();
  const drafts = useDrafts();
  // An id instead of a flag, because a list can recycle this component for another appointment.
  const [menuAppointmentId, setMenuAppointmentId] = useState<string>();
  const entry = entries.find(({ appointmentId }) => appointmentId === id);
  const canDocument =
    !documented && !cancellation && workerId === user.id && toLocalDate(start) <= toLocalDate(now);
  const entryId = entry?.id;

  const openMenu = useCallback(() => setMenuAppointmentId(id), [id]);
  const openAppointment = useCallback(() => {
    if (entryId) {
      navigation.navigate('EntryDetail', { caseId, entryId });
    } else if (documented) {
      navigation.navigate('CaseDetail', { caseId }, { pop: true });
    } else if (canDocument) {
      navigation.navigate('EntryEditor', { appointment });
    } else {
      openMenu();
    }
  }, [appointment, canDocument, caseId, documented, entryId, navigation, openMenu]);

  return (
    <>
      <AppointmentRow
        {...rowProps}
        countdownMinutes={getCountdownMinutes(appointment, now)}
        entrySyncState={entry?.syncState}
        hasDraft={canDocument && findAppointmentDraft(drafts, id) !== undefined}
        isStarted={hasStarted(appointment, now)}
        onOpenMenu={documented ? undefined : openMenu}
        onPress={openAppointment}
      />
      {menuAppointmentId === id && (
        <AppointmentMenu
          appointment={appointment}
          onClose={() => setMenuAppointmentId(undefined)}
        />
      )}
    </>
  );
}
