import type { ReactNode } from 'react';

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { StatePanel } from '@/components/molecules';
import { findNextAppointment } from '@/domain/appointments';
import { countDaysBetween, toLocalDate, toLocalTime } from '@/domain/calendar';
import { useSyncedWindow } from '@/hooks/appointments/useSyncedWindow';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatDate } from '@/i18n/format';

import { LaterVisitsPanel } from './LaterVisitsPanel';
import { NoCasesPanel } from './NoCasesPanel';

type Props = {
  date: string;
  hasActiveCase: boolean;
  hasOpenWork: boolean;
  now: string;
  onPlanVisit: () => void;
};

export function EmptyDay({ date, hasActiveCase, hasOpenWork, now, onPlanVisit }: Props): ReactNode {
  const { t } = useTranslation();
  const { appointments } = useWorkingSet();
  const today = toLocalDate(now);
  const { firstDate, lastDate } = useSyncedWindow(today);

  function describeNextVisit(): string {
    const start = findNextAppointment(appointments, now)?.start;
    if (!start) {
      return t('today.nextVisit.none', { date: formatDate(lastDate, 'dayMonth') });
    }
    const nextDate = toLocalDate(start);
    const day = (['today', 'tomorrow'] as const)[countDaysBetween(today, nextDate)] ?? 'later';
    return t(`today.nextVisit.${day}`, {
      date: formatDate(nextDate, 'weekdayLong'),
      time: toLocalTime(start),
    });
  }

  if (date > lastDate && hasActiveCase) {
    return <LaterVisitsPanel />;
  }
  if (date < firstDate || date > lastDate) {
    return (
      <StatePanel
        icon={CalendarDays}
        message={t('today.outsideWindowHint')}
        title={t('today.outsideWindowTitle')}
      />
    );
  }
  const title = t(date === today ? 'today.emptyTitle' : 'today.emptyDayTitle');
  if (!hasActiveCase) {
    return <NoCasesPanel title={title} />;
  }
  const isAllDocumented = !hasOpenWork && appointments.length > 0;
  return (
    <StatePanel
      action={{ icon: Plus, label: t('appointments.plan'), onPress: onPlanVisit }}
      icon={CalendarCheck}
      message={[isAllDocumented && t('today.allDocumented'), describeNextVisit()]
        .filter(Boolean)
        .join(' ')}
      title={title}
    />
  );
}
