import type { ReactNode } from 'react';

import { CardSegment } from '@/components/molecules';
import { EntryRow, loadNextPage, PagingFooter, QueryFallback } from '@/components/organisms';
import { ListScreen } from '@/components/templates';
import { useCaseEntries } from '@/hooks/entries/useCaseEntries';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = {
  caseId: string;
  children: ReactNode;
  emptyState: ReactNode;
  goalId?: string;
  header: ReactNode;
  /** Shown in place of the entries. The list stays mounted and keeps its scroll position. */
  replacement?: ReactNode;
};

/** The children fill most of the screen, so few rows are visible at first. */
const INITIAL_ROW_COUNT = 2;

/** A screen with children above the paged entries of a case, or of one of its goals. */
export function EntryList({
  caseId,
  children,
  emptyState,
  goalId,
  header,
  replacement,
}: Props): ReactNode {
  const navigation = useStackNavigation();
  const { membersById } = useWorkingSet();
  const { entries, query } = useCaseEntries(caseId, goalId);
  const refresh = useRefresh();
  const rows = replacement ? [] : entries;

  return (
    <ListScreen
      data={rows}
      emptyState={replacement ?? (query.data ? emptyState : <QueryFallback query={query} />)}
      header={header}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyExtractor={({ id }) => id}
      listFooter={rows.length > 0 && <PagingFooter query={query} />}
      onEndReached={rows.length > 0 ? () => loadNextPage(query) : undefined}
      refresh={refresh}
      renderItem={({ index, item }) => (
        <CardSegment index={index} rowCount={rows.length}>
          <EntryRow
            entry={item}
            onPress={() => navigation.navigate('EntryDetail', { caseId, entryId: item.id })}
            workerName={membersById.get(item.workerId)?.displayName}
          />
        </CardSegment>
      )}
    >
      {children}
    </ListScreen>
  );
}
