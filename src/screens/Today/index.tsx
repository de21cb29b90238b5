import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Touchable } from '@/components/atoms';
import { TabHeader } from '@/components/molecules';
import { ActionSheet } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { toLocalDate } from '@/domain/calendar';
import { selectOpenAppointments } from '@/domain/openDocumentation';
import { useNow } from '@/hooks/device/useNow';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { WorkingSetContext } from '@/hooks/sync/useWorkingSet';
import { formatDate, formatRelativeDate } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { Agenda } from './Agenda';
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

/** After a cold start, header and week mount without a working set, before the first unlock. */
export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const workingSet = use(WorkingSetContext);
  const refresh = useRefresh();
  const now = useNow();
  const today = toLocalDate(now);
  const [selectedDate, selectDate] = useSelectedDate(today);
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const hasActiveCase = workingSet?.cases.some(({ status }) => status === 'active') ?? false;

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
              <Avatar name={workingSet?.user.displayName ?? ''} />
            </Touchable>
          }
        />
      }
      refresh={refresh}
    >
      {workingSet && <StatusCard />}
      <WeekStrip
        appointments={workingSet?.appointments ?? []}
        onSelectDate={selectDate}
        openAppointments={workingSet ? selectOpenAppointments(workingSet, now) : []}
        selectedDate={selectedDate}
        today={today}
      />
      {workingSet && (
        <Agenda
          date={selectedDate}
          hasActiveCase={hasActiveCase}
          now={now}
          onPlanVisit={planVisit}
        />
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
