import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/atoms';
import { type EntryFormValues, MAX_ENTRY_TEXT_LENGTH } from '@/domain/entryForm';
import { countCodePoints } from '@/domain/text';

const COUNTER_THRESHOLD = 9000;

const CounterText = memo(function CounterText({ text }: { text: string }): ReactNode {
  const { i18n, t } = useTranslation();
  // toLocaleString would create a formatter on every keystroke.
  const numberFormat = useMemo(() => new Intl.NumberFormat(i18n.language), [i18n.language]);
  const characterCount = countCodePoints(text);
  if (characterCount < COUNTER_THRESHOLD) {
    return null;
  }
  return (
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
  );
});

/** Appears when the text nears its limit, and updates after the keystroke has been drawn. */
export function CharacterCounter(): ReactNode {
  const text = useWatch<EntryFormValues, 'text'>({ name: 'text' });
  return <CounterText text={useDeferredValue(text)} />;
}
