import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalAppointment, SyncState } from '@/domain/types';

import { metrics } from '@/assets/theme';
import { Column, Icon, IconButton, Pill, Row, Touchable, Typography } from '@/components/atoms';
import { SyncPill } from '@/components/molecules';
import { useHasLargeText } from '@/components/useHasLargeText';
import { toLocalTime } from '@/domain/calendar';
import { formatDuration } from '@/i18n/format';

type Props = {
  appointment: LocalAppointment;
  /** The minutes until the start, if it is near. */
  countdownMinutes?: number;
  /** The state of the entry that documents the appointment, if it is in the outbox. */
  entrySyncState?: SyncState;
  hasDraft: boolean;
  /** Omits "Documentation open" before the start, where every row would have it. */
  hidesUpcomingBadge?: boolean;
  isStarted: boolean;
  /** Without it, the row shows a chevron instead of the menu button. */
  onOpenMenu?: () => void;
  onPress: () => void;
  title: string;
  workerName?: string;
};

function DocumentationPill({
  appointment,
  entrySyncState,
  hidesUpcomingBadge,
  isStarted,
}: Props): ReactNode {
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
  if (hidesUpcomingBadge && !isStarted) {
    return null;
  }
  return (
    <Pill icon={PenLine} label={t('today.badges.open')} tone={isStarted ? 'warning' : 'neutral'} />
  );
}

export const AppointmentRow = memo(function AppointmentRow(props: Props): ReactNode {
  const {
    appointment,
    countdownMinutes,
    entrySyncState,
    hasDraft,
    onOpenMenu,
    onPress,
    title,
    workerName,
  } = props;
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const startTime = toLocalTime(appointment.start);
  const details = [
    workerName,
    appointment.place,
    countdownMinutes && t('today.startsIn', { duration: formatDuration(countdownMinutes) }),
  ].filter(Boolean);
  const titleColor = appointment.cancellation && !appointment.documented ? 'muted' : 'text';

  return (
    <Row>
      <Touchable onPress={onPress} style={[styles.content, hasLargeText && styles.stackedContent]}>
        <Column gap={2} style={hasLargeText && styles.inlineTimes}>
          <Typography color={titleColor} tabular variant="strong">
            {startTime}
          </Typography>
          {hasLargeText && (
            <Typography color="muted" variant="caption">
              –
            </Typography>
          )}
          <Typography color="muted" tabular variant="caption">
            {toLocalTime(appointment.end)}
          </Typography>
        </Column>
        <Column gap={2} grow={!hasLargeText}>
          <Column gap={2} style={onOpenMenu && styles.menuClearance}>
            <Typography color={titleColor} variant="strong">
              {title}
            </Typography>
            {details.length > 0 && (
              <Typography color="muted" variant="caption">
                {details.join(' · ')}
              </Typography>
            )}
          </Column>
          <Row gap={6} style={styles.pills} wrap>
            <DocumentationPill {...props} />
            {hasDraft && <Pill label={t('entries.draft')} tone="primary" />}
            {appointment.syncState && !entrySyncState && <SyncPill state={appointment.syncState} />}
          </Row>
        </Column>
        {!onOpenMenu && !hasLargeText && <Icon glyph={ChevronRight} />}
      </Touchable>
      {onOpenMenu && (
        <Column style={styles.menu}>
          <IconButton
            icon={EllipsisVertical}
            label={t('appointments.menu', { time: startTime })}
            onPress={onOpenMenu}
            variant="row"
          />
        </Column>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', gap: metrics.gap, paddingVertical: 13 },
  inlineTimes: { alignItems: 'baseline', flexDirection: 'row', gap: 4 },
  // Positioned over the row's corner, so that the pills keep the full width.
  menu: { position: 'absolute', right: -12, top: 2 },
  menuClearance: { paddingRight: 32 },
  pills: { marginTop: 5 },
  stackedContent: { flexDirection: 'column', gap: 2 },
});
