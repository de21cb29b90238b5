import type { ReactNode } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { CardList, Notice } from '@/components/molecules';
import { selectAppointmentsOnDate } from '@/domain/appointments';
import { toLocalDate } from '@/domain/calendar';
import { useOpenDocumentation } from '@/hooks/entries/useOpenDocumentation';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

import { AppointmentItem } from './AppointmentItem';
import { EmptyDay } from './EmptyDay';
import { OpenDocumentationCard } from './OpenDocumentationCard';

type Props = { date: string; hasActiveCase: boolean; now: string; onPlanVisit: () => void };

/** The open documentation and the visits on date. */
export function Agenda({ date, hasActiveCase, now, onPlanVisit }: Props): ReactNode {
  const { t } = useTranslation();
  const { appointments, casesById, entries } = useWorkingSet();
  const isConnected = useIsConnected();
  const { openAppointments, standaloneDrafts } = useOpenDocumentation(now);
  const dayAppointments = selectAppointmentsOnDate(appointments, date);

  return (
    <>
      {!isConnected && <Notice icon={CloudOff} message={t('sync.offlineNotice')} />}
      <OpenDocumentationCard
        openAppointments={openAppointments}
        standaloneDrafts={standaloneDrafts}
        today={toLocalDate(now)}
      />
      {dayAppointments.length === 0 ? (
        <EmptyDay
          date={date}
          hasActiveCase={hasActiveCase}
          hasOpenWork={openAppointments.length + standaloneDrafts.length > 0}
          now={now}
          onPlanVisit={onPlanVisit}
        />
      ) : (
        <CardList>
          {dayAppointments.map((appointment) => (
            <AppointmentItem
              appointment={appointment}
              entries={entries}
              key={appointment.id}
              now={now}
              title={casesById.get(appointment.caseId)?.name ?? t('entries.unavailableCase')}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
