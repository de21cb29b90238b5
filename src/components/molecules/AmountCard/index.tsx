import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Card, Column, Row, Typography } from '@/components/atoms';
import { formatMoney } from '@/i18n/format';

type Props = { action?: ReactNode; amountCents: number; caption: string };

/** The total above a list, with the action that applies to it. */
export function AmountCard({ action, amountCents, caption }: Props): ReactNode {
  return (
    <Card background="hero">
      <Row wrap>
        <Column gap={0} style={styles.total}>
          <Typography color="heroCaption" variant="caption">
            {caption}
          </Typography>
          <Typography color="onHero" tabular variant="heading">
            {formatMoney(amountCents)}
          </Typography>
        </Column>
        {action ? <View style={styles.action}>{action}</View> : null}
      </Row>
    </Card>
  );
}

// The total takes nearly all spare width, so the action grows only on a line of its own.
const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
  total: { flexGrow: 100, maxWidth: '100%' },
});
