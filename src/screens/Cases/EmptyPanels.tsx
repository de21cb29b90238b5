import type { ReactNode } from 'react';

import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { StatePanel } from '@/components/molecules';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type NoMatchesProps = {
  /** Set if the other status filter has matches. */
  filterAction: { label: string; onPress: () => void } | undefined;
  searchText: string;
};

export function NoCasesPanel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isManager } = useWorkingSet();
  return isManager ? (
    <StatePanel
      action={{
        icon: Plus,
        label: t('cases.create'),
        onPress: () => navigation.navigate('CaseEditor', {}),
      }}
      icon={FolderOpen}
      message={t('cases.emptyManagerHint')}
      title={t('cases.emptyManagerTitle')}
    />
  ) : (
    <StatePanel icon={FolderOpen} message={t('cases.emptyHint')} title={t('cases.emptyTitle')} />
  );
}

export function NoMatchesPanel({ filterAction, searchText }: NoMatchesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isManager } = useWorkingSet();
  const archiveAction = isManager
    ? {
        label: t('cases.archive.search'),
        onPress: () => navigation.navigate('Archive', { searchText }),
      }
    : undefined;
  return (
    <StatePanel
      action={filterAction ?? archiveAction}
      icon={SearchX}
      message={t('cases.noMatchesHint')}
      title={t('common.noMatches')}
    />
  );
}
