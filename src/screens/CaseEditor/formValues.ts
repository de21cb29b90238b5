import type { Control } from 'react-hook-form';

import type { CaseContent, CaseFormValues } from '@/domain/caseForm';

import { formatDecimal, formatHourCount } from '@/i18n/format';

export type CaseFormControl = Control<CaseFormValues, unknown, CaseContent>;

/** Writes the numbers of content as the manager would type them. */
export function buildFormValues(content: CaseContent): CaseFormValues {
  return {
    ...content,
    approvalPeriods: content.approvalPeriods.map((period) => ({
      ...period,
      grantedMinutesPerMonth: formatHourCount(period.grantedMinutesPerMonth).replace(':00', ''),
      rateCents: formatDecimal(period.rateCents / 100),
    })),
  };
}
