import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CaseFile } from '@/domain/types';

import { Button } from '@/components/atoms';
import { PickerField } from '@/components/molecules';
import { OptionSheet, SelectField } from '@/components/organisms';
import { joinMemberNames, listMemberIds } from '@/domain/cases';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

import type { CaseFormControl } from './formValues';

type Props = { baseCase: CaseFile | undefined; control: CaseFormControl };

export function MemberFields({ baseCase, control }: Props): ReactNode {
  const { t } = useTranslation();
  const { members, membersById } = useWorkingSet();
  const [isOpen, setIsOpen] = useState(false);
  const lead = useController({ control, name: 'caseLeadId' });
  const workers = useController({ control, name: 'assignedWorkerIds' });
  const workerIds = workers.field.value;
  // A deactivated member can stay on a case but cannot be added to one.
  const savedMemberIds = baseCase ? listMemberIds(baseCase) : [];
  const options = members
    .filter(({ active, id }) => active || savedMemberIds.includes(id) || workerIds.includes(id))
    .map(({ active, displayName, id, role }) => ({
      hint: active ? t(`common.roles.${role}`) : t('cases.editor.deactivated'),
      label: displayName,
      value: id,
    }));

  function toggleWorker(workerId: string): void {
    workers.field.onChange(
      workerIds.includes(workerId)
        ? workerIds.filter((id) => id !== workerId)
        : [...workerIds, workerId],
    );
  }

  return (
    <>
      <SelectField
        errorCode={lead.fieldState.error?.message}
        hint={t('cases.editor.caseLeadHint')}
        label={t('cases.fields.caseLeadId')}
        onChange={lead.field.onChange}
        options={options}
        value={lead.field.value}
      />
      <PickerField
        errorCode={workers.fieldState.error?.message}
        label={t('cases.fields.assignedWorkerIds')}
        onPress={() => setIsOpen(true)}
        valueText={joinMemberNames(workerIds, membersById) || undefined}
      />
      {isOpen && (
        <OptionSheet
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
          multiple
          onClose={() => setIsOpen(false)}
          onSelect={toggleWorker}
          options={options}
          selectedValues={workerIds}
          title={t('cases.fields.assignedWorkerIds')}
        />
      )}
    </>
  );
}
