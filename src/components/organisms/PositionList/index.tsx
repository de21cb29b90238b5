import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Typography } from '@/components/atoms';
import { AmountRow, CardList } from '@/components/molecules';
import { type Position, sumAmountCents } from '@/domain/billing';
import { formatDate, formatDecimalHours, formatMoney } from '@/i18n/format';

type Props = { positions: Position[] };

/** Each position's factors and amount, and their total. */
export function PositionList({ positions }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <CardList>
      {positions.map(({ amountCents, endDate, minutes, rateCents, startDate }) => (
        <Column accessible gap={2} key={startDate} style={styles.row} tabIndex={0}>
          <AmountRow
            amountCents={amountCents}
            label={`${formatDate(startDate, 'dayMonthShort')} – ${formatDate(endDate, 'dayMonthShort')}`}
          />
          <Typography color="muted" tabular variant="caption">
            {`${formatDecimalHours(minutes)} × ${formatMoney(rateCents)}`}
          </Typography>
        </Column>
      ))}
      <Column gap={2} style={styles.row}>
        <AmountRow amountCents={sumAmountCents(positions)} label={t('billing.total')} large />
        <Typography color="muted" variant="caption">
          {t('billing.roundingHint')}
        </Typography>
      </Column>
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 13 },
});
