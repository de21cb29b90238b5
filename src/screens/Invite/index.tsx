import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { Column, Typography } from '@/components/atoms';
import { FormTextField, Notice, SegmentedControl, StackHeader } from '@/components/molecules';
import { MutationButton } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { canManageRole, findMemberByName, inviteFormSchema, ROLES } from '@/domain/team';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useCreateInvite } from '@/hooks/team/useTeam';
import { useDiscardGuard } from '@/navigation/useDiscardGuard';

export function InviteScreen({ navigation }: ScreenProps<'Invite'>): ReactNode {
  const { t } = useTranslation();
  const { members, user } = useWorkingSet();
  const isConnected = useIsConnected();
  const mutation = useCreateInvite();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { displayName: '', role: 'worker' as const, targetWeeklyMinutes: '' },
    resolver: zodResolver(inviteFormSchema),
  });
  const { field: roleField } = useController({ control, name: 'role' });
  const existingMember = findMemberByName(members, useWatch({ control, name: 'displayName' }));
  const markSaved = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((request) =>
    mutation.mutate(request, {
      onSuccess(signInCode) {
        markSaved();
        navigation.replace('SignInCode', { displayName: request.displayName, signInCode });
      },
    }),
  );

  return (
    <ScrollScreen
      footer={
        <MutationButton
          icon={QrCode}
          isConnected={isConnected}
          label={t('team.invite.submit')}
          mutation={mutation}
          onPress={() => void submitForm()}
        />
      }
      header={<StackHeader title={t('team.invite.title')} />}
    >
      <Notice icon={QrCode} message={t('team.invite.hint')} />
      <FormTextField
        autoCapitalize="words"
        autoCorrect={false}
        control={control}
        label={t('team.name')}
        name="displayName"
        placeholder={t('team.namePlaceholder')}
      />
      {existingMember && !mutation.isPending && !mutation.isSuccess && (
        <Notice
          action={{
            label: t('team.invite.openMember'),
            onPress: () => navigation.navigate('MemberDetail', { userId: existingMember.id }),
          }}
          message={t('team.invite.duplicate', { name: existingMember.displayName })}
          tone="warning"
        />
      )}
      <Column gap={6}>
        <Typography aria-hidden color="muted" variant="caption">
          {t('team.role.label')}
        </Typography>
        <SegmentedControl
          label={t('team.role.label')}
          onChange={roleField.onChange}
          options={ROLES.filter((role) => canManageRole(user.role, role)).map((role) => ({
            label: t(`common.roles.${role}`),
            value: role,
          }))}
          value={roleField.value}
        />
        <Typography color="muted" variant="caption">
          {t(`team.role.hints.${roleField.value}`)}
        </Typography>
      </Column>
      <FormTextField
        control={control}
        hint={t('team.invite.targetHint')}
        keyboardType="numbers-and-punctuation"
        label={t('team.targets.weeklyHours')}
        name="targetWeeklyMinutes"
        placeholder={t('team.targets.weeklyHoursPlaceholder')}
      />
    </ScrollScreen>
  );
}
