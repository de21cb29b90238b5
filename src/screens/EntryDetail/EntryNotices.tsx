import type { ReactNode } from 'react';

import GitCompare from 'lucide-react-native/icons/git-compare';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import type { ReadOnlyReason } from '@/domain/entries';
import type { LocalEntry } from '@/domain/types';

import { Notice } from '@/components/molecules';
import { useDrafts } from '@/hooks/entries/useDrafts';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { entry: LocalEntry; readOnlyReason: ReadOnlyReason | undefined };

export function EntryNotices({ entry, readOnlyReason }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const draft = useDrafts().find(({ entryId }) => entryId === entry.id);

  return (
    <>
      {entry.syncState === 'conflict' && (
        <Notice
          action={{
            label: t('entries.chooseVersion'),
            onPress: () => navigation.navigate('Conflict', { entryId: entry.id }),
          }}
          icon={GitCompare}
          message={t('entries.conflictNotice')}
          tone="warning"
        />
      )}
      {entry.syncState === 'failed' && (
        <Notice
          action={{
            label: t('entries.showReason'),
            onPress: () => navigation.navigate('Outbox', undefined, { pop: true }),
          }}
          message={t('entries.failedNotice')}
          tone="danger"
        />
      )}
      {readOnlyReason && (
        <Notice icon={Lock} message={t(`entries.readOnlyReasons.${readOnlyReason}`)} />
      )}
      {draft && (
        <Notice
          action={{
            label: t('entries.resumeDraft'),
            onPress: () => navigation.navigate('EntryEditor', { draft }),
          }}
          icon={PenLine}
          message={t('entries.draftNotice')}
          tone="warning"
        />
      )}
    </>
  );
}
