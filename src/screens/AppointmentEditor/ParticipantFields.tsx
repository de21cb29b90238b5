import type { ReactNode } from 'react';

import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar, FieldError, Row, Typography } from '@/components/atoms';
import { SelectField } from '@/components/organisms';
import { type AppointmentFormValues, selectEligibleWorkers } from '@/domain/appointmentForm';
import { useCaseOptions } from '@/hooks/entries/useCaseOptions';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

/** The case of a saved appointment cannot change. */
type Props = { isCaseFixed: boolean };

export function ParticipantFields({ isCaseFixed }: Props): ReactNode {
  const { t } = useTranslation();
  const { casesById, isManager, members, user } = useWorkingSet();
  const { control } = useFormContext<AppointmentFormValues>();
  const { field: caseField, fieldState: caseState } = useController({ control, name: 'caseId' });
  const { field: workerField, fieldState: workerState } = useController({
    control,
    name: 'workerId',
  });
  const caseOptions = useCaseOptions(caseField.value);
  const caseFile = casesById.get(caseField.value);
  const caseName = caseFile?.name ?? t('entries.unavailableCase');

  function changeCase(nextCaseId: string): void {
    caseField.onChange(nextCaseId);
    const eligibleWorkers = selectEligibleWorkers(members, casesById.get(nextCaseId));
    if (eligibleWorkers.every(({ id }) => id !== workerField.value)) {
      workerField.onChange(user.id);
    }
  }

  return (
    <>
      {isCaseFixed ? (
        <Row>
          <Avatar name={caseName} />
          <Typography variant="strong">{caseName}</Typography>
        </Row>
      ) : (
        <SelectField
          errorCode={caseState.error?.message}
          label={t('entries.case')}
          onChange={changeCase}
          options={caseOptions}
          value={caseField.value}
        />
      )}
      {isManager ? (
        <SelectField
          errorCode={workerState.error?.message}
          label={t('appointments.worker')}
          onChange={workerField.onChange}
          options={selectEligibleWorkers(members, caseFile).map(({ displayName, id, role }) => ({
            hint: t(`common.roles.${role}`),
            label: displayName,
            value: id,
          }))}
          value={workerField.value}
        />
      ) : (
        <FieldError code={workerState.error?.message} />
      )}
    </>
  );
}
