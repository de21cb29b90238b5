import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/domain/types';

import { SectionHeading } from '@/components/molecules';
import { announceSuccess, SelectField } from '@/components/organisms';
import {
  BREAK_RULE_OPTIONS_MINUTES,
  FEDERAL_STATES,
  type Organisation,
} from '@/domain/organisation';
import { useUpdateOrganisation } from '@/hooks/organisation/useOrganisation';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { formatDuration } from '@/i18n/format';

type Props = { organisation: Organisation };

export function WorkingTimeSettings({ organisation }: Props): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirmedAction();
  const mutation = useUpdateOrganisation();
  const stateOptions = FEDERAL_STATES.map((state) => ({
    label: t(`organisation.states.${state}`),
    value: state,
  })).sort((a, b) => a.label.localeCompare(b.label));
  const breakOptions = [
    ...new Set([...BREAK_RULE_OPTIONS_MINUTES, organisation.weeklyBreakRuleMinutes]),
  ].map((minutes) => ({ label: formatDuration(minutes), value: String(minutes) }));

  function confirmChange(
    patch: Schemas['OrganisationPatch'],
    value: string,
    message: string,
  ): void {
    confirmAction(
      {
        confirmLabel: t('common.change'),
        message,
        title: t('organisation.changeTitle', { value }),
      },
      async () => {
        await mutation.mutateAsync(patch);
        announceSuccess(t('organisation.saved'));
      },
    );
  }

  return (
    <>
      <SectionHeading title={t('organisation.workingTime')} />
      <SelectField
        hint={t('organisation.stateHint')}
        label={t('organisation.state')}
        onChange={(state) =>
          confirmChange(
            { state },
            t(`organisation.states.${state}`),
            t('organisation.changeStateMessage'),
          )
        }
        options={stateOptions}
        value={organisation.state}
      />
      <SelectField
        hint={t('organisation.breakRuleHint')}
        label={t('organisation.breakRule')}
        onChange={(minutes) =>
          confirmChange(
            { weeklyBreakRuleMinutes: Number(minutes) },
            formatDuration(Number(minutes)),
            t('organisation.changeBreakRuleMessage'),
          )
        }
        options={breakOptions}
        value={String(organisation.weeklyBreakRuleMinutes)}
      />
    </>
  );
}
