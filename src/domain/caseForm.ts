import { z } from 'zod';

import type { CaseFile } from './types';

import { addDays } from './calendar';
import { amountInputSchema, hoursInputSchema } from './numberInput';
import { buildOptionalTextSchema, nameSchema } from './text';

export const MAX_APPROVAL_PERIODS = 100;
export const MAX_GOALS = 100;
const MAX_ASSIGNED_WORKERS = 50;
const MAX_GOAL_LENGTH = 500;
const MAX_GRANTED_HOURS = 31 * 24;
const MAX_RATE_EUROS = 1000;
const MIN_RATE_EUROS = 1;

/** In the order of the Social Code. */
export const HELP_TYPES = [
  'sgb8_16',
  'sgb8_18',
  'sgb8_20',
  'sgb8_27',
  'sgb8_28',
  'sgb8_29',
  'sgb8_30',
  'sgb8_31',
  'sgb8_35',
  'sgb8_35a',
  'sgb8_41',
  'sgb8_41a',
  'sgb9_78',
  'sgb11_45a',
  'other',
] as const;

const periodSchema = z.object({
  endDate: z.string().min(1, 'required'),
  grantedMinutesPerMonth: hoursInputSchema.refine(
    (minutes) => minutes > 0 && minutes <= MAX_GRANTED_HOURS * 60,
    `granted_hours_range:${MAX_GRANTED_HOURS}`,
  ),
  rateCents: amountInputSchema
    .refine((cents) => cents >= MIN_RATE_EUROS * 100, `period_rate_too_low:${MIN_RATE_EUROS}`)
    .refine((cents) => cents <= MAX_RATE_EUROS * 100, `period_rate_range:${MAX_RATE_EUROS}`),
  startDate: z.string().min(1, 'required'),
});

const periodsSchema = z.array(periodSchema).superRefine((periods, context) => {
  for (const [index, { endDate, startDate }] of periods.entries()) {
    if (!startDate || !endDate) {
      continue;
    }
    if (endDate < startDate) {
      context.addIssue({ code: 'custom', message: 'period_reversed', path: [index, 'endDate'] });
    }
    const startsInOtherPeriod = periods.some(
      (other, otherIndex) =>
        otherIndex !== index &&
        other.startDate !== '' &&
        other.startDate <= startDate &&
        startDate <= other.endDate,
    );
    if (startsInOtherPeriod) {
      context.addIssue({ code: 'custom', message: 'periods_overlap', path: [index, 'startDate'] });
    }
  }
});

const goalsSchema = z
  .array(z.object({ id: z.string().nullish(), text: buildOptionalTextSchema(MAX_GOAL_LENGTH) }))
  .superRefine((goals, context) => {
    // A merge keeps both wordings of a goal that two managers edited.
    for (const [index, { id }] of goals.entries()) {
      if (id && goals.findIndex((goal) => goal.id === id) < index) {
        context.addIssue({ code: 'custom', message: 'goal_repeated', path: [index, 'text'] });
      }
    }
  })
  .transform((goals) => goals.filter(({ text }) => text !== ''));

export const caseFormSchema = z.object({
  approvalPeriods: periodsSchema,
  assignedWorkerIds: z
    .array(z.string())
    .max(MAX_ASSIGNED_WORKERS, `too_many_workers:${MAX_ASSIGNED_WORKERS}`),
  caseLeadId: z.string().min(1, 'case_lead_required'),
  clientRef: nameSchema,
  goals: goalsSchema,
  helpType: z.string().pipe(z.enum(HELP_TYPES, 'help_type_required')),
  name: nameSchema,
  welfareOfficeId: z.string().min(1, 'welfare_office_required'),
});

/** The fields of a case that the editor changes. */
export type CaseContent = z.output<typeof caseFormSchema>;
export type CaseFormValues = z.input<typeof caseFormSchema>;
type PeriodFormValues = z.input<typeof periodSchema>;

/** A follow-up approval usually starts the day after previousPeriod, on the same terms. */
export function buildNextPeriod(previousPeriod?: PeriodFormValues): PeriodFormValues {
  return {
    endDate: '',
    grantedMinutesPerMonth: previousPeriod?.grantedMinutesPerMonth ?? '',
    rateCents: previousPeriod?.rateCents ?? '',
    startDate: previousPeriod?.endDate ? addDays(previousPeriod.endDate, 1) : '',
  };
}

export const BLANK_CASE_VALUES: CaseFormValues = {
  approvalPeriods: [buildNextPeriod()],
  assignedWorkerIds: [],
  caseLeadId: '',
  clientRef: '',
  goals: [],
  helpType: '',
  name: '',
  welfareOfficeId: '',
};

export function extractCaseContent(caseFile: CaseFile): CaseContent {
  const { assignedWorkerIds, caseLeadId, clientRef, helpType, name, welfareOfficeId } = caseFile;
  return {
    approvalPeriods: caseFile.approvalPeriods.map(
      ({ endDate, grantedMinutesPerMonth, rateCents, startDate }) => ({
        endDate,
        grantedMinutesPerMonth,
        // Null only for care workers, who cannot open the editor.
        rateCents: rateCents ?? 0,
        startDate,
      }),
    ),
    assignedWorkerIds,
    caseLeadId,
    clientRef,
    goals: caseFile.goals.map(({ id, text }) => ({ id, text })),
    helpType,
    name,
    welfareOfficeId,
  };
}
