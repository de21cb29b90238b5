import type { ReactNode } from 'react';

import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/atoms';

export function ConfidentialPill(): ReactNode {
  const { t } = useTranslation();
  return <Pill icon={Lock} label={t('entries.confidential')} tone="danger" />;
}
