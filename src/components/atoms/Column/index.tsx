import type { ReactNode } from 'react';

import { StyleSheet, View, type ViewProps } from 'react-native';

import { metrics } from '@/assets/theme';

type Props = ViewProps & { centered?: boolean; gap?: number; grow?: boolean };

export function Column({
  centered,
  gap = metrics.gap,
  grow,
  style,
  ...viewProps
}: Props): ReactNode {
  return (
    <View
      style={[{ gap }, centered && styles.centered, grow && styles.grow, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  grow: { flex: 1 },
});
