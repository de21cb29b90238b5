import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Notice, OpenWorkCard } from '@/components/molecules';
import { useNow } from '@/hooks/device/useNow';
import { useOpenDocumentation } from '@/hooks/entries/useOpenDocumentation';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatInstant } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { savedEntryId: string };

/** Leads from a saved entry to the oldest open visit, or confirms that none is left. */
export function NextVisitCard({ savedEntryId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { casesById, entries } = useWorkingSet();
  const { openAppointments, standaloneDrafts } = useOpenDocumentation(useNow());
  const [appointment] = openAppointments;

  if (appointment) {
    return (
      <OpenWorkCard
        caption={`${formatInstant(appointment.start)} · ${t('today.openCount', { count: openAppointments.length })}`}
        onPress={() => navigation.navigate('EntryEditor', { appointment })}
        title={t('today.documentNext', { name: casesById.get(appointment.caseId)?.name })}
      />
    );
  }
  if (standaloneDrafts.length > 0) {
    return (
      <OpenWorkCard
        caption={t('today.draftsHint')}
        onPress={() => navigation.popTo('OpenDocumentation')}
        title={t('today.draftsToFinish', { count: standaloneDrafts.length })}
      />
    );
  }
  const savedEntry = entries.find(({ id }) => id === savedEntryId);
  const isRefused = savedEntry?.syncState === 'conflict' || savedEntry?.syncState === 'failed';
  return (
    savedEntry && !isRefused && <Notice message={t('today.savedAndComplete')} tone="success" />
  );
}
