import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalAppointment } from '@/domain/types';
import type { ScreenProps } from '@/navigation/types';

import { Button, Typography } from '@/components/atoms';
import {
  CardSegment,
  Notice,
  SegmentedControl,
  StackHeader,
  StatePanel,
} from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ListScreen } from '@/components/templates';
import { selectEligibleWorkers } from '@/domain/appointmentForm';
import { hasStarted, isPlanned } from '@/domain/appointments';
import { toLocalDate } from '@/domain/calendar';
import { useCaseSchedule } from '@/hooks/appointments/useCaseSchedule';
import { useLogCaseView } from '@/hooks/cases/useLogCaseView';
import { useNow } from '@/hooks/device/useNow';
import { useCaseEntries } from '@/hooks/entries/useCaseEntries';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatRelativeDate } from '@/i18n/format';

import { AppointmentItem } from '../Today/AppointmentItem';
import { HandoverNotice } from './HandoverNotice';

const PERIODS = ['upcoming', 'past'] as const;

export function CaseAppointmentsScreen({
  navigation,
  route,
}: ScreenProps<'CaseAppointments'>): ReactNode {
  const { caseId } = route.params;
  const { t } = useTranslation();
  const { casesById, isManager, members, membersById, user } = useWorkingSet();
  const { appointments, query } = useCaseSchedule(caseId);
  const { entries } = useCaseEntries(caseId);
  const refresh = useRefresh();
  const now = useNow();
  const [period, setPeriod] = useState(route.params.period ?? 'upcoming');
  useLogCaseView(caseId);

  const caseFile = casesById.get(caseId);
  const rows =
    period === 'upcoming'
      ? appointments.filter((appointment) => !hasStarted(appointment, now))
      : appointments.filter((appointment) => hasStarted(appointment, now)).reverse();
  // A care worker's past visits are all in the snapshot.
  const needsServerList = isManager || period === 'upcoming';
  const hasLoadFailed = (!query.data || query.isError) && !query.isFetching;
  const isIncomplete = needsServerList && rows.length > 0 && hasLoadFailed;
  const eligibleWorkers = selectEligibleWorkers(members, caseFile);
  const unattendedAppointments = rows.filter(
    (appointment) =>
      caseFile?.status === 'active' &&
      isPlanned(appointment, now) &&
      eligibleWorkers.every(({ id }) => id !== appointment.workerId),
  );

  function describeWorker(appointment: LocalAppointment): string | undefined {
    const name = membersById.get(appointment.workerId)?.displayName;
    return unattendedAppointments.includes(appointment)
      ? t('appointments.unattended.worker', { name })
      : name;
  }

  return (
    <ListScreen
      data={rows}
      emptyState={
        query.data ? (
          <StatePanel
            icon={CalendarDays}
            message={t(`appointments.${period}.window`)}
            title={t(`appointments.${period}.empty`)}
          />
        ) : (
          <QueryFallback query={query} skeletonHeights={[100, 100, 100]} />
        )
      }
      footer={
        caseFile?.status === 'active' && (
          <Button
            icon={Plus}
            label={t('appointments.plan')}
            onPress={() =>
              navigation.navigate('AppointmentEditor', {
                caseId,
                workerId: isManager ? eligibleWorkers[0]?.id : user.id,
              })
            }
          />
        )
      }
      header={<StackHeader title={t(isManager ? 'appointments.title' : 'appointments.ownTitle')} />}
      keyExtractor={({ id }) => id}
      listFooter={
        rows.length > 0 &&
        query.data !== undefined && (
          <Typography centered color="muted" variant="caption">
            {t(`appointments.${period}.window`)}
          </Typography>
        )
      }
      refresh={refresh}
      renderItem={({ index, item }) => (
        <CardSegment index={index} rowCount={rows.length}>
          <AppointmentItem
            appointment={item}
            entries={entries}
            hidesUpcomingBadge
            now={now}
            title={formatRelativeDate(toLocalDate(item.start))}
            workerName={isManager ? describeWorker(item) : undefined}
          />
        </CardSegment>
      )}
    >
      {caseFile && (
        <Typography role="heading" variant="title">
          {caseFile.name}
        </Typography>
      )}
      <SegmentedControl
        label={t('appointments.title')}
        onChange={setPeriod}
        options={PERIODS.map((value) => ({ label: t(`appointments.${value}.label`), value }))}
        value={period}
      />
      {isIncomplete && (
        <Notice
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
          icon={CloudOff}
          message={t(isManager ? 'appointments.incomplete' : 'appointments.laterVisitsMissing')}
        />
      )}
      {[...new Set(unattendedAppointments.map(({ workerId }) => workerId))].map((workerId) => (
        <HandoverNotice
          appointments={unattendedAppointments.filter((visit) => visit.workerId === workerId)}
          eligibleWorkers={eligibleWorkers}
          isListCurrent={query.isSuccess && query.isFetchedAfterMount}
          key={workerId}
          workerId={workerId}
        />
      ))}
    </ListScreen>
  );
}
