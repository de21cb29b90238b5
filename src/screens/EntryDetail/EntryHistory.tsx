import type { ReactNode } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/domain/types';
import type { EntryHistoryQuery } from '@/hooks/entries/useEntryDetail';

import { Typography } from '@/components/atoms';
import { CardList, DisclosureRow, EntryText, Notice, SectionHeading } from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatInstant } from '@/i18n/format';
import { formatEntrySpan } from '@/i18n/visitFormat';

type Props = { entry: Entry; query: EntryHistoryQuery };

export function EntryHistory({ entry, query }: Props): ReactNode {
  const { t } = useTranslation();
  const { membersById } = useWorkingSet();
  const heading = <SectionHeading title={t('entries.history')} />;

  if (!query.data) {
    return (
      <>
        {heading}
        {query.isPaused ? (
          <Notice icon={CloudOff} message={t('common.offlineHint')} />
        ) : (
          <QueryFallback query={query} skeletonHeights={[76]} />
        )}
      </>
    );
  }

  // While an edit is queued, the server's current version is an earlier one too.
  const revisions = [query.data.current, ...query.data.revisions].filter(
    ({ version }) => version < entry.version,
  );
  if (revisions.length === 0) {
    return null;
  }
  return (
    <>
      {heading}
      <CardList>
        {revisions.map((revision) => (
          <DisclosureRow
            key={revision.version}
            subtitle={[
              formatInstant(revision.updatedAt),
              membersById.get(revision.updatedById)?.displayName,
            ]
              .filter(Boolean)
              .join(' · ')}
            title={t(revision.deleted ? 'entries.deletedVersion' : 'entries.version', {
              number: revision.version,
            })}
          >
            <Typography color="muted" variant="caption">
              {[formatEntrySpan(revision), revision.place].filter(Boolean).join(' · ')}
            </Typography>
            <EntryText entry={revision} />
          </DisclosureRow>
        ))}
      </CardList>
    </>
  );
}
