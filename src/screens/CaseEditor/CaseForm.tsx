import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CaseFile } from '@/domain/types';

import { FieldError } from '@/components/atoms';
import { FormTextField, Notice, StackHeader } from '@/components/molecules';
import { MutationButton } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import {
  BLANK_CASE_VALUES,
  type CaseContent,
  caseFormSchema,
  extractCaseContent,
} from '@/domain/caseForm';
import { findRemovedMemberIds } from '@/domain/cases';
import { useIsConnected } from '@/hooks/sync/useIsConnected';

import { WelfareOfficeField } from '../WelfareOffices/WelfareOfficeField';
import { buildFormValues } from './formValues';
import { GoalFields } from './GoalFields';
import { HelpTypeField } from './HelpTypeField';
import { MemberFields } from './MemberFields';
import { MergeSheet } from './MergeSheet';
import { PeriodFields } from './PeriodFields';
import { UnassignSheet } from './UnassignSheet';
import { useCaseSubmission } from './useCaseSubmission';

type Props = { initialCase?: CaseFile };

export function CaseForm({ initialCase }: Props): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: initialCase
      ? buildFormValues(extractCaseContent(initialCase))
      : BLANK_CASE_VALUES,
    resolver: zodResolver(caseFormSchema),
  });
  const { baseCase, conflict, mutation, saveContent, setBaseCase } = useCaseSubmission(
    initialCase,
    formState.isDirty,
  );
  const [unconfirmedContent, setUnconfirmedContent] = useState<CaseContent>();

  function submitContent(content: CaseContent): void {
    if (baseCase && findRemovedMemberIds(baseCase, content).length > 0) {
      setUnconfirmedContent(content);
    } else {
      saveContent(content);
    }
  }

  return (
    <ScrollScreen
      footer={
        <>
          {baseCase !== initialCase && <Notice message={t('cases.merge.applied')} />}
          {Object.keys(formState.errors).length > 0 && <FieldError code="case_incomplete" />}
          <MutationButton
            isConnected={isConnected}
            label={t('cases.editor.save')}
            mutation={mutation}
            onPress={() => void handleSubmit(submitContent)()}
          />
        </>
      }
      header={
        <StackHeader title={t(initialCase ? 'cases.editor.editTitle' : 'cases.editor.newTitle')} />
      }
    >
      <FormTextField
        autoCapitalize="words"
        autoCorrect={false}
        control={control}
        label={t('cases.fields.name')}
        name="name"
      />
      <FormTextField
        autoCapitalize="characters"
        autoCorrect={false}
        control={control}
        label={t('cases.fields.clientRef')}
        name="clientRef"
      />
      <HelpTypeField control={control} />
      <Controller
        control={control}
        name="welfareOfficeId"
        render={({ field, fieldState }) => (
          <WelfareOfficeField
            errorCode={fieldState.error?.message}
            onChange={field.onChange}
            value={field.value}
          />
        )}
      />
      <MemberFields baseCase={baseCase} control={control} />
      <PeriodFields control={control} />
      <GoalFields control={control} />
      {baseCase && unconfirmedContent && (
        <UnassignSheet
          caseId={baseCase.id}
          memberIds={findRemovedMemberIds(baseCase, unconfirmedContent)}
          onClose={() => setUnconfirmedContent(undefined)}
          onConfirm={() => {
            setUnconfirmedContent(undefined);
            saveContent(unconfirmedContent);
          }}
        />
      )}
      {conflict && (
        <MergeSheet
          onClose={mutation.reset}
          onMerge={(content) => {
            reset(buildFormValues(content), { keepDefaultValues: true });
            setBaseCase(conflict.currentCase);
            mutation.reset();
          }}
          versions={conflict.versions}
        />
      )}
    </ScrollScreen>
  );
}
