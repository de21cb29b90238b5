import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/molecules';
import { announceSuccess, GuardedSheet, MutationButton } from '@/components/organisms';
import { type MemberDetail, memberFormSchema } from '@/domain/team';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useUpdateMember } from '@/hooks/team/useMember';
import { formatMoney } from '@/i18n/format';

type Props = { member: MemberDetail; onClose: () => void };

export function MemberSheet({ member, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const mutation = useUpdateMember(member.id);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      displayName: member.displayName,
      hourlyRateCents: member.hourlyRateCents === null ? '' : formatMoney(member.hourlyRateCents),
    },
    resolver: zodResolver(memberFormSchema),
  });

  const submitForm = handleSubmit((patch) =>
    mutation.mutate(patch, {
      onSuccess() {
        announceSuccess(t('team.member.saved'));
        onClose();
      },
    }),
  );

  return (
    <GuardedSheet
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      title={t('team.member.edit')}
    >
      <FormTextField
        autoCapitalize="words"
        autoCorrect={false}
        control={control}
        label={t('team.name')}
        name="displayName"
      />
      <FormTextField
        control={control}
        hint={t('team.member.costRateHint')}
        inputMode="decimal"
        label={t('team.member.costRateField')}
        name="hourlyRateCents"
      />
      <MutationButton
        isConnected={isConnected}
        label={t('common.save')}
        mutation={mutation}
        onPress={() => void submitForm()}
      />
    </GuardedSheet>
  );
}
