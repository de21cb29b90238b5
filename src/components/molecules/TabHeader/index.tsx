import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { metrics } from '@/assets/theme';
import { Column, Row, Typography } from '@/components/atoms';

type Props = { caption?: string; title: string; trailing?: ReactNode };

export function TabHeader({ caption, title, trailing }: Props): ReactNode {
  return (
    <Row gap={8} style={styles.header}>
      <Column gap={0} grow>
        {caption ? (
          <Typography color="muted" variant="caption">
            {caption}
          </Typography>
        ) : null}
        <Typography role="heading" variant="title">
          {title}
        </Typography>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 58, paddingBottom: 8, paddingHorizontal: metrics.gutter, paddingTop: 6 },
});
