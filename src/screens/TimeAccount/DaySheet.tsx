import type { ReactNode } from 'react';

import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/domain/types';

import { Button, Card, Column, Row, Typography } from '@/components/atoms';
import { BalanceText, CardList, Notice, SectionHeading, Sheet } from '@/components/molecules';
import { WorkSessionRow } from '@/components/organisms';
import { sumWorkedMinutes, type WorkSession } from '@/domain/workSessions';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatDate, formatHours, formatInstant } from '@/i18n/format';
import { formatBreaks, formatInterval } from '@/i18n/timeFormat';

type Props = {
  day: Schemas['TimeAccountDay'];
  now: string;
  onClose: () => void;
  /** Called without a session to add one. Undefined makes the day read-only. */
  onEdit: ((session?: WorkSession) => void) | undefined;
};

function LabelledValue({ children, label }: { children: ReactNode; label: string }): ReactNode {
  return (
    <Column accessible gap={2}>
      <Typography color="muted" variant="caption">
        {label}
      </Typography>
      <Typography tabular variant="strong">
        {children}
      </Typography>
    </Column>
  );
}

function CorrectionCard({ correction }: { correction: Schemas['CorrectionResponse'] }): ReactNode {
  const { t } = useTranslation();
  const { membersById } = useWorkingSet();
  const { previousBreaks, previousEnd, previousStart } = correction;
  const name = membersById.get(correction.correctedById)?.displayName ?? '';
  const times =
    previousStart &&
    [formatInterval({ end: previousEnd, start: previousStart }), formatBreaks(previousBreaks)]
      .filter(Boolean)
      .join(' · ');
  return (
    <Card>
      <Column gap={2}>
        <Typography variant="strong">
          {t(`time.account.correctionKinds.${correction.kind}`, { name })}
        </Typography>
        <Typography color="muted" variant="caption">
          {formatInstant(correction.correctedAt)}
        </Typography>
      </Column>
      <Typography>{correction.reason}</Typography>
      {times ? (
        <Typography color="muted" variant="caption">
          {t('time.account.previousTimes', { times })}
        </Typography>
      ) : null}
    </Card>
  );
}

export function DaySheet({ day, now, onClose, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose} title={formatDate(day.date, 'weekdayLong')}>
      <Card>
        <Row spread wrap>
          <LabelledValue label={t('time.account.worked')}>
            {formatHours(sumWorkedMinutes(day.sessions, now))}
          </LabelledValue>
          <LabelledValue label={t('time.account.target')}>
            {day.targetMinutes === null ? '–' : formatHours(day.targetMinutes)}
          </LabelledValue>
          <LabelledValue label={t('time.account.balance')}>
            <BalanceText minutes={day.balanceMinutes} variant="strong" />
          </LabelledValue>
        </Row>
      </Card>
      {day.breakMinutes < day.requiredBreakMinutes && (
        <Notice
          icon={Coffee}
          message={t('time.breakStatus.partial', {
            required: day.requiredBreakMinutes,
            taken: day.breakMinutes,
          })}
          tone="warning"
        />
      )}
      {day.sessions.length > 0 && (
        <CardList>
          {day.sessions.map((session) => (
            <WorkSessionRow
              key={session.id}
              now={now}
              onPress={onEdit && (() => onEdit(session))}
              session={session}
            />
          ))}
        </CardList>
      )}
      {onEdit && (
        <Button icon={Plus} label={t('time.account.addSession')} onPress={onEdit} variant="soft" />
      )}
      {day.corrections.length > 0 && <SectionHeading title={t('time.account.corrections')} />}
      {day.corrections.map((correction) => (
        <CorrectionCard correction={correction} key={correction.id} />
      ))}
    </Sheet>
  );
}
