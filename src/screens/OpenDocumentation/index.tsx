import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryDraft } from '@/domain/entryForm';
import type { LocalAppointment } from '@/domain/types';
import type { ScreenProps } from '@/navigation/types';

import { Button, Column } from '@/components/atoms';
import { Notice, SectionHeading, StackHeader, StatePanel } from '@/components/molecules';
import { ListScreen } from '@/components/templates';
import { toLocalDate } from '@/domain/calendar';
import { useNow } from '@/hooks/device/useNow';
import { useOpenDocumentation } from '@/hooks/entries/useOpenDocumentation';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { formatRelativeDate } from '@/i18n/format';

import { AppointmentMenu } from '../AppointmentEditor/AppointmentMenu';
import { DraftCard } from './DraftCard';
import { OpenVisitCard } from './OpenVisitCard';

type WorkItem = { appointment: LocalAppointment } | { draft: EntryDraft };

export function OpenDocumentationScreen({
  navigation,
}: ScreenProps<'OpenDocumentation'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { openAppointments, standaloneDrafts } = useOpenDocumentation(now);
  const isConnected = useIsConnected();
  const refresh = useRefresh();
  const [menuAppointmentId, setMenuAppointmentId] = useState<string>();
  const menuAppointment = openAppointments.find(({ id }) => id === menuAppointmentId);
  const items: WorkItem[] = [
    ...openAppointments.map((appointment) => ({ appointment })),
    ...standaloneDrafts.map((draft) => ({ draft })),
  ];
  const [firstItem] = items;

  function getSectionTitle(item: WorkItem): string {
    return 'draft' in item
      ? t('entries.drafts')
      : formatRelativeDate(toLocalDate(item.appointment.start), 'weekdayLong');
  }

  function renderItem({ index, item }: { index: number; item: WorkItem }): ReactElement {
    const previousItem = items[index - 1];
    const sectionTitle = getSectionTitle(item);
    return (
      <Column>
        {(!previousItem || getSectionTitle(previousItem) !== sectionTitle) && (
          <SectionHeading title={sectionTitle} />
        )}
        {'draft' in item ? (
          <DraftCard draft={item.draft} />
        ) : (
          <OpenVisitCard
            appointment={item.appointment}
            onOpenMenu={() => setMenuAppointmentId(item.appointment.id)}
            today={toLocalDate(now)}
          />
        )}
      </Column>
    );
  }

  return (
    <>
      <ListScreen
        data={items}
        emptyState={
          <StatePanel
            action={{
              label: t('today.backToToday'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
            }}
            icon={CircleCheck}
            message={t('today.nothingOpenHint')}
            title={t('today.nothingOpenTitle')}
            tone="success"
          />
        }
        footer={
          firstItem && (
            <Button
              icon={PenLine}
              label={t('today.startWithOldest')}
              onPress={() => navigation.navigate('EntryEditor', firstItem)}
            />
          )
        }
        header={<StackHeader title={t('today.openDocumentation')} />}
        keyExtractor={(item) => ('draft' in item ? item.draft.entryId : item.appointment.id)}
        refresh={refresh}
        renderItem={renderItem}
        spaced
      >
        {!isConnected && <Notice icon={CloudOff} message={t('sync.offlineNotice')} />}
      </ListScreen>
      {menuAppointment && (
        <AppointmentMenu
          appointment={menuAppointment}
          onClose={() => setMenuAppointmentId(undefined)}
        />
      )}
    </>
  );
}
