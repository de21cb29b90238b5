import type { StyleProp, ViewStyle } from 'react-native';

import { type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_TIMING } from '@/assets/theme';

type Props = { children?: ReactNode; offsetY?: number; style?: StyleProp<ViewStyle> };

/** Fades its children in on mount while they rise by offsetY points. */
export function Reveal({ children, offsetY = 12, style }: Props): ReactNode {
  const progress = useSharedValue(0);
  const revealStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));

  useEffect(() => progress.set(withTiming(1, MOTION_TIMING)), [progress]);

  return <Animated.View style={[style, revealStyle]}>{children}</Animated.View>;
}
