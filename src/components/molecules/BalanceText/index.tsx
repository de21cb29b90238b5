import type { ReactNode } from 'react';

import type { TextVariant } from '@/assets/theme';

import { Typography } from '@/components/atoms';
import { formatBalance } from '@/i18n/format';

type Props = {
  /** Null if no target applies. */
  minutes: null | number;
  variant: TextVariant;
};

export function BalanceText({ minutes, variant }: Props): ReactNode {
  const signColor = minutes !== null && minutes < 0 ? 'warning' : 'success';
  return (
    <Typography color={minutes ? signColor : 'muted'} tabular variant={variant}>
      {minutes === null ? '–' : formatBalance(minutes)}
    </Typography>
  );
}
