import Archive from 'lucide-react-native/icons/archive';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseFile } from '@/domain/types';

import { IconButton } from '@/components/atoms';
import { SearchField, SegmentedControl, TabHeader } from '@/components/molecules';
import { CaseCard } from '@/components/organisms';
import { ListScreen } from '@/components/templates';
import { toLocalDate } from '@/domain/calendar';
import { useCaseSearch } from '@/hooks/cases/useCaseSearch';
import { useNow } from '@/hooks/device/useNow';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { NoCasesPanel, NoMatchesPanel } from './EmptyPanels';

const FILTERS = ['active', 'closed'] as const;

export function CasesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { cases, isManager } = useWorkingSet();
  const refresh = useRefresh();
  const today = toLocalDate(useNow());
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('active');
  const matches = useCaseSearch(searchText);
  const hasClosedCases = cases.some(({ status }) => status === 'closed');
  const otherFilter = filter === 'active' ? 'closed' : 'active';
  // A new function would render every mounted row on each keystroke in the search field.
  const renderCase = useCallback(
    ({ item }: { item: CaseFile }) => (
      <CaseCard
        caseFile={item}
        date={today}
        onPress={() => navigation.navigate('CaseDetail', { caseId: item.id })}
      />
    ),
    [navigation, today],
  );

  if (filter === 'closed' && !hasClosedCases) {
    setFilter('active');
  }

  return (
    <ListScreen
      data={matches[filter]}
      emptyState={
        searchText.trim() === '' ? (
          <NoCasesPanel />
        ) : (
          <NoMatchesPanel
            filterAction={
              matches[otherFilter].length > 0
                ? {
                    label: t(`cases.showFilter.${otherFilter}`),
                    onPress: () => setFilter(otherFilter),
                  }
                : undefined
            }
            searchText={searchText}
          />
        )
      }
      floatingAction={
        isManager
          ? {
              label: t('cases.editor.newTitle'),
              onPress: () => navigation.navigate('CaseEditor', {}),
            }
          : undefined
      }
      header={
        <TabHeader
          title={t('common.tabs.Cases')}
          trailing={
            isManager && (
              <IconButton
                icon={Archive}
                label={t('cases.archive.title')}
                onPress={() => navigation.navigate('Archive', {})}
                variant="soft"
              />
            )
          }
        />
      }
      keyExtractor={({ id }) => id}
      refresh={refresh}
      renderItem={renderCase}
      spaced
    >
      {(cases.length > 0 || searchText !== '') && (
        <SearchField
          onChange={setSearchText}
          placeholder={t('cases.searchPlaceholder')}
          value={searchText}
        />
      )}
      {hasClosedCases && (
        <SegmentedControl
          label={t('cases.filterLabel')}
          onChange={setFilter}
          options={FILTERS.map((value) => ({ label: t(`cases.filters.${value}`), value }))}
          value={filter}
        />
      )}
    </ListScreen>
  );
}
