import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatePanel } from '@/components/molecules';
import { OptionSheet } from '@/components/organisms';
import { useCaseOptions, useDefaultCaseId } from '@/hooks/entries/useCaseOptions';
import { useStackNavigation } from '@/navigation/useStackNavigation';

/** Replaces a day after the snapshot's window and leads to a case's complete list of visits. */
export function LaterVisitsPanel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const caseOptions = useCaseOptions();
  const onlyCaseId = useDefaultCaseId();
  const [isChoosingCase, setIsChoosingCase] = useState(false);

  function openAppointments(caseId: string): void {
    setIsChoosingCase(false);
    navigation.navigate('CaseAppointments', { caseId });
  }

  return (
    <>
      <StatePanel
        action={{
          label: t('today.laterVisits.action'),
          onPress: () => (onlyCaseId ? openAppointments(onlyCaseId) : setIsChoosingCase(true)),
        }}
        icon={CalendarDays}
        message={t('today.laterVisits.hint')}
        title={t('today.outsideWindowTitle')}
      />
      {isChoosingCase && (
        <OptionSheet
          onClose={() => setIsChoosingCase(false)}
          onSelect={openAppointments}
          options={caseOptions}
          selectedValues={[]}
          title={t('entries.case')}
        />
      )}
    </>
  );
}
