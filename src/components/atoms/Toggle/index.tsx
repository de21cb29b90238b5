import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { metrics, MOTION_TIMING } from '@/assets/theme';
import { useTheme } from '@/context/theme';

import { Touchable } from '../Touchable';

type Props = {
  disabled?: boolean;
  label: string;
  onChange: (value: boolean) => void;
  value: boolean;
};

export function Toggle({ disabled, label, onChange, value }: Props): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, MOTION_TIMING) }],
  }));
  return (
    <Touchable
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      role="switch"
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.control }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.paper }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: metrics.touchTarget },
  thumb: { borderRadius: 12, height: 24, width: 24 },
  track: { borderRadius: 15, padding: 3, width: 50 },
});
