import type { ComponentProps, ReactNode } from 'react';

import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Coffee from 'lucide-react-native/icons/coffee';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/domain/types';

import { Column, Pill, Row, Touchable, Typography } from '@/components/atoms';
import { BalanceText } from '@/components/molecules';
import { sumWorkedMinutes } from '@/domain/workSessions';
import { formatDate, formatHours } from '@/i18n/format';
import { formatSessionRange } from '@/i18n/timeFormat';

import { ABSENCE_ICONS } from '../Absences/absenceIcons';

type Props = { day: Schemas['TimeAccountDay']; now: string; onPress: () => void };

function useDayPills(day: Schemas['TimeAccountDay']): ComponentProps<typeof Pill>[] {
  const { t } = useTranslation();
  const pills: ComponentProps<typeof Pill>[] = [];
  if (day.holiday) {
    pills.push({ icon: CalendarOff, label: t('time.account.holiday'), tone: 'primary' });
  } else if (day.absenceKind) {
    const label = t(`time.absenceKinds.${day.absenceKind}`);
    pills.push({ icon: ABSENCE_ICONS[day.absenceKind], label, tone: 'primary' });
  }
  if (day.needsEnd) {
    pills.push({ icon: ClockAlert, label: t('time.missingEnd.label'), tone: 'warning' });
  }
  if (day.breakMinutes < day.requiredBreakMinutes) {
    pills.push({ icon: Coffee, label: t('time.account.breakTooShort'), tone: 'warning' });
  }
  if (day.corrections.length > 0) {
    pills.push({ icon: PenLine, label: t('time.account.corrected') });
  }
  return pills;
}

export function DayRow({ day, now, onPress }: Props): ReactNode {
  const pills = useDayPills(day);
  const hasSessions = day.sessions.length > 0;
  return (
    <Touchable onPress={() => onPress()}>
      <Row align="flex-start" style={styles.row}>
        <Column gap={2} grow>
          <Typography variant="strong">{formatDate(day.date, 'weekdayShort')}</Typography>
          {hasSessions && (
            <Typography color="muted" tabular variant="caption">
              {day.sessions.map((session) => formatSessionRange(session, now)).join(', ')}
            </Typography>
          )}
          {pills.length > 0 && (
            <Row gap={6} style={styles.pills} wrap>
              {pills.map((pill) => (
                <Pill key={pill.label} {...pill} />
              ))}
            </Row>
          )}
        </Column>
        <Column gap={2} style={styles.totals}>
          <Typography color={hasSessions ? 'text' : 'muted'} tabular variant="strong">
            {formatHours(sumWorkedMinutes(day.sessions, now))}
          </Typography>
          {Boolean(day.balanceMinutes) && (
            <BalanceText minutes={day.balanceMinutes} variant="caption" />
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: 4 },
  row: { paddingVertical: 13 },
  totals: { alignItems: 'flex-end' },
});
