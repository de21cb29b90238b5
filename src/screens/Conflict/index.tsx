import type { ReactNode } from 'react';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { StackHeader, StatePanel } from '@/components/molecules';
import { ScrollScreen } from '@/components/templates';
import { useUnsentChanges } from '@/hooks/sync/useUnsentChanges';

import { VersionChoice } from './VersionChoice';

export function ConflictScreen({ navigation, route }: ScreenProps<'Conflict'>): ReactNode {
  const { t } = useTranslation();
  const { refusedChanges } = useUnsentChanges();
  const change = refusedChanges.find(({ serverEntry }) => serverEntry?.id === route.params.entryId);

  return (
    <ScrollScreen header={<StackHeader title={t('sync.conflict.title')} />}>
      {change?.serverEntry && change.operation.kind === 'entry' ? (
        <VersionChoice
          change={change}
          localEntry={change.operation.entry}
          onResolved={() => navigation.goBack()}
          serverEntry={change.serverEntry}
        />
      ) : (
        <StatePanel
          action={{ label: t('sync.openOutbox'), onPress: () => navigation.popTo('Outbox') }}
          icon={CircleCheck}
          message={t('sync.conflict.noneHint')}
          title={t('sync.conflict.noneTitle')}
        />
      )}
    </ScrollScreen>
  );
}
