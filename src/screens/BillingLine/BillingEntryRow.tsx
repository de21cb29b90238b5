import type { ReactNode } from 'react';

import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BillingEntry } from '@/domain/billing';

import { Column, Icon, Pill, Row, Touchable, Typography } from '@/components/atoms';
import { formatDate, formatHours, formatTimeRange } from '@/i18n/format';

type Props = { entry: BillingEntry; onPress: () => void };

export function BillingEntryRow({ entry, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap={8}>
        <Column gap={2} grow>
          <Row gap={2} spread wrap>
            <Typography variant="strong">{formatDate(entry.date, 'weekdayShort')}</Typography>
            <Typography color={entry.billable ? 'text' : 'muted'} tabular variant="strong">
              {formatHours(entry.durationMinutes)}
            </Typography>
          </Row>
          <Typography color="muted" variant="caption">
            {`${formatTimeRange(entry.startTime, entry.durationMinutes)} · ${entry.workerName}`}
          </Typography>
        </Column>
        <Icon glyph={ChevronRight} />
      </Row>
      {!entry.billable && (
        <Row>
          <Pill icon={CalendarOff} label={t('billing.entryOutsidePeriod')} tone="warning" />
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 13 },
});
