import type { ReactNode } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import type { AccessDay } from '@/domain/accessLog';

import { Column, IconTile, Typography } from '@/components/atoms';
import { CardList, ListRow, SectionHeading } from '@/components/molecules';
import { toLocalTime } from '@/domain/calendar';
import { formatInstant, formatRelativeDate } from '@/i18n/format';

type Props = { day: AccessDay };

const ACTION_ICONS = { edit: Pencil, export: Download, sync: RefreshCw, view: Eye };

export function AccessDayCard({ day }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <SectionHeading title={formatRelativeDate(day.date, 'weekdayLong')} />
      <CardList>
        {day.groups.map(({ action, at, displayName, id, isOffline, receivedAt }) => (
          <Column accessible key={id} role="group">
            <ListRow
              leading={<IconTile icon={isOffline ? CloudOff : ACTION_ICONS[action]} />}
              subtitle={
                isOffline && receivedAt
                  ? t('cases.accessLog.offlineView', { time: formatInstant(receivedAt) })
                  : t(`cases.accessLog.actions.${action}`)
              }
              title={displayName}
              trailing={
                <Typography color="muted" tabular variant="captionStrong">
                  {toLocalTime(at)}
                </Typography>
              }
            />
          </Column>
        ))}
      </CardList>
    </Column>
  );
}
