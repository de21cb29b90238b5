import { z } from 'zod';

import type { Schemas } from './types';

import { parsePosition } from './coordinates';
import { buildIntegerInputSchema } from './numberInput';
import { nameSchema } from './text';

export type Site = Schemas['SiteResponse'];

export const DEFAULT_RADIUS_M = 150;

export const siteFormSchema = z.object({
  name: nameSchema,
  position: z
    .string()
    .transform(parsePosition)
    .pipe(z.object({ lat: z.number(), lng: z.number() }, 'position_invalid')),
  radiusM: buildIntegerInputSchema(10, 5000, 'radius_invalid'),
});
