import type { ReactNode } from 'react';

import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import type { LocalAppointment } from '@/domain/types';

import { IconButton, Pill } from '@/components/atoms';
import { countDaysBetween, toLocalDate, toLocalTime } from '@/domain/calendar';
import { findAppointmentDraft } from '@/domain/entryForm';
import { useDrafts } from '@/hooks/entries/useDrafts';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatAppointmentTimes } from '@/i18n/visitFormat';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { WorkItemCard } from './WorkItemCard';

type Props = { appointment: LocalAppointment; onOpenMenu: () => void; today: string };

export function OpenVisitCard({ appointment, onOpenMenu, today }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { casesById } = useWorkingSet();
  const draft = findAppointmentDraft(useDrafts(), appointment.id);
  const ageInDays = countDaysBetween(toLocalDate(appointment.start), today);
  const agePill = ageInDays > 1 && (
    <Pill label={t('today.daysAgo', { count: ageInDays })} tone="warning" />
  );

  return (
    <WorkItemCard
      action={
        <IconButton
          icon={EllipsisVertical}
          label={t('appointments.menu', { time: toLocalTime(appointment.start) })}
          onPress={onOpenMenu}
          variant="row"
        />
      }
      caption={formatAppointmentTimes(appointment)}
      onPress={() => navigation.navigate('EntryEditor', { appointment })}
      pill={draft ? <Pill icon={PenLine} label={t('entries.draft')} tone="primary" /> : agePill}
      title={casesById.get(appointment.caseId)?.name ?? t('entries.unavailableCase')}
    />
  );
}
