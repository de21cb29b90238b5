import { type ComponentProps, type ReactNode, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EntryFormValues } from '@/domain/entryForm';

import { Card, Column, FieldError, Input, Typography } from '@/components/atoms';
import { useTheme } from '@/context/theme';

import { CharacterCounter } from './CharacterCounter';

type Props = { autoFocus: boolean };

/** A separate component, so that a keystroke does not render the card. */
function ControlledInput(props: ComponentProps<typeof Input>): ReactNode {
  const {
    field: { onChange, ref, value },
  } = useController<EntryFormValues, 'text'>({ name: 'text' });
  return <Input onChangeText={onChange} ref={ref} value={value} {...props} />;
}

// The input has no maxLength, which would silently cut off pasted text.
export function TextCard({ autoFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const error = useFormState<EntryFormValues>({ name: 'text' }).errors.text;
  const [isFocused, setIsFocused] = useState(false);
  const restingColor = isFocused ? colors.primary : colors.surface;

  return (
    <Column gap={6}>
      <Card style={[styles.card, { borderColor: error ? colors.danger : restingColor }]}>
        <Typography aria-hidden color="muted" variant="caption">
          {t('entries.text')}
        </Typography>
        <ControlledInput
          aria-label={t('entries.text')}
          autoFocus={autoFocus}
          multiline
          onBlur={() => setIsFocused(false)}
          onFocus={() => setIsFocused(true)}
          placeholder={t('entries.textPlaceholder')}
          style={styles.input}
        />
        <CharacterCounter />
      </Card>
      <FieldError code={error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, gap: 6, padding: 14 },
  input: { minHeight: 120 },
});
