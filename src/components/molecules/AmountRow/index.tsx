import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { metrics } from '@/assets/theme';
import { Row, Typography } from '@/components/atoms';
import { formatMoney } from '@/i18n/format';

type Props = { amountCents: number; label: string; large?: boolean };

/** A label and its amount. The amount moves to its own line instead of breaking. */
export function AmountRow({ amountCents, label, large }: Props): ReactNode {
  return (
    <Row gap={0} spread style={styles.row} wrap>
      <Typography style={styles.label} variant="strong">
        {label}
      </Typography>
      <Typography tabular variant={large ? 'heading' : 'strong'}>
        {formatMoney(amountCents)}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexBasis: '50%', flexGrow: 1 },
  row: { alignItems: 'baseline', columnGap: metrics.gap },
});
