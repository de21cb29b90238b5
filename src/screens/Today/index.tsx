import type { ReactNode } from 'react';

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Avatar, Touchable } from '@/components/atoms';
import { CardList, Notice, StatePanel, TabHeader } from '@/components/molecules';
import { AppointmentRow } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { selectAppointmentsOnDate } from '@/domain/appointments';
import { toLocalDate } from '@/domain/calendar';
import { useNow } from '@/hooks/device/useNow';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatDate } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { StatusCard } from './StatusCard';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { appointments, casesById, entries, user } = useWorkingSet();
  const isConnected = useIsConnected();
  const refresh = useRefresh();
  const now = useNow();
  const today = toLocalDate(now);
  const dayAppointments = selectAppointmentsOnDate(appointments, today);

  return (
    <ScrollScreen
      floatingAction={{
        label: t('entries.newTitle'),
        onPress: () => navigation.navigate('EntryEditor', {}),
      }}
      header={
        <TabHeader
          caption={formatDate(today, 'weekdayLong')}
          title={t('common.today')}
          trailing={
            <Touchable
              aria-label={t('auth.profile')}
              onPress={() => navigation.navigate('Profile')}
            >
              <Avatar name={user.displayName} />
            </Touchable>
          }
        />
      }
      refresh={refresh}
    >
      <StatusCard />
      {!isConnected && <Notice icon={CloudOff} message={t('sync.offlineNotice')} />}
      {dayAppointments.length === 0 ? (
        <StatePanel
          icon={CalendarCheck}
          message={t('today.emptyHint')}
          title={t('today.emptyTitle')}
        />
      ) : (
        <CardList>
          {dayAppointments.map((appointment) => {
            const entry = entries.find(({ appointmentId }) => appointmentId === appointment.id);
            return (
              <AppointmentRow
                appointment={appointment}
                entrySyncState={entry?.syncState}
                key={appointment.id}
                now={now}
                onPress={() =>
                  navigation.navigate('EntryEditor', entry ? { entry } : { appointment })
                }
                title={casesById.get(appointment.caseId)?.name ?? t('common.errors.no_access')}
              />
            );
          })}
        </CardList>
      )}
    </ScrollScreen>
  );
}
