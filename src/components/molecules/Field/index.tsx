import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Column, FieldError, Typography } from '@/components/atoms';
import { useTheme } from '@/context/theme';

export type FieldProps = { errorCode?: string; hint?: string; label: string };

type Props = FieldProps & { children: ReactNode; focused?: boolean };

/** The label, frame, hint and error around a form control. */
export function Field({ children, errorCode, focused, hint, label }: Props): ReactNode {
  const { colors } = useTheme();
  const restingColor = focused ? colors.primary : colors.border;
  return (
    <Column gap={6}>
      <Typography aria-hidden color="muted" variant="caption">
        {label}
      </Typography>
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: errorCode ? colors.danger : restingColor,
          },
        ]}
      >
        {children}
      </View>
      <FieldError code={errorCode} />
      {hint && !errorCode ? (
        <Typography color="muted" style={styles.hint} variant="caption">
          {hint}
        </Typography>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 14, borderWidth: 1.5 },
  // Keeps the hint apart from the next field's label, which looks the same.
  hint: { marginBottom: 6 },
});
