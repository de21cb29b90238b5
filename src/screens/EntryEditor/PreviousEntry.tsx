import type { ReactNode } from 'react';

import FileText from 'lucide-react-native/icons/file-text';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryFormValues } from '@/domain/entryForm';
import type { Entry } from '@/domain/types';

import { Icon } from '@/components/atoms';
import { CardList, DisclosureRow, EntryText } from '@/components/molecules';
import { findPreviousEntry } from '@/domain/entries';
import { useLogCaseView } from '@/hooks/cases/useLogCaseView';
import { useCaseEntries } from '@/hooks/entries/useCaseEntries';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatRelativeDate } from '@/i18n/format';

type Props = { caseId: string; entryId: string };

function LoggedEntryText({ entry }: { entry: Entry }): ReactNode {
  useLogCaseView(entry.caseId);
  return <EntryText entry={entry} />;
}

export function PreviousEntry({ caseId, entryId }: Props): ReactNode {
  const { t } = useTranslation();
  const { membersById } = useWorkingSet();
  const { entries } = useCaseEntries(caseId);
  const { control } = useFormContext<EntryFormValues>();
  const [date, startTime] = useWatch({ control, name: ['date', 'startTime'] });
  const entry = findPreviousEntry(entries, { date, id: entryId, startTime });

  if (!entry) {
    return null;
  }
  return (
    <CardList>
      <DisclosureRow
        leading={<Icon glyph={FileText} />}
        subtitle={[formatRelativeDate(entry.date), membersById.get(entry.workerId)?.displayName]
          .filter(Boolean)
          .join(' · ')}
        title={t('entries.previousEntry')}
      >
        <LoggedEntryText entry={entry} />
      </DisclosureRow>
    </CardList>
  );
}
