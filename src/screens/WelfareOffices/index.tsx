import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WelfareOffice } from '@/domain/organisation';

import { IconTile } from '@/components/atoms';
import { CardSegment, ListRow, StackHeader, StatePanel } from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ListScreen } from '@/components/templates';
import { useWelfareOffices } from '@/hooks/organisation/useWelfareOffices';
import { useRefresh } from '@/hooks/sync/useRefresh';

import { WelfareOfficeSheet } from './WelfareOfficeSheet';

export function WelfareOfficesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useWelfareOffices();
  const refresh = useRefresh();
  const [sheetProps, setSheetProps] = useState<{ office?: WelfareOffice }>();
  const offices = query.data ?? [];
  const addAction = { label: t('organisation.offices.add'), onPress: () => setSheetProps({}) };

  return (
    <>
      <ListScreen
        data={offices}
        emptyState={
          query.data ? (
            <StatePanel
              action={{ ...addAction, icon: Plus }}
              icon={Landmark}
              message={t('organisation.offices.emptyHint')}
              title={t('organisation.offices.emptyTitle')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        floatingAction={offices.length > 0 ? addAction : undefined}
        header={<StackHeader title={t('organisation.offices.title')} />}
        keyExtractor={({ id }) => id}
        refresh={refresh}
        renderItem={({ index, item: office }) => (
          <CardSegment index={index} rowCount={offices.length}>
            <ListRow
              leading={
                office.address ? (
                  <IconTile icon={Landmark} />
                ) : (
                  <IconTile icon={TriangleAlert} tone="warning" />
                )
              }
              onPress={() => setSheetProps({ office })}
              subtitle={office.address ?? t('organisation.offices.addressMissing')}
              title={office.name}
            />
          </CardSegment>
        )}
      />
      {sheetProps && (
        <WelfareOfficeSheet {...sheetProps} onClose={() => setSheetProps(undefined)} />
      )}
    </>
  );
}
