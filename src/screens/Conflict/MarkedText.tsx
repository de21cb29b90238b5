import type { ReactNode } from 'react';

import type { TextSegment } from '@/domain/entryDiff';

import { Typography } from '@/components/atoms';
import { useTheme } from '@/context/theme';

type Props = { segments: TextSegment[] };

/** Marks changed segments by weight as well as by colour. */
export function MarkedText({ segments }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Typography selectable>
      {segments.map(({ isChanged, text }, index) =>
        isChanged ? (
          <Typography
            color="warning"
            key={index}
            style={{ backgroundColor: colors.warningSoft }}
            testID="difference"
            variant="strong"
          >
            {text}
          </Typography>
        ) : (
          text
        ),
      )}
    </Typography>
  );
}
