import type { ReactNode } from 'react';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import type { CaseFile } from '@/domain/types';

import { Avatar, Card, Column, Decoration, Icon, Meter, Row, Typography } from '@/components/atoms';
import { calculateMonthUsage } from '@/domain/caseHours';
import { formatHourCount, formatHours } from '@/i18n/format';

type Props = { caseFile: CaseFile; date: string; onPress: () => void };

export function CaseCard({ caseFile, date, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { level, percent, period, usedMinutes } = calculateMonthUsage(caseFile, date);
  return (
    <Card onPress={onPress}>
      <Row>
        <Decoration>
          <Avatar name={caseFile.name} />
        </Decoration>
        <Column gap={2} grow>
          <Typography variant="strong">{caseFile.name}</Typography>
          <Typography color="muted" variant="caption">
            {t(`cases.helpTypes.${caseFile.helpType}`)}
          </Typography>
        </Column>
        <Icon glyph={ChevronRight} />
      </Row>
      {period ? (
        <Row>
          <Column grow>
            <Meter label={t('cases.usedHours')} level={level} percent={percent} />
          </Column>
          <Typography
            color="muted"
            tabular
            variant="caption"
          >{`${formatHourCount(usedMinutes)} / ${formatHours(period.grantedMinutesPerMonth)}`}</Typography>
        </Row>
      ) : (
        <Typography color="muted" variant="caption">
          {t('cases.noApproval')}
        </Typography>
      )}
    </Card>
  );
}
