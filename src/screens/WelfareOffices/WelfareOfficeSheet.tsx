import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/molecules';
import { announceSuccess, GuardedSheet, MutationButton } from '@/components/organisms';
import { type WelfareOffice, welfareOfficeFormSchema } from '@/domain/organisation';
import { useSaveWelfareOffice } from '@/hooks/organisation/useWelfareOffices';
import { useIsConnected } from '@/hooks/sync/useIsConnected';

type Props = {
  /** Undefined adds an office. */
  office?: WelfareOffice;
  onClose: () => void;
  onSaved?: (officeId: string) => void;
};

export function WelfareOfficeSheet({ office, onClose, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const mutation = useSaveWelfareOffice(office?.id);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      address: office?.address ?? '',
      email: office?.email ?? '',
      name: office?.name ?? '',
    },
    resolver: zodResolver(welfareOfficeFormSchema),
  });

  const submitForm = handleSubmit((request) =>
    mutation.mutate(request, {
      onSuccess({ id }) {
        announceSuccess(t('organisation.offices.saved'));
        onSaved?.(id);
        onClose();
      },
    }),
  );

  return (
    <GuardedSheet
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      title={t(office ? 'organisation.offices.editTitle' : 'organisation.offices.newTitle')}
    >
      <FormTextField
        autoCapitalize="words"
        control={control}
        label={t('organisation.offices.name')}
        name="name"
      />
      <FormTextField
        control={control}
        hint={t('organisation.offices.addressHint')}
        label={t('organisation.address')}
        multiline
        name="address"
        placeholder={t('organisation.addressPlaceholder')}
      />
      <FormTextField
        autoCapitalize="none"
        autoCorrect={false}
        control={control}
        hint={t('organisation.offices.emailHint')}
        inputMode="email"
        label={t('organisation.offices.email')}
        name="email"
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
