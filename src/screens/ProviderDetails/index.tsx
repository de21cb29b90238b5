import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, Notice, StackHeader } from '@/components/molecules';
import { announceSuccess, MutationButton, QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { getErrorCode } from '@/domain/errors';
import { formatIban, type Organisation, providerFormSchema } from '@/domain/organisation';
import { useOrganisation, useUpdateOrganisation } from '@/hooks/organisation/useOrganisation';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useDiscardGuard } from '@/navigation/useDiscardGuard';
import { useStackNavigation } from '@/navigation/useStackNavigation';

function ProviderForm({ organisation }: { organisation: Organisation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isConnected = useIsConnected();
  const mutation = useUpdateOrganisation();
  const { control, formState, handleSubmit, setError } = useForm({
    // A refetch updates the untouched fields, so a stale cache never overwrites newer details.
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(providerFormSchema),
    values: {
      address: organisation.address ?? '',
      iban: formatIban(organisation.iban ?? ''),
      name: organisation.name,
      paymentTermDays: String(organisation.paymentTermDays),
      taxNumber: organisation.taxNumber ?? '',
      vatExemptionNote: organisation.vatExemptionNote,
    },
  });
  const markSaved = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);

  const submitForm = handleSubmit((patch) =>
    mutation.mutate(patch, {
      onError(error) {
        if (getErrorCode(error) === 'invalid_iban') {
          mutation.reset();
          setError('iban', { message: 'invalid_iban' }, { shouldFocus: true });
        }
      },
      onSuccess() {
        markSaved();
        announceSuccess(t('organisation.provider.saved'));
        navigation.goBack();
      },
    }),
  );

  return (
    <ScrollScreen
      footer={
        <MutationButton
          isConnected={isConnected}
          label={t('common.save')}
          mutation={mutation}
          onPress={() => void submitForm()}
        />
      }
      header={<StackHeader title={t('organisation.provider.title')} />}
    >
      <Notice message={t('organisation.provider.hint')} />
      <FormTextField
        autoCapitalize="words"
        control={control}
        label={t('organisation.provider.name')}
        name="name"
      />
      <FormTextField
        control={control}
        label={t('organisation.address')}
        multiline
        name="address"
        placeholder={t('organisation.addressPlaceholder')}
      />
      <FormTextField
        autoCorrect={false}
        control={control}
        keyboardType="numbers-and-punctuation"
        label={t('organisation.provider.taxNumber')}
        name="taxNumber"
      />
      <FormTextField
        autoCapitalize="characters"
        autoCorrect={false}
        control={control}
        label={t('organisation.provider.iban')}
        name="iban"
      />
      <FormTextField
        control={control}
        inputMode="numeric"
        label={t('organisation.provider.paymentTerm')}
        name="paymentTermDays"
      />
      <FormTextField
        control={control}
        hint={t('organisation.provider.vatExemptionHint')}
        label={t('organisation.provider.vatExemptionNote')}
        multiline
        name="vatExemptionNote"
      />
    </ScrollScreen>
  );
}

export function ProviderDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOrganisation();
  return query.data ? (
    <ProviderForm organisation={query.data} />
  ) : (
    <ScrollScreen header={<StackHeader title={t('organisation.provider.title')} />}>
      <QueryFallback query={query} skeletonHeights={[76, 120, 76, 76]} />
    </ScrollScreen>
  );
}
