import type { ReactNode } from 'react';

import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { Button, Column, Typography } from '@/components/atoms';
import { CardSegment, SectionHeading, StackHeader, StatePanel } from '@/components/molecules';
import { EntryRow, HoursCard, NoAccessPanel, QueryFallback } from '@/components/organisms';
import { ListScreen, ScrollScreen } from '@/components/templates';
import { getCurrentDate } from '@/domain/calendar';
import { calculateMonthUsage } from '@/domain/caseHours';
import { useLogCaseView } from '@/hooks/cases/useLogCaseView';
import { useCaseEntries } from '@/hooks/entries/useCaseEntries';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

export function CaseDetailScreen({ navigation, route }: ScreenProps<'CaseDetail'>): ReactNode {
  const { caseId } = route.params;
  const { t } = useTranslation();
  const { casesById, membersById } = useWorkingSet();
  const { entries, query } = useCaseEntries(caseId);
  const refresh = useRefresh();
  const caseFile = casesById.get(caseId);
  useLogCaseView(caseFile?.id);

  if (!caseFile) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <NoAccessPanel />
      </ScrollScreen>
    );
  }

  return (
    <ListScreen
      data={entries}
      emptyState={
        query.data ? (
          <StatePanel
            icon={NotebookPen}
            message={t('cases.noEntriesHint')}
            title={t('cases.noEntriesTitle')}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      header={<StackHeader />}
      keyExtractor={({ id }) => id}
      onEndReached={
        query.hasNextPage ? () => void query.fetchNextPage({ cancelRefetch: false }) : undefined
      }
      refresh={refresh}
      renderItem={({ index, item }) => (
        <CardSegment index={index} rowCount={entries.length}>
          <EntryRow
            entry={item}
            onPress={() => navigation.navigate('EntryEditor', { entry: item })}
            workerName={membersById.get(item.workerId)?.displayName}
          />
        </CardSegment>
      )}
    >
      <Column gap={0}>
        <Typography role="heading" variant="title">
          {caseFile.name}
        </Typography>
        <Typography
          color="muted"
          variant="caption"
        >{`${t(`cases.helpTypes.${caseFile.helpType}`)} · ${caseFile.welfareOffice}`}</Typography>
        <Typography color="muted" variant="caption">
          {t('cases.caseLead', { name: membersById.get(caseFile.caseLeadId)?.displayName })}
        </Typography>
      </Column>
      <HoursCard usage={calculateMonthUsage(caseFile, getCurrentDate())} />
      {caseFile.status === 'active' && (
        <Button
          label={t('entries.newTitle')}
          onPress={() => navigation.navigate('EntryEditor', { caseId })}
        />
      )}
      <SectionHeading title={t('cases.entries')} />
    </ListScreen>
  );
}
