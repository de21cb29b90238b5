import type { ReactNode } from 'react';

import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {
  useController,
  useFieldArray,
  useFormContext,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, FieldError, IconButton, Row, Typography } from '@/components/atoms';
import { DateTimeField } from '@/components/molecules';
import { getCurrentDate } from '@/domain/calendar';
import {
  hasAllTimes,
  hasValidBreaks,
  MAX_BREAK_COUNT,
  resolveSessionTimes,
  type WorkSessionFormValues,
} from '@/domain/workSessionForm';
import { calculateNetMinutes } from '@/domain/workSessions';
import { formatHours } from '@/i18n/format';

type FieldProps = {
  hint?: string;
  label: string;
  name: 'date' | `${'' | `breaks.${number}.`}${'endTime' | 'startTime'}`;
};

function SessionField({ name, ...fieldProps }: FieldProps): ReactNode {
  const { control } = useFormContext<WorkSessionFormValues>();
  // The errors of endTime and breaks depend on every other time.
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: ['endTime', 'breaks'] },
  });
  const isDate = name === 'date';
  return (
    <Column style={!isDate && styles.time}>
      <DateTimeField
        {...fieldProps}
        errorCode={fieldState.error?.message}
        maximumDate={isDate ? getCurrentDate() : undefined}
        mode={isDate ? 'date' : 'time'}
        onChange={field.onChange}
        value={field.value}
      />
    </Column>
  );
}

export function SessionCard(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<WorkSessionFormValues>();
  const [breaks, date, endTime, startTime] = useWatch({
    control,
    name: ['breaks', 'date', 'endTime', 'startTime'],
  });
  const values = { breaks, date, endTime, startTime };
  const times = hasAllTimes(values) ? resolveSessionTimes(values) : undefined;
  const endsNextDay = endTime !== '' && endTime < startTime;

  return (
    <Card>
      <SessionField label={t('time.editor.date')} name="date" />
      <Row align="flex-start" wrap>
        <SessionField label={t('time.editor.start')} name="startTime" />
        <SessionField
          hint={endsNextDay ? t('time.editor.nextDay') : undefined}
          label={t('time.editor.end')}
          name="endTime"
        />
      </Row>
      {times && hasValidBreaks(times) && (
        <Row accessible spread wrap>
          <Typography color="muted" variant="caption">
            {t('time.editor.total')}
          </Typography>
          <Typography tabular variant="strong">
            {formatHours(calculateNetMinutes(times, times.end))}
          </Typography>
        </Row>
      )}
    </Card>
  );
}

export function BreakCards(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<WorkSessionFormValues>();
  const { append, fields, remove } = useFieldArray({ control, name: 'breaks' });
  const { errors } = useFormState({ control });

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row spread style={styles.breakHeader}>
            <Typography variant="strong">
              {t('time.editor.breakTitle', { number: index + 1 })}
            </Typography>
            <IconButton
              icon={X}
              label={t('time.editor.removeBreak', { number: index + 1 })}
              onPress={() => remove(index)}
              variant="row"
            />
          </Row>
          <Row align="flex-start" wrap>
            <SessionField label={t('time.editor.breakStart')} name={`breaks.${index}.startTime`} />
            <SessionField label={t('time.editor.breakEnd')} name={`breaks.${index}.endTime`} />
          </Row>
        </Card>
      ))}
      <FieldError code={errors.breaks?.root?.message ?? errors.breaks?.message} />
      {fields.length < MAX_BREAK_COUNT && (
        <Button
          icon={Plus}
          label={t('time.editor.addBreak')}
          onPress={() => append({ endTime: '', startTime: '' }, { shouldFocus: false })}
          variant="soft"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  breakHeader: { marginRight: -10, marginVertical: -10 },
  time: { flexGrow: 1, maxWidth: '100%', minWidth: '46%' },
});
