import type { ReactNode } from 'react';

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Row, Typography } from '@/components/atoms';
import { DURATION_STEP_MINUTES, MAX_DURATION_MINUTES } from '@/domain/entryForm';
import { formatDuration } from '@/i18n/format';

type Props = { minutes: number; onChange: (minutes: number) => void };

export function DurationStepper({ minutes, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Column gap={0} grow>
        <Typography color="muted" variant="caption">
          {t('common.duration')}
        </Typography>
        <Typography aria-live="polite" variant="strong">
          {formatDuration(minutes)}
        </Typography>
      </Column>
      <IconButton
        disabled={minutes <= DURATION_STEP_MINUTES}
        icon={Minus}
        label={t('common.decreaseDuration')}
        onPress={() => onChange(minutes - DURATION_STEP_MINUTES)}
        variant="soft"
      />
      <IconButton
        disabled={minutes >= MAX_DURATION_MINUTES}
        icon={Plus}
        label={t('common.increaseDuration')}
        onPress={() => onChange(minutes + DURATION_STEP_MINUTES)}
        variant="soft"
      />
    </Row>
  );
}
