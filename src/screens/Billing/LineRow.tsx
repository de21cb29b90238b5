import type { ReactNode } from 'react';

import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Pill, Row, Touchable, Typography } from '@/components/atoms';
import { AmountRow } from '@/components/molecules';
import { type BillingLine, isBillable } from '@/domain/billing';
import { formatHours, formatMoney } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { ReviewToggle } from './ReviewToggle';

type Props = { line: BillingLine };

function AttentionPills({ line }: Props): ReactNode {
  const { t } = useTranslation();
  const pills = [
    line.overGrantMinutes > 0 && {
      icon: TriangleAlert,
      label: t('billing.attention.overGrant', { hours: formatHours(line.overGrantMinutes) }),
    },
    line.outsidePeriodMinutes > 0 && {
      icon: CalendarOff,
      label: t('billing.attention.outsidePeriod', {
        hours: formatHours(line.outsidePeriodMinutes),
      }),
    },
    line.undocumentedAppointmentCount > 0 && {
      icon: PenLine,
      label: t('billing.attention.undocumented', { count: line.undocumentedAppointmentCount }),
    },
  ].filter((pill) => pill !== false);

  return (
    pills.length > 0 && (
      <Row gap={6} style={styles.pills} wrap>
        {pills.map((pill) => (
          <Pill key={pill.label} tone="warning" {...pill} />
        ))}
      </Row>
    )
  );
}

function SignaturePill({ line: { minutes, unsignedMinutes } }: Props): ReactNode {
  const { t } = useTranslation();
  if (unsignedMinutes === 0) {
    return <Pill icon={Signature} label={t('billing.signature.signed')} tone="success" />;
  }
  const label =
    unsignedMinutes === minutes
      ? t('billing.signature.unsigned')
      : t('billing.signature.partlySigned');
  return <Pill icon={Signature} label={label} tone="warning" />;
}

export function LineRow({ line }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const calculations = line.positions.map(
    ({ minutes, rateCents }) => `${formatHours(minutes)} × ${formatMoney(rateCents)}`,
  );

  return (
    <Column gap={0}>
      <Touchable
        onPress={() =>
          navigation.navigate('BillingLine', { caseId: line.caseId, month: line.month })
        }
        style={[styles.summary, !isBillable(line) && styles.onlySummary]}
      >
        <AmountRow amountCents={line.amountCents} label={line.caseName} />
        <Row align="flex-start" spread>
          <Column gap={0} grow>
            <Typography color="muted" tabular variant="caption">
              {calculations.join('\n+ ') || t('billing.noBillableHours')}
            </Typography>
            {line.caseStatus !== 'active' && (
              <Typography color="muted" variant="caption">
                {t(`billing.caseStatuses.${line.caseStatus}`)}
              </Typography>
            )}
          </Column>
          <Icon glyph={ChevronRight} size={18} />
        </Row>
        <AttentionPills line={line} />
      </Touchable>
      {isBillable(line) && (
        <Row gap={0} style={styles.review} wrap>
          <Row style={styles.signature}>
            <SignaturePill line={line} />
          </Row>
          <ReviewToggle key={line.caseId} line={line} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  onlySummary: { paddingBottom: 13 },
  pills: { marginTop: 6 },
  review: { columnGap: 8, justifyContent: 'flex-end', paddingBottom: 4 },
  signature: { flexGrow: 1, maxWidth: '100%', paddingVertical: 6 },
  summary: { gap: 2, paddingTop: 13 },
});
