import type { ReactNode } from 'react';

import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { Avatar, Column, Decoration, Pill, Row, Typography } from '@/components/atoms';
import { getMemberStatus, type MemberDetail } from '@/domain/team';

import { InvitePill } from '../Team/InvitePill';

type Props = { member: MemberDetail };

export function MemberHeading({ member }: Props): ReactNode {
  const { t } = useTranslation();
  const status = getMemberStatus(member);
  return (
    <Row gap={16}>
      <Decoration>
        <Avatar large name={member.displayName} />
      </Decoration>
      <Column gap={6} grow>
        <Typography role="heading" variant="heading">
          {member.displayName}
        </Typography>
        <Row gap={6} wrap>
          <Pill label={t(`common.roles.${member.role}`)} tone="primary" />
          {status === 'invited' && <InvitePill codeExpiresAt={member.codeExpiresAt} />}
          {status === 'deactivated' && (
            <Pill icon={UserRoundX} label={t('team.sections.deactivated')} tone="danger" />
          )}
        </Row>
      </Column>
    </Row>
  );
}
