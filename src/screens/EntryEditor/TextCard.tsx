import { type ReactNode, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, FieldError, Input, Typography } from '@/components/atoms';
import { useTheme } from '@/context/theme';
import { type EntryFormValues, MAX_ENTRY_TEXT_LENGTH } from '@/domain/entryForm';
import { countCodePoints } from '@/domain/text';

type Props = { autoFocus: boolean };

const COUNTER_THRESHOLD = 9000;

// The input has no maxLength, which would silently cut off pasted text.
export function TextCard({ autoFocus }: Props): ReactNode {
  const { i18n, t } = useTranslation();
  const { colors } = useTheme();
  const {
    field: { onChange, ref, value },
    fieldState: { error },
  } = useController<EntryFormValues, 'text'>({ name: 'text' });
  const [isFocused, setIsFocused] = useState(false);
  // toLocaleString would create a formatter on every keystroke.
  const numberFormat = useMemo(() => new Intl.NumberFormat(i18n.language), [i18n.language]);
  const characterCount = countCodePoints(value);
  const restingColor = isFocused ? colors.primary : colors.surface;

  return (
    <Column gap={6}>
      <Card style={[styles.card, { borderColor: error ? colors.danger : restingColor }]}>
        <Typography aria-hidden color="muted" variant="caption">
          {t('entries.text')}
        </Typography>
        <Input
          aria-label={t('entries.text')}
          autoFocus={autoFocus}
          multiline
          onBlur={() => setIsFocused(false)}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          placeholder={t('entries.textPlaceholder')}
          ref={ref}
          style={styles.input}
          value={value}
        />
        {characterCount >= COUNTER_THRESHOLD && (
          <Typography
            color={characterCount > MAX_ENTRY_TEXT_LENGTH ? 'danger' : 'muted'}
            tabular
            variant="caption"
          >
            {t('entries.characterCount', {
              limit: numberFormat.format(MAX_ENTRY_TEXT_LENGTH),
              used: numberFormat.format(characterCount),
            })}
          </Typography>
        )}
      </Card>
      <FieldError code={error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, gap: 6, padding: 14 },
  input: { minHeight: 120 },
});
