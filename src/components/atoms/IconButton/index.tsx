import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { ActivityIndicator, StyleSheet } from 'react-native';

import { metrics } from '@/assets/theme';
import { useTheme } from '@/context/theme';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = {
  disabled?: boolean;
  icon: LucideIcon;
  label: string;
  loading?: boolean;
  onPress: () => void;
  variant?: keyof typeof ICON_STYLES;
};

const ICON_STYLES = {
  plain: { color: 'text', size: 24 },
  /** A secondary action inside a card. */
  row: { color: 'muted', size: 20 },
  soft: { color: 'primary', size: 20 },
} as const;

export function IconButton({
  disabled,
  icon,
  label,
  loading = false,
  onPress,
  variant = 'plain',
}: Props): ReactNode {
  const { colors } = useTheme();
  const isSoft = variant === 'soft';
  return (
    <Touchable
      aria-label={label}
      disabled={loading || disabled}
      onPress={() => onPress()}
      style={[styles.button, isSoft && { backgroundColor: colors.primarySoft }]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon glyph={icon} {...ICON_STYLES[variant]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: 12,
    height: metrics.touchTarget,
    justifyContent: 'center',
    width: metrics.touchTarget,
  },
});
