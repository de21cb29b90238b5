import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/domain/types';
import type { WorkSession } from '@/domain/workSessions';
import type { ScreenProps } from '@/navigation/types';

import {
  CardList,
  MemberLabel,
  MonthSwitcher,
  Notice,
  StackHeader,
  StatePanel,
} from '@/components/molecules';
import { BalanceCards, QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { toLocalDate, toMonth } from '@/domain/calendar';
import { useNow } from '@/hooks/device/useNow';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useTimeAccount } from '@/hooks/time/useTimeAccount';
import { useViewedMember } from '@/hooks/time/useViewedMember';
import { formatDate } from '@/i18n/format';

import { DayRow } from './DayRow';
import { DaySheet } from './DaySheet';
import { TargetCard } from './TargetCard';

function hasContent(day: Schemas['TimeAccountDay']): boolean {
  return (
    day.sessions.length > 0 ||
    day.corrections.length > 0 ||
    Boolean(day.targetMinutes) ||
    (day.holiday && day.targetMinutes !== null)
  );
}

export function TimeAccountScreen({ navigation, route }: ScreenProps<'TimeAccount'>): ReactNode {
  const { t } = useTranslation();
  const member = useViewedMember(route.params.userId);
  const isConnected = useIsConnected();
  const refresh = useRefresh();
  const now = useNow();
  const today = toLocalDate(now);
  const [month, setMonth] = useState(toMonth(today));
  const [selectedDate, setSelectedDate] = useState<string>();
  const query = useTimeAccount(month, member.otherId);
  const account = query.data;
  const days = (account?.days ?? [])
    .filter((day) => day.date <= today && hasContent(day))
    .reverse();
  const selectedDay = days.find(({ date }) => date === selectedDate);

  function openEditor(date: string, session?: WorkSession): void {
    setSelectedDate(undefined);
    navigation.navigate('WorkSessionEditor', { date, session, userId: member.id });
  }

  const addAction = {
    label: t('time.account.addSession'),
    onPress: () => openEditor(month === toMonth(today) ? today : `${month}-01`),
  };

  return (
    <ScrollScreen
      floatingAction={member.canEdit ? addAction : undefined}
      header={<StackHeader title={t('time.account.title')} />}
      refresh={refresh}
    >
      <MemberLabel name={member.otherName} />
      <MonthSwitcher month={month} onChange={setMonth} />
      {account ? (
        <>
          {!isConnected && <Notice icon={CloudOff} message={t('time.account.offline')} />}
          <BalanceCards account={account} />
          <TargetCard account={account} />
          {days.length === 0 ? (
            <StatePanel
              icon={CalendarClock}
              message={t('time.account.emptyHint', { month: formatDate(month, 'month') })}
              title={t('time.account.emptyTitle')}
            />
          ) : (
            <CardList>
              {days.map((day) => (
                <DayRow
                  day={day}
                  key={day.date}
                  now={now}
                  onPress={() => setSelectedDate(day.date)}
                />
              ))}
            </CardList>
          )}
        </>
      ) : (
        <QueryFallback query={query} skeletonHeights={[76, 96, 280]} />
      )}
      {selectedDay && (
        <DaySheet
          day={selectedDay}
          now={now}
          onClose={() => setSelectedDate(undefined)}
          onEdit={member.canEdit ? (session) => openEditor(selectedDay.date, session) : undefined}
        />
      )}
    </ScrollScreen>
  );
}
