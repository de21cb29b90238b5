import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Input } from '@/components/atoms';

import { Field, type FieldProps } from '../Field';

type Props = ComponentProps<typeof Input> & FieldProps;

export function TextField({ errorCode, hint, label, onBlur, ...inputProps }: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <Field errorCode={errorCode} focused={focused} hint={hint} label={label}>
      <Input
        aria-label={label}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        onFocus={() => setFocused(true)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 49, paddingHorizontal: 14, paddingVertical: 12 },
  multiline: { minHeight: 96 },
});
