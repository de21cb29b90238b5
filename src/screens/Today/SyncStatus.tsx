import type { ComponentProps, ReactNode } from 'react';

import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Pill, Touchable } from '@/components/atoms';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useReminderPermissionPrompt } from '@/hooks/sync/useReminderPermissionPrompt';
import { useUnsentChanges } from '@/hooks/sync/useUnsentChanges';
import { useStackNavigation } from '@/navigation/useStackNavigation';

export function SyncStatus(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isConnected = useIsConnected();
  const { isOverdue, pendingChanges, refusedChanges } = useUnsentChanges();
  useReminderPermissionPrompt(pendingChanges.length > 0);

  function getPillProps(): ComponentProps<typeof Pill> {
    const count = pendingChanges.length;
    if (refusedChanges.length > 0) {
      return {
        icon: TriangleAlert,
        label: t('sync.attentionCount', { count: refusedChanges.length }),
        tone: 'warning',
      };
    }
    if (count === 0) {
      return { icon: isConnected ? Check : CloudOff, label: t('sync.allSynced'), tone: 'hero' };
    }
    const label = t('sync.pendingCount', { count });
    return isOverdue
      ? { icon: ClockAlert, label, tone: 'warning' }
      : { icon: CloudUpload, label, tone: 'hero' };
  }

  return (
    <Touchable
      accessibilityHint={t('sync.openOutbox')}
      onPress={() => navigation.navigate('Outbox')}
      style={styles.target}
    >
      <Pill {...getPillProps()} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center', minHeight: 44 },
});
