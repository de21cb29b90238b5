import type { ReactNode } from 'react';

import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, metrics } from '@/assets/theme';
import { useTheme } from '@/context/theme';

import { Touchable } from '../Touchable';

type Props = {
  background?: ColorName;
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Card({ background = 'surface', children, onPress, style }: Props): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors[background], boxShadow: `0 2px 8px ${colors.shadow}` },
    style,
  ];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: metrics.radius, gap: metrics.gap, padding: metrics.cardPadding },
});
