import type { ComponentProps, ReactNode } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Button, FieldError } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { getErrorCode } from '@/domain/errors';

type Props = Pick<ComponentProps<typeof Button>, 'icon' | 'label' | 'onPress'> & {
  isConnected: boolean;
  mutation: { error: Error | null; isPending: boolean; isSuccess: boolean };
};

/** The submit button of a form that needs a connection and closes when mutation succeeds. */
export function MutationButton({ isConnected, mutation, ...buttonProps }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {!isConnected && <Notice icon={CloudOff} message={t('common.needsConnection')} />}
      {mutation.error && <FieldError code={getErrorCode(mutation.error)} />}
      <Button
        {...buttonProps}
        disabled={!isConnected}
        // A second tap can arrive while the form is still closing.
        loading={mutation.isPending || mutation.isSuccess}
      />
    </>
  );
}
