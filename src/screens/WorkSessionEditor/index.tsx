import { zodResolver } from '@hookform/resolvers/zod';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { ScreenProps } from '@/navigation/types';

import { Button, FieldError } from '@/components/atoms';
import { FormTextField, MemberLabel, Notice, StackHeader } from '@/components/molecules';
import { announceFailure, announceSuccess } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { useConfirm } from '@/context/overlay';
import { getCurrentDate } from '@/domain/calendar';
import { getErrorCode } from '@/domain/errors';
import {
  buildWorkSessionValues,
  correctionReasonSchema,
  workSessionFormSchema,
  type WorkSessionFormValues,
} from '@/domain/workSessionForm';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useSessionCorrection } from '@/hooks/time/useSessionCorrection';
import { useViewedMember } from '@/hooks/time/useViewedMember';
import { useDiscardGuard } from '@/navigation/useDiscardGuard';

import { BreakCards, SessionCard } from './TimeFields';

export function WorkSessionEditorScreen({
  navigation,
  route,
}: ScreenProps<'WorkSessionEditor'>): ReactNode {
  const { date, session, userId } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isConnected = useIsConnected();
  const member = useViewedMember(userId);
  // A fixed id makes a repeated save idempotent.
  const [workSessionId] = useState(() => session?.id ?? generateUuid());
  const { removeMutation, saveMutation } = useSessionCorrection(member.id, workSessionId);
  const form = useForm<WorkSessionFormValues>({
    defaultValues: buildWorkSessionValues(session, date ?? getCurrentDate()),
    resolver: zodResolver(workSessionFormSchema),
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  function closeEditor(message: string): void {
    markSaved();
    announceSuccess(message);
    navigation.goBack();
  }

  function submitSession(values: WorkSessionFormValues): void {
    saveMutation.mutate(values, { onSuccess: () => closeEditor(t('time.editor.saved')) });
  }

  async function confirmRemoval(): Promise<void> {
    if (!(await form.trigger('reason', { shouldFocus: true }))) {
      return;
    }
    const isConfirmed = await confirm({
      confirmLabel: t('common.remove'),
      isDestructive: true,
      message: t('time.editor.removeMessage'),
      title: t('time.editor.removeTitle'),
    });
    if (isConfirmed) {
      removeMutation.mutate(correctionReasonSchema.parse(form.getValues('reason')), {
        onError: announceFailure,
        onSuccess: () => closeEditor(t('time.editor.removed')),
      });
    }
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        footer={
          <>
            {!isConnected && <Notice icon={CloudOff} message={t('common.needsConnection')} />}
            {saveMutation.error && <FieldError code={getErrorCode(saveMutation.error)} />}
            <Button
              disabled={!isConnected || removeMutation.isPending}
              label={t('common.save')}
              loading={saveMutation.isPending || saveMutation.isSuccess}
              onPress={() => void form.handleSubmit(submitSession)()}
            />
          </>
        }
        header={
          <StackHeader
            title={t(session ? 'time.editor.correctTitle' : 'time.account.addSession')}
          />
        }
      >
        <MemberLabel name={member.otherName} />
        <SessionCard />
        <BreakCards />
        <FormTextField
          control={form.control}
          hint={t('time.editor.reasonHint')}
          label={t('time.editor.reason')}
          multiline
          name="reason"
          placeholder={t('time.editor.reasonPlaceholder')}
        />
        {session && !session.isPending && (
          <Button
            disabled={!isConnected || saveMutation.isPending}
            icon={Trash}
            label={t('time.editor.remove')}
            loading={removeMutation.isPending}
            onPress={() => void confirmRemoval()}
            variant="danger"
          />
        )}
      </ScrollScreen>
    </FormProvider>
  );
}
