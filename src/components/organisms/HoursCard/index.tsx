import type { ReactNode } from 'react';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MonthUsage } from '@/domain/caseHours';

import { Card, Column, Meter, Pill, Row, Typography } from '@/components/atoms';
import { formatDate, formatHourCount, formatHours } from '@/i18n/format';

type Props = { usage: MonthUsage };

const LEVEL_PILLS = {
  exhausted: { icon: TriangleAlert, tone: 'danger' },
  normal: { tone: 'primary' },
  warning: { icon: TriangleAlert, tone: 'warning' },
} as const;

export function HoursCard({
  usage: { level, month, percent, period, usedMinutes },
}: Props): ReactNode {
  const { t } = useTranslation();
  const grantedMinutes = period?.grantedMinutesPerMonth ?? 0;
  const remainder = t(usedMinutes > grantedMinutes ? 'cases.hoursOver' : 'cases.hoursLeft', {
    hours: formatHours(Math.abs(grantedMinutes - usedMinutes)),
  });
  return (
    <Card style={styles.card}>
      <Row>
        <Column gap={0} grow>
          <Typography color="muted" variant="caption">
            {formatDate(month, 'month')}
          </Typography>
          <Typography tabular variant="heading">
            {period
              ? t('cases.usedOfGranted', {
                  granted: formatHours(grantedMinutes),
                  used: formatHourCount(usedMinutes),
                })
              : formatHours(usedMinutes)}
          </Typography>
        </Column>
        {period && <Pill label={`${percent} %`} {...LEVEL_PILLS[level]} />}
      </Row>
      {period && <Meter label={t('cases.usedHours')} level={level} percent={percent} />}
      <Typography color="muted" variant="caption">
        {period
          ? `${remainder} · ${t('cases.approvedUntil', { date: formatDate(period.endDate) })}`
          : t('cases.noApproval')}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
