import type { ReactNode } from 'react';

import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Column,
  Decoration,
  Icon,
  Meter,
  Pill,
  Row,
  Touchable,
  Typography,
} from '@/components/atoms';
import { getMemberStatus, type TeamMember } from '@/domain/team';
import { formatHours } from '@/i18n/format';
import { describeAbsence } from '@/i18n/timeFormat';

import { InvitePill } from './InvitePill';

type Props = {
  isCurrentUser: boolean;
  /** The minutes of a full bar. */
  maximumMinutes: number;
  member: TeamMember;
  onPress: () => void;
};

export function MemberRow({ isCurrentUser, maximumMinutes, member, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const status = getMemberStatus(member);
  const role = t(`common.roles.${member.role}`);

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Row>
        <Decoration>
          <Avatar name={member.displayName} />
        </Decoration>
        <Column gap={2} grow>
          <Typography variant="strong">{member.displayName}</Typography>
          <Typography color="muted" variant="caption">
            {isCurrentUser ? t('team.ownRole', { role }) : role}
          </Typography>
        </Column>
        {status === 'active' || member.minutes > 0 ? (
          <Typography style={styles.hours} tabular variant="strong">
            {formatHours(member.minutes)}
          </Typography>
        ) : (
          <Icon glyph={ChevronRight} />
        )}
      </Row>
      {member.minutes > 0 && (
        <Meter label={t('team.documented')} percent={(member.minutes / maximumMinutes) * 100} />
      )}
      {(status === 'invited' || member.absences.length > 0) && (
        <Row gap={6} wrap>
          {status === 'invited' && <InvitePill codeExpiresAt={member.codeExpiresAt} />}
          {member.absences.map((absence) => (
            <Pill
              icon={CalendarOff}
              key={absence.id}
              label={t('team.absence', describeAbsence(absence))}
              tone="primary"
            />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hours: { flexShrink: 0 },
  row: { gap: 10, paddingVertical: 14 },
});
