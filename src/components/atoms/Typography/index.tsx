import { memo, type ReactNode } from 'react';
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

// As in the system's own styles, text that is already large grows less.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  heading: 1.6,
  title: 1.4,
};

export const Typography = memo(function Typography({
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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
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
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  text: { flexShrink: 1, maxWidth: '100%' },
});
