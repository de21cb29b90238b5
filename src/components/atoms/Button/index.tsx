import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { metrics, MOTION_TIMING } from '@/assets/theme';
import { useTheme } from '@/context/theme';

import { Decoration } from '../Decoration';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

type Props = {
  disabled?: boolean;
  /** Shares a wrapping Row with other buttons. */
  grow?: boolean;
  icon?: LucideIcon;
  label: string;
  loading?: boolean;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
};

const VARIANTS = {
  danger: { background: 'dangerSoft', foreground: 'danger' },
  hero: { background: 'onHero', foreground: 'hero' },
  heroSoft: { background: 'heroSoft', foreground: 'onHero' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  soft: { background: 'primarySoft', foreground: 'primary' },
  text: { background: 'transparent', foreground: 'primary' },
} as const;

export function Button({
  disabled,
  grow,
  icon,
  label,
  loading = false,
  onPress,
  variant = 'primary',
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[grow && styles.grow, scaleStyle]}>
      <Touchable
        aria-busy={loading}
        disabled={loading || disabled}
        onPress={() => onPress()}
        onPressIn={() => scale.set(withTiming(0.98, MOTION_TIMING))}
        onPressOut={() => scale.set(withTiming(1, MOTION_TIMING))}
        style={[
          styles.button,
          variant === 'text' && styles.textButton,
          { backgroundColor: colors[background] },
        ]}
      >
        {loading ? (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        ) : (
          icon && (
            <Decoration>
              <Icon color={foreground} glyph={icon} />
            </Decoration>
          )
        )}
        <Typography
          centered
          color={foreground}
          variant={variant === 'text' ? 'captionStrong' : 'strong'}
        >
          {label}
        </Typography>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: metrics.radius,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: metrics.buttonHeight,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  grow: { flexGrow: 1, maxWidth: '100%', minWidth: '42%' },
  textButton: {
    minHeight: metrics.touchTarget,
    minWidth: metrics.touchTarget,
    paddingHorizontal: 0,
  },
});
