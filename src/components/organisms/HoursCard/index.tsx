import type { ReactNode } from 'react';

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CaseFile } from '@/domain/types';

import { Card, IconButton, Meter, Pill, Row, Typography } from '@/components/atoms';
import { addMonths, toMonth } from '@/domain/calendar';
import { calculateUsageUntil, hasEarlierMonth, type MonthUsage } from '@/domain/caseHours';
import { formatDate, formatHourCount, formatHours } from '@/i18n/format';

type Props = {
  caseFile: CaseFile;
  /** Replaces the figures while the used minutes of month are unknown. */
  fallback?: ReactNode;
  month: string;
  onMonthChange: (month: string) => void;
  today: string;
};

const LEVEL_PILLS = {
  exhausted: { icon: TriangleAlert, tone: 'danger' },
  normal: { tone: 'primary' },
  warning: { icon: TriangleAlert, tone: 'warning' },
} as const;

function UsageFigures({ level, percent, period, usedMinutes }: MonthUsage): ReactNode {
  const { t } = useTranslation();
  if (!period) {
    return (
      <>
        <Typography tabular variant="heading">
          {formatHours(usedMinutes)}
        </Typography>
        <Typography color="muted" variant="caption">
          {t('cases.noApproval')}
        </Typography>
      </>
    );
  }
  const grantedMinutes = period.grantedMinutesPerMonth;
  const remainder = t(usedMinutes > grantedMinutes ? 'cases.hoursOver' : 'cases.hoursLeft', {
    hours: formatHours(Math.abs(grantedMinutes - usedMinutes)),
  });
  return (
    <>
      <Row gap={6} spread wrap>
        <Typography tabular variant="heading">
          {t('cases.usedOfGranted', {
            granted: formatHours(grantedMinutes),
            used: formatHourCount(usedMinutes),
          })}
        </Typography>
        <Pill label={`${percent} %`} {...LEVEL_PILLS[level]} />
      </Row>
      <Meter label={t('cases.usedHours')} level={level} percent={percent} />
      <Typography color="muted" variant="caption">
        {`${remainder} · ${t('cases.approvedUntil', { date: formatDate(period.endDate) })}`}
      </Typography>
    </>
  );
}

export function HoursCard({ caseFile, fallback, month, onMonthChange, today }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row gap={0} style={styles.monthRow}>
        <Typography aria-live="polite" color="muted" style={styles.month} variant="caption">
          {formatDate(month, 'monthYear')}
        </Typography>
        <IconButton
          disabled={!hasEarlierMonth(caseFile, month)}
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <IconButton
          disabled={month >= toMonth(today)}
          icon={ChevronRight}
          label={t('common.nextMonth')}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </Row>
      {fallback ?? <UsageFigures {...calculateUsageUntil(caseFile, month, today)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 2 },
  month: { flex: 1 },
  monthRow: { marginBottom: -10, marginRight: -12 },
});
