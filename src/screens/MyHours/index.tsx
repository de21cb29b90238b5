import ChartBar from 'lucide-react-native/icons/chart-bar';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import {
  MemberLabel,
  MonthSwitcher,
  Notice,
  StackHeader,
  StatePanel,
} from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { getCurrentMonth } from '@/domain/calendar';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useViewedMember } from '@/hooks/time/useViewedMember';
import { useWorkerHours } from '@/hooks/time/useWorkerHours';
import { formatDate } from '@/i18n/format';

import { HoursChart } from './HoursChart';

export function MyHoursScreen({ navigation, route }: ScreenProps<'MyHours'>): ReactNode {
  const { t } = useTranslation();
  const { otherId, otherName } = useViewedMember(route.params.userId);
  const isConnected = useIsConnected();
  const refresh = useRefresh();
  const [month, setMonth] = useState(getCurrentMonth);
  const { hours, query } = useWorkerHours(month, otherId);
  const entryAction = {
    icon: Plus,
    label: t('entries.newTitle'),
    onPress: () => navigation.navigate('EntryEditor', {}),
  };

  return (
    <ScrollScreen
      header={<StackHeader title={t(otherId ? 'time.hours.memberTitle' : 'time.hours.title')} />}
      refresh={refresh}
    >
      <MemberLabel name={otherName} />
      <MonthSwitcher month={month} onChange={setMonth} />
      {!hours && <QueryFallback query={query} skeletonHeights={[122, 240]} />}
      {hours && !isConnected && <Notice icon={CloudOff} message={t('time.hours.offline')} />}
      {hours && hours.items.length > 0 && <HoursChart hours={hours} />}
      {hours?.items.length === 0 && (
        <StatePanel
          action={otherId ? undefined : entryAction}
          icon={ChartBar}
          message={t('time.hours.emptyHint')}
          title={t('time.hours.emptyTitle', { month: formatDate(month, 'month') })}
        />
      )}
    </ScrollScreen>
  );
}
