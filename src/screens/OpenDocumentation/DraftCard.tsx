import type { ReactNode } from 'react';

import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { EntryDraft } from '@/domain/entryForm';

import { IconButton, Pill } from '@/components/atoms';
import { useDiscardDraft } from '@/hooks/entries/useDiscardDraft';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatEntrySpan } from '@/i18n/visitFormat';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { WorkItemCard } from './WorkItemCard';

type Props = { draft: EntryDraft };

export function DraftCard({ draft }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { casesById } = useWorkingSet();
  const discardDraft = useDiscardDraft();
  const { caseId, confidential, text } = draft.values;

  return (
    <WorkItemCard
      action={
        <IconButton
          icon={Trash}
          label={t('entries.discardDraft')}
          onPress={() => void discardDraft(draft)}
          variant="row"
        />
      }
      caption={formatEntrySpan(draft.values)}
      excerpt={confidential ? t('entries.confidential') : text}
      onPress={() => navigation.navigate('EntryEditor', { draft })}
      pill={draft.baseVersion > 0 && <Pill label={t('entries.unsavedEdit')} tone="primary" />}
      title={
        casesById.get(caseId)?.name ?? t(caseId ? 'entries.unavailableCase' : 'entries.noCase')
      }
    />
  );
}
