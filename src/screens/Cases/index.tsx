import type { ReactNode } from 'react';

import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';

import { StatePanel, TabHeader } from '@/components/molecules';
import { CaseCard } from '@/components/organisms';
import { ListScreen } from '@/components/templates';
import { toLocalDate } from '@/domain/calendar';
import { useNow } from '@/hooks/device/useNow';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useStackNavigation } from '@/navigation/useStackNavigation';

export function CasesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { cases } = useWorkingSet();
  const refresh = useRefresh();
  const today = toLocalDate(useNow());

  return (
    <ListScreen
      data={cases.filter(({ status }) => status === 'active')}
      emptyState={
        <StatePanel
          icon={FolderOpen}
          message={t('cases.emptyHint')}
          title={t('cases.emptyTitle')}
        />
      }
      header={<TabHeader title={t('common.tabs.Cases')} />}
      keyExtractor={({ id }) => id}
      refresh={refresh}
      renderItem={({ item }) => (
        <CaseCard
          caseFile={item}
          date={today}
          onPress={() => navigation.navigate('CaseDetail', { caseId: item.id })}
        />
      )}
      spaced
    />
  );
}
