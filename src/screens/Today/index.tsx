import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Touchable } from '@/components/atoms';
import { CardList, Notice, TabHeader } from '@/components/molecules';
import { ActionSheet } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { selectAppointmentsOnDate } from '@/domain/appointments';
import { toLocalDate } from '@/domain/calendar';
import { useNow } from '@/hooks/device/useNow';
import { useOpenDocumentation } from '@/hooks/entries/useOpenDocumentation';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatDate, formatRelativeDate } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { AppointmentItem } from './AppointmentItem';
import { EmptyDay } from './EmptyDay';
import { OpenDocumentationCard } from './OpenDocumentationCard';
import { StatusCard } from './StatusCard';
import { WeekStrip } from './WeekStrip';

/** A selection expires when today changes. */
function useSelectedDate(today: string): [string, (date: string) => void] {
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const selectDate = useCallback(
    (date: string) => setSelection({ date, selectedOn: today }),
    [today],
  );
  return [selection.selectedOn === today ? selection.date : today, selectDate];
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { appointments, cases, casesById, entries, user } = useWorkingSet();
  const isConnected = useIsConnected();
  const refresh = useRefresh();
  const now = useNow();
  const today = toLocalDate(now);
  const { openAppointments, standaloneDrafts } = useOpenDocumentation(now);
  const [selectedDate, selectDate] = useSelectedDate(today);
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const dayAppointments = selectAppointmentsOnDate(appointments, selectedDate);
  const hasActiveCase = cases.some(({ status }) => status === 'active');

  function planVisit(): void {
    navigation.navigate('AppointmentEditor', { date: selectedDate });
  }

  function writeEntry(): void {
    navigation.navigate('EntryEditor', { date: selectedDate < today ? selectedDate : undefined });
  }

  return (
    <ScrollScreen
      floatingAction={
        hasActiveCase ? { label: t('today.add'), onPress: () => setIsAddMenuOpen(true) } : undefined
      }
      header={
        <TabHeader
          caption={formatDate(selectedDate, 'weekdayLong')}
          title={formatRelativeDate(selectedDate, 'weekday')}
          trailing={
            <Touchable
              aria-label={t('auth.profile')}
              onPress={() => navigation.navigate('Profile')}
            >
              <Avatar name={user.displayName} />
            </Touchable>
          }
        />
      }
      refresh={refresh}
    >
      <StatusCard />
      <WeekStrip
        appointments={appointments}
        onSelectDate={selectDate}
        openAppointments={openAppointments}
        selectedDate={selectedDate}
        today={today}
      />
      {!isConnected && <Notice icon={CloudOff} message={t('sync.offlineNotice')} />}
      <OpenDocumentationCard
        openAppointments={openAppointments}
        standaloneDrafts={standaloneDrafts}
        today={today}
      />
      {dayAppointments.length === 0 ? (
        <EmptyDay
          date={selectedDate}
          hasActiveCase={hasActiveCase}
          hasOpenWork={openAppointments.length + standaloneDrafts.length > 0}
          now={now}
          onPlanVisit={planVisit}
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
      {isAddMenuOpen && (
        <ActionSheet
          actions={[
            {
              hint: t('today.newEntryHint'),
              icon: PenLine,
              label: t('entries.newTitle'),
              onPress: writeEntry,
            },
            {
              hint: t('today.planVisitHint'),
              icon: CalendarPlus,
              label: t('appointments.plan'),
              onPress: planVisit,
            },
          ]}
          onClose={() => setIsAddMenuOpen(false)}
          title={t('common.add')}
        />
      )}
    </ScrollScreen>
  );
}
