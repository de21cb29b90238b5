import type { ReactNode } from 'react';

import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryFormValues } from '@/domain/entryForm';

import { SelectField, VisitStartFields } from '@/components/organisms';
import { getCurrentDate } from '@/domain/calendar';
import { findLastPlace } from '@/domain/entries';
import { useCaseOptions } from '@/hooks/entries/useCaseOptions';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

export function VisitFields(): ReactNode {
  const { t } = useTranslation();
  const { appointments, entries } = useWorkingSet();
  const { control, getValues, setValue } = useFormContext<EntryFormValues>();
  const caseId = useController({ control, name: 'caseId' });
  const selectedCaseId = caseId.field.value;
  const caseOptions = useCaseOptions(selectedCaseId);

  function changeCase(nextCaseId: string): void {
    const { appointmentId, place } = getValues();
    // A prefilled place can be the previous client's address. A typed one stays.
    const prefilledPlaces = [
      '',
      findLastPlace(entries, selectedCaseId),
      appointments.find(({ id }) => id === appointmentId)?.place,
    ];
    if (prefilledPlaces.includes(place)) {
      setValue('place', findLastPlace(entries, nextCaseId));
    }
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
      <VisitStartFields maximumDate={getCurrentDate()} />
    </>
  );
}
