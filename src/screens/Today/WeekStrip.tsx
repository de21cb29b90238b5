import type { ReactNode } from 'react';

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalAppointment } from '@/domain/types';

import { metrics } from '@/assets/theme';
import { Button, Column, IconButton, Row, Typography } from '@/components/atoms';
import { getScheduleWindow, selectAppointmentsInDays } from '@/domain/appointments';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStart,
  listWeekDates,
  parseDate,
  toLocalDate,
} from '@/domain/calendar';

import { WeekDay } from './WeekDay';

type Props = {
  appointments: LocalAppointment[];
  onSelectDate: (date: string) => void;
  openAppointments: LocalAppointment[];
  selectedDate: string;
  today: string;
};

/** Returns the date of each uncancelled appointment in the week of weekStart. */
function listVisitDates(appointments: LocalAppointment[], weekStart: string): string[] {
  return selectAppointmentsInDays(appointments, weekStart, DAYS_PER_WEEK)
    .filter(({ cancellation }) => !cancellation)
    .map(({ start }) => toLocalDate(start));
}

export function WeekStrip({
  appointments,
  onSelectDate,
  openAppointments,
  selectedDate,
  today,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { firstDate } = getScheduleWindow(today);
  const weekDates = listWeekDates(selectedDate);
  const weekStart = getWeekStart(selectedDate);
  const openDates = listVisitDates(openAppointments, weekStart);
  const visitDates = listVisitDates(appointments, weekStart);

  return (
    <Column gap={0}>
      <Row gap={0} style={styles.controls}>
        <Row gap={0} spread style={styles.summary} wrap>
          <Typography aria-live="polite" color="muted" variant="captionStrong">
            {t('today.weekNumber', { number: parseDate(selectedDate).weekNumber })}
          </Typography>
          {selectedDate !== today && (
            <Button
              label={t('today.backToToday')}
              onPress={() => onSelectDate(today)}
              variant="text"
            />
          )}
        </Row>
        <IconButton
          disabled={weekDates.includes(firstDate)}
          icon={ChevronLeft}
          label={t('today.previousWeek')}
          onPress={() => onSelectDate(addDays(selectedDate, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('today.nextWeek')}
          onPress={() => onSelectDate(addDays(selectedDate, DAYS_PER_WEEK))}
        />
      </Row>
      <Row aria-label={t('today.day')} gap={0} role="radiogroup" spread style={styles.days}>
        {weekDates.map((date) => (
          <WeekDay
            date={date}
            isSelected={date === selectedDate}
            isToday={date === today}
            key={date}
            onSelect={onSelectDate}
            openCount={openDates.filter((openDate) => openDate === date).length}
            visitCount={visitDates.filter((visitDate) => visitDate === date).length}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: -8 },
  // On narrow phones the days extend into the gutter to keep their touch targets.
  days: { alignSelf: 'center', minWidth: DAYS_PER_WEEK * metrics.touchTarget, width: '100%' },
  summary: { flex: 1, paddingRight: 8 },
});
