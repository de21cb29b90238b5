import type { ReactNode } from 'react';

import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalAppointment, SyncState } from '@/domain/types';

import { metrics } from '@/assets/theme';
import { Column, Icon, Pill, Row, Touchable, Typography } from '@/components/atoms';
import { SyncPill } from '@/components/molecules';
import { hasStarted } from '@/domain/appointments';
import { countMinutesBetween, toLocalTime } from '@/domain/calendar';
import { formatDuration } from '@/i18n/format';

type Props = {
  appointment: LocalAppointment;
  /** The state of the entry that documents the appointment, if it is in the outbox. */
  entrySyncState?: SyncState;
  now: string;
  onPress: () => void;
  title: string;
};

const COUNTDOWN_MINUTES = 90;

function DocumentationPill({ appointment, entrySyncState, now }: Props): ReactNode {
  const { t } = useTranslation();
  if (entrySyncState) {
    return <SyncPill state={entrySyncState} />;
  }
  if (appointment.documented) {
    return <Pill icon={Check} label={t('today.badges.documented')} tone="success" />;
  }
  if (appointment.cancellation) {
    return <Pill icon={CalendarX} label={t(`today.badges.${appointment.cancellation}`)} />;
  }
  return (
    <Pill
      icon={PenLine}
      label={t('today.badges.open')}
      tone={hasStarted(appointment, now) ? 'warning' : 'neutral'}
    />
  );
}

export function AppointmentRow(props: Props): ReactNode {
  const { appointment, now, onPress, title } = props;
  const { t } = useTranslation();
  const minutesUntilStart = Math.ceil(countMinutesBetween(now, appointment.start));
  const startsSoon =
    !appointment.cancellation && minutesUntilStart > 0 && minutesUntilStart <= COUNTDOWN_MINUTES;
  const details = [
    appointment.place,
    startsSoon && t('today.startsIn', { duration: formatDuration(minutesUntilStart) }),
  ].filter(Boolean);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column gap={2}>
        <Typography tabular variant="strong">
          {toLocalTime(appointment.start)}
        </Typography>
        <Typography color="muted" tabular variant="caption">
          {toLocalTime(appointment.end)}
        </Typography>
      </Column>
      <Column gap={2} grow>
        <Typography variant="strong">{title}</Typography>
        {details.length > 0 && (
          <Typography color="muted" variant="caption">
            {details.join(' · ')}
          </Typography>
        )}
        <Row gap={6} style={styles.pills} wrap>
          <DocumentationPill {...props} />
        </Row>
      </Column>
      <Icon glyph={ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: 5 },
  row: { flexDirection: 'row', gap: metrics.gap, paddingVertical: 13 },
});
