import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { UsageLevel } from '@/domain/caseHours';

import { MOTION_TIMING } from '@/assets/theme';
import { useTheme } from '@/context/theme';

type Props = { label: string; level?: UsageLevel; percent: number };

const FILL_COLORS = { exhausted: 'danger', normal: 'primary', warning: 'warningFill' } as const;

export const Meter = memo(function Meter({ label, level = 'normal', percent }: Props): ReactNode {
  const { colors } = useTheme();
  const filledPercent = Math.min(Math.round(percent), 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${filledPercent}%`, MOTION_TIMING),
  }));
  return (
    <View
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={filledPercent}
      role="progressbar"
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <Animated.View
        style={[styles.bar, { backgroundColor: colors[FILL_COLORS[level]] }, widthStyle]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { borderRadius: 4, height: 8 },
});
