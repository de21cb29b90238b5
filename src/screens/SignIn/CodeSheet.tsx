import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms';
import { Sheet, TextField } from '@/components/molecules';

type Props = {
  errorCode: string | undefined;
  isPending: boolean;
  onClose: () => void;
  onSubmit: (code: string) => void;
};

function CodeForm({ errorCode, isPending, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  return (
    <>
      <TextField
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        errorCode={errorCode}
        hint={t('auth.codeHint')}
        label={t('auth.codeLabel')}
        onChangeText={setCode}
        onSubmitEditing={() => onSubmit(code)}
        value={code}
      />
      <Button
        disabled={code.trim() === ''}
        label={t('auth.signIn')}
        loading={isPending}
        onPress={() => onSubmit(code)}
      />
    </>
  );
}

export function CodeSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet onClose={props.onClose} title={t('auth.signIn')}>
      <CodeForm {...props} />
    </Sheet>
  );
}
