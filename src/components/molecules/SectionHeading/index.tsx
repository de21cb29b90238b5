import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Row, Typography } from '@/components/atoms';

type Props = { title: string; trailing?: ReactNode };

export function SectionHeading({ title, trailing }: Props): ReactNode {
  return (
    <Row spread style={styles.heading} wrap>
      <Typography role="heading" variant="heading">
        {title}
      </Typography>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 6, rowGap: 0 },
});
