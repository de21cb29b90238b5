import CloudOff from 'lucide-react-native/icons/cloud-off';
import Euro from 'lucide-react-native/icons/euro';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/types';

import { IconButton } from '@/components/atoms';
import { CardList, CommandRow, Notice, StackHeader } from '@/components/molecules';
import { QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { canManageRole } from '@/domain/team';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useMember } from '@/hooks/team/useMember';
import { formatMoney } from '@/i18n/format';

import { UnattendedVisitList } from '../Team/UnattendedVisitList';
import { AccessSection } from './AccessSection';
import { MemberFigures } from './MemberFigures';
import { MemberHeading } from './MemberHeading';
import { MemberSheet } from './MemberSheet';
import { TargetSection } from './TargetSection';

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>): ReactNode {
  const { t } = useTranslation();
  const { user } = useWorkingSet();
  const query = useMember(route.params.userId);
  const isConnected = useIsConnected();
  const refresh = useRefresh();
  const [isEditing, setIsEditing] = useState(false);
  const member = query.data;

  if (!member) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <QueryFallback query={query} skeletonHeights={[90, 76, 210, 76]} />
      </ScrollScreen>
    );
  }

  const isEditable = canManageRole(user.role, member.role);
  return (
    <ScrollScreen
      header={
        <StackHeader
          trailing={
            isEditable && (
              <IconButton
                icon={Pencil}
                label={t('team.member.edit')}
                onPress={() => setIsEditing(true)}
                variant="soft"
              />
            )
          }
        />
      }
      refresh={refresh}
    >
      <MemberHeading member={member} />
      {!isConnected && <Notice icon={CloudOff} message={t('team.offline')} />}
      <MemberFigures member={member} />
      <CardList>
        <CommandRow
          icon={Euro}
          onPress={isEditable ? () => setIsEditing(true) : undefined}
          subtitle={
            member.hourlyRateCents === null
              ? t('team.member.noCostRate')
              : t('team.member.costRateValue', { amount: formatMoney(member.hourlyRateCents) })
          }
          title={t('team.member.costRate')}
        />
      </CardList>
      <TargetSection isEditable={isEditable} member={member} />
      <UnattendedVisitList memberId={member.id} />
      {isEditable ? (
        <AccessSection member={member} />
      ) : (
        <Notice message={t('team.member.adminsOnly')} />
      )}
      {isEditing && <MemberSheet member={member} onClose={() => setIsEditing(false)} />}
    </ScrollScreen>
  );
}
