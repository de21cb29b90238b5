import { z } from 'zod';

import type { Schemas } from './types';

export type Absence = Schemas['AbsenceResponse'];

export const ABSENCE_KINDS = ['vacation', 'sick', 'other'] as const;

export const absenceFormSchema = z
  .object({ from: z.string(), kind: z.enum(ABSENCE_KINDS), to: z.string() })
  .refine(({ from, to }) => from <= to, { error: 'absence_end_before_start', path: ['to'] });

export type AbsenceFormValues = z.infer<typeof absenceFormSchema>;
