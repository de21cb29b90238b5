import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { metrics } from '@/assets/theme';
import { Avatar, Card, Column, Row, Touchable, Typography } from '@/components/atoms';

type Props = {
  /** A control beside the pressable area. */
  action: ReactNode;
  caption: string;
  excerpt?: string;
  onPress: () => void;
  pill?: ReactNode;
  title: string;
};

export function WorkItemCard({ action, caption, excerpt, onPress, pill, title }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.content}>
        <Avatar name={title} />
        <Column gap={4} grow>
          <Row gap={6} spread wrap>
            <Column gap={2} style={styles.heading}>
              <Typography variant="strong">{title}</Typography>
              <Typography color="muted" variant="caption">
                {caption}
              </Typography>
            </Column>
            {pill}
          </Row>
          {excerpt ? (
            <Typography numberOfLines={2} variant="caption">
              {excerpt}
            </Typography>
          ) : null}
        </Column>
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: 0, paddingRight: 2, paddingVertical: 0 },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: metrics.gap,
    paddingVertical: 13,
  },
  heading: { maxWidth: '100%' },
});
