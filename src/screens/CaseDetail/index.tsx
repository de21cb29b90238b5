import type { ReactNode } from 'react';

import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { Button, Row } from '@/components/atoms';
import { SegmentedControl, StackHeader, StatePanel } from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { useCaseFile } from '@/hooks/cases/useCaseFile';
import { useLogCaseView } from '@/hooks/cases/useLogCaseView';

import { AttachmentList } from '../Attachments/AttachmentList';
import { NextVisitCard } from '../OpenDocumentation/NextVisitCard';
import { CaseHeading } from './CaseHeading';
import { CaseHours } from './CaseHours';
import { CaseMenu } from './CaseMenu';
import { CaseNotice } from './CaseNotice';
import { DraftNotice } from './DraftNotice';
import { EntryList } from './EntryList';
import { GoalList } from './GoalList';

const SEGMENTS = ['entries', 'attachments', 'goals'] as const;

export function CaseDetailScreen({ navigation, route }: ScreenProps<'CaseDetail'>): ReactNode {
  const { caseId, savedEntryId, segment = 'entries' } = route.params;
  const { t } = useTranslation();
  const { caseFile, query } = useCaseFile(caseId);
  useLogCaseView(caseFile?.id);

  if (!caseFile) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <QueryFallback query={query} skeletonHeights={[76, 124, 76, 200]} />
      </ScrollScreen>
    );
  }

  const segmentContents = {
    attachments: <AttachmentList caseId={caseId} readOnly={caseFile.status === 'archived'} />,
    entries: undefined,
    goals: <GoalList caseFile={caseFile} />,
  };

  return (
    <EntryList
      caseId={caseId}
      emptyState={
        <StatePanel
          icon={NotebookPen}
          message={t(
            caseFile.status === 'active' ? 'cases.noEntriesHint' : 'cases.noEntriesClosedHint',
          )}
          title={t('cases.noEntriesTitle')}
        />
      }
      header={<StackHeader trailing={<CaseMenu caseFile={caseFile} />} />}
      // The entry editor can return here with another case.
      key={caseId}
      replacement={segmentContents[segment]}
    >
      <CaseHeading caseFile={caseFile} />
      {savedEntryId !== undefined && <NextVisitCard savedEntryId={savedEntryId} />}
      <CaseNotice caseFile={caseFile} />
      <DraftNotice caseId={caseId} />
      <CaseHours caseFile={caseFile} query={query} />
      <Row align="stretch" gap={10} wrap>
        {caseFile.status === 'active' && (
          <Button
            grow
            label={t('entries.newTitle')}
            onPress={() => navigation.navigate('EntryEditor', { caseId })}
          />
        )}
        <Button
          grow
          label={t('cases.serviceRecord')}
          onPress={() => navigation.navigate('ServiceRecord', { caseId })}
          variant="soft"
        />
      </Row>
      <SegmentedControl
        label={t('cases.segmentLabel')}
        onChange={(value) => navigation.setParams({ segment: value })}
        options={SEGMENTS.map((value) => ({ label: t(`cases.${value}`), value }))}
        value={segment}
      />
    </EntryList>
  );
}
