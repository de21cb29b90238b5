import { type ReactNode, useMemo } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EntryFormValues } from '@/domain/entryForm';

import { Column, Row } from '@/components/atoms';
import { DateTimeField } from '@/components/molecules';
import { SelectField } from '@/components/organisms';
import { getCurrentDate } from '@/domain/calendar';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

export function VisitFields(): ReactNode {
  const { t } = useTranslation();
  const { cases } = useWorkingSet();
  const { control, setValue } = useFormContext<EntryFormValues>();
  const caseId = useController({ control, name: 'caseId' });
  const date = useController({ control, name: 'date' });
  const startTime = useController({ control, name: 'startTime' });
  const selectedCaseId = caseId.field.value;
  const caseOptions = useMemo(
    () =>
      cases
        .filter(({ id, status }) => status === 'active' || id === selectedCaseId)
        .map(({ clientRef, id, name }) => ({ hint: clientRef, label: name, value: id })),
    [cases, selectedCaseId],
  );

  function changeCase(nextCaseId: string): void {
    caseId.field.onChange(nextCaseId);
    setValue('appointmentId', null);
    setValue('goalId', null);
  }

  return (
    <>
      <SelectField
        errorCode={caseId.fieldState.error?.message}
        label={t('entries.case')}
        onChange={changeCase}
        options={caseOptions}
        value={selectedCaseId}
      />
      <Row align="flex-start" wrap>
        <Column style={styles.date}>
          <DateTimeField
            errorCode={date.fieldState.error?.message}
            label={t('entries.date')}
            maximumDate={getCurrentDate()}
            mode="date"
            onChange={date.field.onChange}
            value={date.field.value}
          />
        </Column>
        <Column style={styles.time}>
          <DateTimeField
            label={t('entries.startTime')}
            mode="time"
            onChange={startTime.field.onChange}
            value={startTime.field.value}
          />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexBasis: 160, flexGrow: 1 },
  time: { flexBasis: 110, flexGrow: 1 },
});
