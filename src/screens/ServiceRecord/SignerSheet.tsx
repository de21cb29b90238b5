import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import Signature from 'lucide-react-native/icons/signature';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms';
import { FormTextField, Notice, Sheet } from '@/components/molecules';
import { signerFormSchema } from '@/domain/serviceRecords';

type Props = { onClose: () => void; onSubmit: (signerName: string) => void };

function SignerForm({ onSubmit }: Pick<Props, 'onSubmit'>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { signerName: '' },
    resolver: zodResolver(signerFormSchema),
  });
  const submitForm = handleSubmit(({ signerName }) => onSubmit(signerName));
  return (
    <>
      <FormTextField
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        control={control}
        enterKeyHint="go"
        label={t('serviceRecords.signerName')}
        name="signerName"
        onSubmitEditing={() => void submitForm()}
      />
      <Notice icon={Lock} message={t('serviceRecords.lockHint')} />
      <Button
        icon={Signature}
        label={t('serviceRecords.openPad')}
        onPress={() => void submitForm()}
      />
    </>
  );
}

/** Asks for the name before the pad opens, so that the keyboard never covers the pad. */
export function SignerSheet({ onClose, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose} title={t('serviceRecords.signerTitle')}>
      <SignerForm onSubmit={onSubmit} />
    </Sheet>
  );
}
