import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { Button } from '@/components/atoms';
import { FormTextField, Notice, StackHeader } from '@/components/molecules';
import { announceSuccess, MutationButton } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { formatPosition } from '@/domain/coordinates';
import { DEFAULT_RADIUS_M, siteFormSchema } from '@/domain/sites';
import { usePermission } from '@/hooks/device/usePermission';
import { usePosition } from '@/hooks/device/usePosition';
import { useSaveSite } from '@/hooks/organisation/useSites';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useDiscardGuard } from '@/navigation/useDiscardGuard';

export function SiteEditorScreen({ navigation, route }: ScreenProps<'SiteEditor'>): ReactNode {
  const { t } = useTranslation();
  const { site } = route.params;
  const isConnected = useIsConnected();
  const mutation = useSaveSite(site?.id);
  const { requestPosition, status } = usePosition();
  const { openSettings } = usePermission('location');
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: {
      name: site?.name ?? '',
      position: site ? formatPosition(site) : '',
      radiusM: String(site?.radiusM ?? DEFAULT_RADIUS_M),
    },
    resolver: zodResolver(siteFormSchema),
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  async function fillPosition(): Promise<void> {
    const position = await requestPosition();
    if (position) {
      setValue('position', formatPosition(position), { shouldDirty: true, shouldValidate: true });
    }
  }

  const submitForm = handleSubmit(({ position, ...fields }) =>
    mutation.mutate(
      { ...fields, ...position },
      {
        onSuccess({ id }) {
          markSaved();
          announceSuccess(t('organisation.sites.saved'));
          navigation.popTo('SiteDetail', { siteId: id });
        },
      },
    ),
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
      header={
        <StackHeader title={t(site ? 'organisation.sites.edit' : 'organisation.sites.newTitle')} />
      }
    >
      <FormTextField
        control={control}
        label={t('organisation.sites.name')}
        name="name"
        placeholder={t('organisation.sites.namePlaceholder')}
      />
      <Button
        icon={LocateFixed}
        label={t('organisation.sites.useLocation')}
        loading={status === 'locating'}
        onPress={() => void fillPosition()}
        variant="soft"
      />
      {status === 'unavailable' && (
        <Notice message={t('organisation.sites.locationUnavailable')} tone="warning" />
      )}
      {status === 'denied' && (
        <Notice
          action={{ label: t('common.openSettings'), onPress: openSettings }}
          message={t('organisation.sites.locationDenied')}
          tone="warning"
        />
      )}
      <FormTextField
        autoCorrect={false}
        control={control}
        hint={t('organisation.sites.positionHint')}
        keyboardType="numbers-and-punctuation"
        label={t('organisation.sites.position')}
        name="position"
      />
      <FormTextField
        control={control}
        hint={t('organisation.sites.radiusHint')}
        inputMode="numeric"
        label={t('organisation.sites.radius')}
        name="radiusM"
      />
    </ScrollScreen>
  );
}
