import type { ReactNode } from 'react';

import ChartBar from 'lucide-react-native/icons/chart-bar';
import Clock from 'lucide-react-native/icons/clock';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MemberDetail } from '@/domain/team';

import { Card, Column, Row, Typography } from '@/components/atoms';
import { CardList, CommandRow } from '@/components/molecules';
import { getCurrentMonth } from '@/domain/calendar';
import { useTeam } from '@/hooks/team/useTeam';
import { useTimeAccount } from '@/hooks/time/useTimeAccount';
import { formatBalance, formatDate, formatHours } from '@/i18n/format';
import { describeAbsence } from '@/i18n/timeFormat';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { member: MemberDetail };

function HoursFigure({
  label,
  minutes,
}: {
  label: string;
  minutes: number | undefined;
}): ReactNode {
  return (
    <Column accessible gap={0} style={styles.figure}>
      <Typography color="heroCaption" variant="caption">
        {label}
      </Typography>
      <Typography color="onHero" tabular variant="heading">
        {minutes === undefined ? '–' : formatHours(minutes)}
      </Typography>
    </Column>
  );
}

export function MemberFigures({ member }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const userId = member.id;
  const month = getCurrentMonth();
  const team = useTeam(month).data;
  const account = useTimeAccount(month, userId).data;
  const balanceMinutes = account?.accountBalanceMinutes ?? null;
  const balanceText =
    balanceMinutes === null
      ? t('team.member.noBalance')
      : t('team.member.balance', { hours: formatBalance(balanceMinutes) });
  const absenceText = account?.nextAbsence
    ? t('team.absence', describeAbsence(account.nextAbsence))
    : t('team.member.noAbsence');

  return (
    <>
      <Card background="hero">
        <Typography color="onHero" variant="strong">
          {formatDate(month, 'monthYear')}
        </Typography>
        <Row wrap>
          <HoursFigure
            label={t('team.documented')}
            minutes={team?.members.find(({ id }) => id === userId)?.minutes}
          />
          <HoursFigure label={t('team.member.worked')} minutes={account?.workedMinutes} />
        </Row>
      </Card>
      <CardList>
        <CommandRow
          icon={ChartBar}
          onPress={() => navigation.navigate('MyHours', { userId })}
          title={t('team.member.caseHours')}
        />
        <CommandRow
          icon={Clock}
          onPress={() => navigation.navigate('TimeAccount', { userId })}
          subtitle={account && balanceText}
          title={t('team.member.timeAccount')}
        />
        <CommandRow
          icon={TreePalm}
          onPress={() => navigation.navigate('Absences', { userId })}
          subtitle={account && absenceText}
          title={t('team.member.absences')}
        />
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
