import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { metrics } from '@/assets/theme';
import { Card, Row, Touchable, Typography } from '@/components/atoms';
import { toLocalTime } from '@/domain/calendar';
import { calculateWorkedMinutes, findOpenBreak, type WorkSession } from '@/domain/workSessions';
import { useClock } from '@/hooks/time/useClock';
import { formatHours } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { ClockNotices } from '../Time/ClockNotices';
import { SyncStatus } from './SyncStatus';

export function StatusCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const clock = useClock();
  const { now, runningSession } = clock;

  function describeSession(session: WorkSession): string {
    const openBreak = findOpenBreak(session);
    return openBreak
      ? t('time.clock.onBreakSince', { time: toLocalTime(openBreak.start) })
      : t('time.clock.clockedInSince', { time: toLocalTime(session.start) });
  }

  return (
    <>
      <Card background="hero">
        <Row gap={8} spread wrap>
          <Touchable
            onPress={() => navigation.navigate('Tabs', { screen: 'Time' })}
            style={styles.clock}
          >
            <Typography color="heroCaption" variant="caption">
              {runningSession ? describeSession(runningSession) : t('time.clock.title')}
            </Typography>
            <Typography color="onHero" tabular variant={runningSession ? 'heading' : 'strong'}>
              {runningSession
                ? formatHours(calculateWorkedMinutes(runningSession, now))
                : t('time.clock.notClockedIn')}
            </Typography>
          </Touchable>
          <SyncStatus />
        </Row>
      </Card>
      <ClockNotices clock={clock} />
    </>
  );
}

const styles = StyleSheet.create({
  clock: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: metrics.touchTarget,
  },
});
