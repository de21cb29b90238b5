import type { ReactNode } from 'react';

import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules';
import { usePermission } from '@/hooks/device/usePermission';

export function ReminderNotice(): ReactNode {
  const { t } = useTranslation();
  const { openSettings, requestPermission, state } = usePermission('notifications');
  if (state === undefined || state === 'granted') {
    return null;
  }
  const action =
    state === 'denied'
      ? { label: t('common.openSettings'), onPress: openSettings }
      : { label: t('sync.allowNotifications'), onPress: () => void requestPermission() };
  return <Notice action={action} icon={Bell} message={t('sync.reminderHint')} />;
}
