import type { ReactNode } from 'react';

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { caseId: string };

export function AppointmentsButton({ caseId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon={CalendarDays}
      label={t('cases.appointments')}
      onPress={() => navigation.navigate('CaseAppointments', { caseId })}
    />
  );
}
