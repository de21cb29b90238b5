import { type ReactNode, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryFormValues } from '@/domain/entryForm';

import {
  Avatar,
  Button,
  Card,
  Column,
  Decoration,
  Divider,
  Row,
  Typography,
} from '@/components/atoms';
import { DurationStepper } from '@/components/molecules';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatDate, formatTimeRange } from '@/i18n/format';

import { PlaceField } from './PlaceField';
import { VisitFields } from './VisitFields';

export function VisitCard(): ReactNode {
  const { t } = useTranslation();
  const { casesById } = useWorkingSet();
  const { control, getValues, setValue } = useFormContext<EntryFormValues>();
  const { errors } = useFormState({ control, name: 'date' });
  const [caseId, date, startTime, durationMinutes] = useWatch({
    control,
    name: ['caseId', 'date', 'startTime', 'durationMinutes'],
  });
  // An appointment supplies case, date and start, so they begin collapsed.
  const [isExpanded, setIsExpanded] = useState(getValues('appointmentId') === null);
  const caseName = casesById.get(caseId)?.name;

  if (errors.date && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <Card>
      {isExpanded || !caseName ? (
        <VisitFields />
      ) : (
        <Row>
          <Decoration>
            <Avatar name={caseName} />
          </Decoration>
          <Column gap={2} grow>
            <Typography variant="strong">{caseName}</Typography>
            <Row gap={0} wrap>
              <Typography
                color="muted"
                variant="caption"
              >{`${formatDate(date, 'weekdayShort')} · `}</Typography>
              <Typography color="muted" variant="caption">
                {formatTimeRange(startTime, durationMinutes)}
              </Typography>
            </Row>
          </Column>
          <Button label={t('common.change')} onPress={() => setIsExpanded(true)} variant="text" />
        </Row>
      )}
      <Divider />
      <DurationStepper
        minutes={durationMinutes}
        onChange={(minutes) => setValue('durationMinutes', minutes)}
      />
      <Divider />
      <PlaceField />
    </Card>
  );
}
