import type { ReactNode } from 'react';

import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryFormValues } from '@/domain/entryForm';

import { Chip, Column, Row, Typography } from '@/components/atoms';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

export function GoalChips(): ReactNode {
  const { t } = useTranslation();
  const { casesById } = useWorkingSet();
  const { control, setValue } = useFormContext<EntryFormValues>();
  const [caseId, goalId] = useWatch({ control, name: ['caseId', 'goalId'] });
  const goals =
    casesById.get(caseId)?.goals.filter(({ achieved, id }) => !achieved || id === goalId) ?? [];

  if (goals.length === 0) {
    return null;
  }
  return (
    <Column gap={8}>
      <Typography color="muted" variant="caption">
        {t('entries.goal')}
      </Typography>
      <Row gap={6} wrap>
        {goals.map(({ id, text }) => (
          <Chip
            key={id}
            label={text}
            onPress={() => setValue('goalId', id === goalId ? null : id)}
            selected={id === goalId}
          />
        ))}
      </Row>
    </Column>
  );
}
