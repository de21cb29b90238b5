import type { ReactNode } from 'react';

import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { StatePanel } from '@/components/molecules';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { title: string };

export function NoCasesPanel({ title }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isManager } = useWorkingSet();
  return isManager ? (
    <StatePanel
      action={{
        icon: Plus,
        label: t('today.createCase'),
        onPress: () => navigation.navigate('CaseEditor', {}),
      }}
      icon={FolderPlus}
      message={t('today.noCasesManagerHint')}
      title={title}
    />
  ) : (
    <StatePanel icon={FolderOpen} message={t('today.noCasesWorkerHint')} title={title} />
  );
}
