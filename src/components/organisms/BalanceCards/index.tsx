import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/domain/types';

import { Card, Row, Typography } from '@/components/atoms';
import { BalanceText } from '@/components/molecules';
import { formatDate, formatHours } from '@/i18n/format';

type Props = { account: Schemas['TimeAccountResponse']; onPress?: () => void };

/** The month's and the account's balance. Without a target, the month's worked time. */
export function BalanceCards({ account, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const month = formatDate(account.month, 'month');

  if (account.accountBalanceMinutes === null) {
    return (
      <Card onPress={onPress} style={styles.card}>
        <Typography color="muted" variant="caption">
          {t('time.account.workedInMonth', { month })}
        </Typography>
        <Typography tabular variant="heading">
          {formatHours(account.workedMinutes)}
        </Typography>
        <Typography color="muted" variant="caption">
          {t('time.account.noTarget')}
        </Typography>
      </Card>
    );
  }

  const balances = [
    { label: t('time.account.monthBalance', { month }), minutes: account.monthBalanceMinutes },
    { label: t('time.account.title'), minutes: account.accountBalanceMinutes },
  ];
  return (
    <Row align="stretch" wrap>
      {balances.map(({ label, minutes }) => (
        <Card key={label} onPress={onPress} style={[styles.card, styles.half]}>
          <Typography color="muted" variant="caption">
            {label}
          </Typography>
          <BalanceText minutes={minutes} variant="heading" />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  half: { flexGrow: 1, maxWidth: '100%', minWidth: '46%', paddingRight: 6 },
});
