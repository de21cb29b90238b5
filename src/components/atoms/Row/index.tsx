import type { ReactNode } from 'react';

import { StyleSheet, View, type ViewProps } from 'react-native';

import { metrics } from '@/assets/theme';

type Props = ViewProps & {
  align?: 'center' | 'flex-start' | 'stretch';
  gap?: number;
  spread?: boolean;
  wrap?: boolean;
};

export function Row({
  align = 'center',
  gap = metrics.gap,
  spread,
  style,
  wrap,
  ...viewProps
}: Props): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { alignItems: align, columnGap: gap, rowGap: gap },
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
});
