import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { metrics } from '@/assets/theme';
import { Divider } from '@/components/atoms';
import { useTheme } from '@/context/theme';

type Props = { children: ReactNode; index: number; rowCount: number };

/** One row of a virtualised list. Together, the rows look like a CardList. */
export function CardSegment({ children, index, rowCount }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: metrics.radius, borderTopRightRadius: metrics.radius },
  last: { borderBottomLeftRadius: metrics.radius, borderBottomRightRadius: metrics.radius },
  segment: { paddingHorizontal: metrics.cardPadding },
});
