import type { ReactNode } from 'react';

import ChartBar from 'lucide-react-native/icons/chart-bar';
import ClockIcon from 'lucide-react-native/icons/clock';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';

import type { Absence } from '@/domain/absences';
import type { WorkerHours } from '@/domain/workerHours';

import { Button, IconTile } from '@/components/atoms';
import { CardList, ListRow, SectionHeading, TabHeader } from '@/components/molecules';
import { WorkSessionRow } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { toLocalDate, toMonth } from '@/domain/calendar';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useClock } from '@/hooks/time/useClock';
import { useTimeAccount } from '@/hooks/time/useTimeAccount';
import { useWorkerHours } from '@/hooks/time/useWorkerHours';
import { formatDate, formatHours } from '@/i18n/format';
import { describeAbsence } from '@/i18n/timeFormat';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { BalanceSection } from './BalanceSection';
import { ClockInCard } from './ClockInCard';
import { ClockNotices } from './ClockNotices';
import { RunningCard } from './RunningCard';

export function TimeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const refresh = useRefresh();
  const clock = useClock();
  const today = toLocalDate(clock.now);
  const accountQuery = useTimeAccount(toMonth(today));
  const { hours } = useWorkerHours(toMonth(today));

  function summarizeHours({ items, totalMinutes }: WorkerHours): string {
    const month = formatDate(today, 'month');
    return items.length === 0
      ? t('time.hours.emptyTitle', { month })
      : t('time.hours.summary', { count: items.length, hours: formatHours(totalMinutes), month });
  }

  function summarizeAbsence(absence: Absence | null): string {
    if (!absence) {
      return t('time.absences.nonePlanned');
    }
    return t(
      absence.from <= today ? 'time.absences.current' : 'time.absences.next',
      describeAbsence(absence),
    );
  }

  return (
    <ScrollScreen header={<TabHeader title={t('common.tabs.Time')} />} refresh={refresh}>
      {clock.runningSession ? (
        <RunningCard clock={clock} session={clock.runningSession} />
      ) : (
        <ClockInCard clock={clock} />
      )}
      <ClockNotices clock={clock} />
      <BalanceSection query={accountQuery} />
      <SectionHeading
        title={t('common.today')}
        trailing={
          <Button
            label={t('time.allDays')}
            onPress={() => navigation.navigate('TimeAccount', {})}
            variant="text"
          />
        }
      />
      <CardList>
        {clock.daySessions.map((session) => (
          <WorkSessionRow
            key={session.id}
            now={clock.now}
            onPress={() => navigation.navigate('WorkSessionEditor', { session })}
            session={session}
          />
        ))}
        {clock.daySessions.length === 0 && (
          <ListRow
            leading={<IconTile icon={ClockIcon} />}
            onPress={() => navigation.navigate('WorkSessionEditor', {})}
            subtitle={t('time.noSessionsHint')}
            title={t('time.noSessions')}
          />
        )}
      </CardList>
      <CardList>
        <ListRow
          leading={<IconTile icon={ChartBar} />}
          onPress={() => navigation.navigate('MyHours', {})}
          subtitle={hours && summarizeHours(hours)}
          title={t('time.hours.title')}
        />
        <ListRow
          leading={<IconTile icon={TreePalm} />}
          onPress={() => navigation.navigate('Absences', {})}
          subtitle={accountQuery.data && summarizeAbsence(accountQuery.data.nextAbsence)}
          title={t('time.absences.title')}
        />
      </CardList>
    </ScrollScreen>
  );
}
