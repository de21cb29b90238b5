import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/domain/types';
import type { ScreenProps } from '@/navigation/types';

import { Avatar, Column, IconButton, Row } from '@/components/atoms';
import { CardSegment, ListRow, SearchField, StackHeader, StatePanel } from '@/components/molecules';
import { loadNextPage, PagingFooter, QueryFallback } from '@/components/organisms';
import { ListScreen } from '@/components/templates';
import { toLocalDate } from '@/domain/calendar';
import { useArchive } from '@/hooks/cases/useArchive';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { formatDate } from '@/i18n/format';

import { StatusChangeSheet } from '../CaseDetail/StatusChangeSheet';

type ArchivedCase = Schemas['ArchivedCaseResponse'];

export function ArchiveScreen({ navigation, route }: ScreenProps<'Archive'>): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const [searchText, setSearchText] = useState(route.params.searchText ?? '');
  const [caseToRestore, setCaseToRestore] = useState<ArchivedCase>();
  const { cases, isFiltered, query } = useArchive(searchText);

  function describeCase({ clientRef, closedAt }: ArchivedCase): string {
    return closedAt
      ? `${clientRef}\n${t('cases.archive.closedOn', { date: formatDate(toLocalDate(closedAt)) })}`
      : clientRef;
  }

  const emptyPanel = isFiltered ? (
    <StatePanel icon={SearchX} message={t('cases.noMatchesHint')} title={t('common.noMatches')} />
  ) : (
    <StatePanel
      icon={Archive}
      message={t('cases.archive.emptyHint')}
      title={t('cases.archive.emptyTitle')}
    />
  );

  return (
    <>
      <ListScreen
        data={cases}
        emptyState={query.data ? emptyPanel : <QueryFallback query={query} />}
        header={<StackHeader title={t('cases.archive.title')} />}
        keyExtractor={({ id }) => id}
        listFooter={cases.length > 0 && <PagingFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        refresh={refresh}
        renderItem={({ index, item }) => (
          <CardSegment index={index} rowCount={cases.length}>
            <Row>
              <Column grow>
                <ListRow
                  leading={<Avatar name={item.name} />}
                  onPress={() => navigation.navigate('CaseDetail', { caseId: item.id })}
                  subtitle={describeCase(item)}
                  title={item.name}
                  trailing={null}
                />
              </Column>
              <IconButton
                icon={ArchiveRestore}
                label={t('cases.archive.restore', { name: item.name })}
                onPress={() => setCaseToRestore(item)}
                variant="soft"
              />
            </Row>
          </CardSegment>
        )}
      >
        <SearchField
          onChange={setSearchText}
          placeholder={t('cases.searchPlaceholder')}
          value={searchText}
        />
      </ListScreen>
      {caseToRestore && (
        <StatusChangeSheet
          caseFile={caseToRestore}
          change="restore"
          onClose={() => setCaseToRestore(undefined)}
        />
      )}
    </>
  );
}
