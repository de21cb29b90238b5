import type { ComponentProps, ReactNode } from 'react';

import { StyleSheet, TextInput } from 'react-native';

import { textVariants } from '@/assets/theme';
import { useTheme } from '@/context/theme';

type Props = ComponentProps<typeof TextInput>;

/** An unframed, themed text input. The surrounding component shows label and focus. */
export function Input({ multiline, style, ...inputProps }: Props): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      autoComplete="off"
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      multiline={multiline}
      placeholderTextColor={colors.muted}
      // A multiline input grows instead, so that iOS scrolls the screen to follow the caret.
      scrollEnabled={!multiline}
      style={[styles.input, multiline && styles.multiline, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const { fontFamily, fontSize, lineHeight } = textVariants.body;

const styles = StyleSheet.create({
  input: { fontFamily, fontSize, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0, padding: 0 },
  // iOS misaligns a single-line input that has a lineHeight.
  multiline: { lineHeight, textAlignVertical: 'top' },
});
