import type { ReactNode } from 'react';

import Coffee from 'lucide-react-native/icons/coffee';
import { useTranslation } from 'react-i18next';

import type { Clock } from '@/hooks/time/useClock';

import { Button, Card, Column, Icon, Row, Typography } from '@/components/atoms';
import {
  calculateBreakDeadline,
  calculateBreakMinutes,
  calculateRequiredBreakMinutes,
} from '@/domain/breaks';
import { toLocalTime } from '@/domain/calendar';
import {
  calculateWorkedMinutes,
  countClockMinutes,
  findOpenBreak,
  sumWorkedMinutes,
  type WorkSession,
} from '@/domain/workSessions';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useClockActions } from '@/hooks/time/useClockActions';
import { formatDuration, formatHours } from '@/i18n/format';

type Props = { clock: Clock; session: WorkSession };

function useBreakStatus({ daySessions, now, sessions }: Clock, session: WorkSession): string {
  const { t } = useTranslation();
  const { organisation } = useWorkingSet();
  const openBreak = findOpenBreak(session);

  if (openBreak) {
    const duration = formatDuration(countClockMinutes(openBreak.start, now));
    return t('time.breakStatus.open', { duration, time: toLocalTime(openBreak.start) });
  }
  const deadline = calculateBreakDeadline(sessions, session);
  if (Date.parse(deadline) <= Date.parse(now)) {
    return t('time.breakStatus.due', { time: toLocalTime(deadline) });
  }
  const taken = calculateBreakMinutes(daySessions, now);
  if (taken === 0) {
    return t('time.breakStatus.none', { time: toLocalTime(deadline) });
  }
  const required = calculateRequiredBreakMinutes(
    sumWorkedMinutes(daySessions, now),
    organisation.weeklyBreakRuleMinutes,
  );
  return taken < required
    ? t('time.breakStatus.partial', { required, taken })
    : t('time.breakStatus.taken', { duration: formatDuration(taken) });
}

export function RunningCard({ clock, session }: Props): ReactNode {
  const { t } = useTranslation();
  const { recordSessionEvent } = useClockActions();
  const breakStatus = useBreakStatus(clock, session);
  const isOnBreak = findOpenBreak(session) !== undefined;
  const since = t('time.clock.workingSince', { time: toLocalTime(session.start) });

  return (
    <Card background="hero">
      <Column gap={8}>
        <Typography color="heroCaption" variant="caption">
          {session.siteName ? `${since} · ${session.siteName}` : since}
        </Typography>
        <Typography color="onHero" tabular variant="display">
          {formatHours(calculateWorkedMinutes(session, clock.now))}
        </Typography>
        <Row gap={6}>
          <Icon color="heroCaption" glyph={Coffee} size={16} />
          <Typography color="heroCaption" variant="caption">
            {breakStatus}
          </Typography>
        </Row>
      </Column>
      <Row wrap>
        <Button
          grow
          label={t(isOnBreak ? 'time.clock.endBreak' : 'time.clock.startBreak')}
          onPress={() => recordSessionEvent(session.id, isOnBreak ? 'breakEnd' : 'breakStart')}
          variant={isOnBreak ? 'hero' : 'heroSoft'}
        />
        <Button
          grow
          label={t('time.clock.clockOut')}
          onPress={() => recordSessionEvent(session.id, 'out')}
          variant={isOnBreak ? 'heroSoft' : 'hero'}
        />
      </Row>
    </Card>
  );
}
