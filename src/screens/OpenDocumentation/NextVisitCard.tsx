import type { FC } from 'react';

export const NextVisitCard: FC<{ savedEntryId: string }> = () => null;
