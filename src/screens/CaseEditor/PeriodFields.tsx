import type { ReactNode } from 'react';

import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Controller, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Card, IconButton, Row, Typography } from '@/components/atoms';
import { DateTimeField, FormTextField, SectionHeading } from '@/components/molecules';
import { buildNextPeriod, MAX_APPROVAL_PERIODS } from '@/domain/caseForm';

import type { CaseFormControl } from './formValues';

type Props = { control: CaseFormControl };

/** Fits a date at normal text size. Two fields share a row if both get this width. */
const MIN_FIELD_WIDTH = 145;

function PeriodCard({
  control,
  index,
  onRemove,
}: Props & { index: number; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const fieldStyle = [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  const number = index + 1;

  return (
    <Card>
      <Row spread style={styles.heading}>
        <Typography role="heading" variant="strong">
          {t('cases.editor.period', { number })}
        </Typography>
        <IconButton
          icon={X}
          label={t('cases.editor.removePeriod', { number })}
          onPress={onRemove}
          variant="row"
        />
      </Row>
      <Row align="flex-start" gap={10} wrap>
        {(['startDate', 'endDate'] as const).map((name) => (
          <View key={name} style={fieldStyle}>
            <Controller
              control={control}
              name={`approvalPeriods.${index}.${name}`}
              render={({ field, fieldState }) => (
                <DateTimeField
                  errorCode={fieldState.error?.message}
                  label={t(`cases.fields.${name}`)}
                  mode="date"
                  onChange={field.onChange}
                  value={field.value}
                />
              )}
              // A date can cause or resolve an error on another date.
              rules={{ deps: 'approvalPeriods' }}
            />
          </View>
        ))}
        {(['grantedMinutesPerMonth', 'rateCents'] as const).map((name) => (
          <View key={name} style={fieldStyle}>
            <FormTextField
              control={control}
              keyboardType={name === 'rateCents' ? 'decimal-pad' : 'numbers-and-punctuation'}
              label={t(`cases.fields.${name}`)}
              name={`approvalPeriods.${index}.${name}`}
            />
          </View>
        ))}
      </Row>
    </Card>
  );
}

export function PeriodFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { append, fields, remove } = useFieldArray({ control, name: 'approvalPeriods' });
  const periods = useWatch({ control, name: 'approvalPeriods' });
  return (
    <>
      <SectionHeading title={t('cases.fields.approvalPeriods')} />
      <Typography color="muted" variant="caption">
        {t('cases.editor.periodsHint')}
      </Typography>
      {fields.map(({ id }, index) => (
        <PeriodCard control={control} index={index} key={id} onRemove={() => remove(index)} />
      ))}
      <Button
        disabled={fields.length >= MAX_APPROVAL_PERIODS}
        icon={Plus}
        label={t('cases.editor.addPeriod')}
        onPress={() => append(buildNextPeriod(periods.at(-1)), { shouldFocus: false })}
        variant="soft"
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
  heading: { marginBottom: -8, marginRight: -10, marginTop: -10 },
});
