import type { ReactNode } from 'react';

import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules';
import { useDrafts } from '@/hooks/entries/useDrafts';
import { formatDate } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { caseId: string };

/** Leads to the latest unfinished new entry, which "New entry" does not reopen. */
export function DraftNotice({ caseId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const draft = useDrafts()
    .filter(({ baseVersion, values }) => baseVersion === 0 && values.caseId === caseId)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))[0];

  if (!draft) {
    return null;
  }
  return (
    <Notice
      action={{
        label: t('entries.resumeDraft'),
        onPress: () => navigation.navigate('EntryEditor', { draft }),
      }}
      icon={PenLine}
      message={t('entries.continueDraftHint', { date: formatDate(draft.values.date, 'dayMonth') })}
    />
  );
}
