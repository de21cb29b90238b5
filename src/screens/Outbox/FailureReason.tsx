import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules';
import { translateError } from '@/i18n/errors';

type Props = { errorCode: string };

export function FailureReason({ errorCode }: Props): ReactNode {
  const { t } = useTranslation();
  const reason = errorCode === 'no_access' ? t('sync.noAccessReason') : translateError(errorCode);
  const needsManager = ['case_archived', 'case_closed', 'no_access'].includes(errorCode);
  return (
    <Notice message={needsManager ? `${reason} ${t('sync.askManager')}` : reason} tone="danger" />
  );
}
