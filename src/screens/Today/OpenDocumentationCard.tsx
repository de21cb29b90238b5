import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { OpenDocumentation } from '@/domain/openDocumentation';

import { OpenWorkCard } from '@/components/molecules';
import { countDaysBetween, DAYS_PER_WEEK, toLocalDate } from '@/domain/calendar';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatRelativeDate } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = OpenDocumentation & { today: string };

export function OpenDocumentationCard({
  openAppointments,
  standaloneDrafts,
  today,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { casesById } = useWorkingSet();
  const [oldestAppointment] = openAppointments;
  const draftCount = standaloneDrafts.length;

  function openList(): void {
    navigation.navigate('OpenDocumentation');
  }

  if (!oldestAppointment) {
    return (
      draftCount > 0 && (
        <OpenWorkCard
          caption={t('today.draftsHint')}
          onPress={openList}
          title={t('today.draftsToFinish', { count: draftCount })}
        />
      )
    );
  }

  const oldestDate = toLocalDate(oldestAppointment.start);
  const isWithinWeek = countDaysBetween(oldestDate, today) < DAYS_PER_WEEK;
  return (
    <OpenWorkCard
      caption={t('today.oldest', {
        date: formatRelativeDate(oldestDate, isWithinWeek ? 'weekday' : 'dayMonth'),
        name: casesById.get(oldestAppointment.caseId)?.name,
      })}
      onPress={openList}
      title={[
        t('today.visitsToDocument', { count: openAppointments.length }),
        draftCount > 0 && t('today.draftCount', { count: draftCount }),
      ]
        .filter(Boolean)
        .join(' · ')}
    />
  );
}
