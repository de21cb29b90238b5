import { z } from 'zod';

import { getCurrentDate } from './calendar';
import { amountInputSchema } from './numberInput';
import { buildRequiredTextSchema } from './text';

const MAX_PAYMENT_EUROS = 100_000_000;
const MAX_REASON_LENGTH = 500;

export const paymentFormSchema = z.object({
  amountCents: z
    .string()
    .refine((text) => !/^[\s€]*[-–−]/.test(text), 'payment_not_positive')
    .pipe(amountInputSchema)
    .pipe(
      z
        .number()
        .positive('payment_not_positive')
        .max(MAX_PAYMENT_EUROS * 100, `payment_too_large:${MAX_PAYMENT_EUROS}`),
    ),
  date: z.string().refine((date) => date <= getCurrentDate(), 'payment_date_in_future'),
});

export type PaymentFormOutput = z.output<typeof paymentFormSchema>;

export const cancellationFormSchema = z.object({
  reason: buildRequiredTextSchema(MAX_REASON_LENGTH),
});
