import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseContent } from '@/domain/caseForm';

import { Button, Card, Column, Typography } from '@/components/atoms';
import { SegmentedControl, Sheet } from '@/components/molecules';
import {
  type CaseField,
  type CaseVersions,
  findConflicts,
  findRemoteChanges,
  mergeCase,
} from '@/domain/caseMerge';
import { joinMemberNames } from '@/domain/cases';
import { useWelfareOffices } from '@/hooks/organisation/useWelfareOffices';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatDate, formatHours, formatMoney } from '@/i18n/format';

type Props = {
  onClose: () => void;
  onMerge: (content: CaseContent) => void;
  versions: CaseVersions;
};

const SIDES = ['local', 'remote'] as const;

function useFieldTexts(content: CaseContent): Record<CaseField, string> {
  const { t } = useTranslation();
  const { membersById } = useWorkingSet();
  const offices = useWelfareOffices().data;
  return {
    approvalPeriods: content.approvalPeriods
      .map(
        ({ endDate, grantedMinutesPerMonth, rateCents, startDate }) =>
          `${formatDate(startDate)} – ${formatDate(endDate)} · ${formatHours(grantedMinutesPerMonth)} · ${formatMoney(rateCents)}`,
      )
      .join('\n'),
    assignedWorkerIds: joinMemberNames(content.assignedWorkerIds, membersById),
    caseLeadId: joinMemberNames([content.caseLeadId], membersById),
    clientRef: content.clientRef,
    goals: content.goals.map(({ text }) => `• ${text}`).join('\n'),
    helpType: t(`cases.helpTypes.${content.helpType}`),
    name: content.name,
    welfareOfficeId: offices?.find(({ id }) => id === content.welfareOfficeId)?.name ?? '…',
  };
}

/** Shows what a colleague saved meanwhile, and asks for a choice wherever both changed a field. */
export function MergeSheet({ onClose, onMerge, versions }: Props): ReactNode {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<Partial<Record<CaseField, string>>>({});
  const texts = { local: useFieldTexts(versions.local), remote: useFieldTexts(versions.remote) };
  const conflicts = findConflicts(versions);
  const remoteFields = conflicts.filter((field) => choices[field] === 'remote');

  return (
    <Sheet onClose={onClose} title={t('cases.merge.title')}>
      <Typography>
        {t(conflicts.length > 0 ? 'cases.merge.conflictHint' : 'cases.merge.hint')}
      </Typography>
      {findRemoteChanges(versions).map((field) => (
        <Card key={field}>
          <Column gap={4}>
            <Typography variant="strong">{t(`cases.fields.${field}`)}</Typography>
            {conflicts.includes(field) ? (
              SIDES.map((side) => (
                <Typography key={side}>
                  {t(`cases.merge.values.${side}`, { value: texts[side][field] })}
                </Typography>
              ))
            ) : (
              <Typography>{texts.remote[field] || t('cases.merge.emptyList')}</Typography>
            )}
          </Column>
          {conflicts.includes(field) && (
            <SegmentedControl
              label={t(`cases.fields.${field}`)}
              onChange={(side) => setChoices({ ...choices, [field]: side })}
              options={SIDES.map((value) => ({ label: t(`cases.merge.choices.${value}`), value }))}
              value={choices[field] ?? ''}
            />
          )}
        </Card>
      ))}
      <Button
        disabled={conflicts.some((field) => !choices[field])}
        label={t('cases.merge.action')}
        onPress={() => onMerge(mergeCase(versions, remoteFields))}
      />
    </Sheet>
  );
}
