import type { ReactNode } from 'react';

import BellRing from 'lucide-react-native/icons/bell-ring';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';

import type { Clock } from '@/hooks/time/useClock';

import { Notice } from '@/components/molecules';
import { calculateReminderTimestamps, REMINDER_IDS, type ReminderId } from '@/domain/reminders';
import { usePermission } from '@/hooks/device/usePermission';
import { useRefusedClockEvents } from '@/hooks/time/useRefusedClockEvents';
import { formatInstant } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { RefusalNotice } from './RefusalNotice';

type Props = { clock: Clock };

/** Replaces the notification if the app may not show one. */
function ReminderBanner({ id }: { id: ReminderId }): ReactNode {
  const { t } = useTranslation();
  const { state } = usePermission('notifications');
  if (state === undefined || state === 'granted') {
    return null;
  }
  const message = `${t(`time.reminders.${id}.title`)}. ${t(`time.reminders.${id}.body`)}`;
  return <Notice icon={BellRing} message={message} tone="warning" />;
}

/** Due reminders, sessions without an end and refused events. */
export function ClockNotices({ clock: { now, runningSession, sessions } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const refusals = useRefusedClockEvents();
  const timestamps = calculateReminderTimestamps(sessions, now);
  const dueIds = REMINDER_IDS.filter((id) => (timestamps[id] ?? Infinity) <= Date.parse(now));

  return (
    <>
      {dueIds.map((id) => (
        <ReminderBanner id={id} key={id} />
      ))}
      {sessions
        .filter((session) => session.end === null && session !== runningSession)
        .map((session) => (
          <Notice
            action={{
              label: t('time.missingEnd.action'),
              onPress: () => navigation.navigate('WorkSessionEditor', { session }),
            }}
            icon={ClockAlert}
            key={session.id}
            message={t('time.missingEnd.message', { start: formatInstant(session.start) })}
            tone="warning"
          />
        ))}
      {refusals.map((refusal) => (
        <RefusalNotice key={refusal.item.id} refusal={refusal} />
      ))}
    </>
  );
}
