import type { ReactNode } from 'react';

import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitCompare from 'lucide-react-native/icons/git-compare';
import { useTranslation } from 'react-i18next';

import type { SyncState } from '@/domain/types';

import { Pill } from '@/components/atoms';

type Props = { state: SyncState };

const APPEARANCES = {
  conflict: { icon: GitCompare, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
  pending: { icon: CloudUpload, tone: 'primary' },
  synced: { icon: Check, tone: 'success' },
} as const;

export function SyncPill({ state }: Props): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`common.syncStates.${state}`)} {...APPEARANCES[state]} />;
}
