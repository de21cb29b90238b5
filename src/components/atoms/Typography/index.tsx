import type { ReactNode } from 'react';

import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, type TextVariant, textVariants } from '@/assets/theme';
import { useTheme } from '@/context/theme';

type Props = TextProps & {
  centered?: boolean;
  color?: ColorName;
  /** Equal digit widths, for times and amounts in columns. */
  tabular?: boolean;
  variant?: TextVariant;
};

export function Typography({
  centered,
  color = 'text',
  style,
  tabular,
  variant = 'body',
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' || variant === 'title' ? 1.4 : 2}
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  text: { flexShrink: 1, maxWidth: '100%' },
});
