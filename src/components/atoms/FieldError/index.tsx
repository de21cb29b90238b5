import type { ReactNode } from 'react';

import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { translateError } from '@/i18n/errors';

import { Icon } from '../Icon';
import { Row } from '../Row';
import { Typography } from '../Typography';

type Props = { code: string | undefined };

export function FieldError({ code }: Props): ReactNode {
  if (!code) {
    return null;
  }
  return (
    <Row align="flex-start" aria-live="polite" gap={6} role="alert">
      <Icon color="danger" glyph={CircleAlert} size={18} />
      <Typography color="danger" variant="caption">
        {translateError(code)}
      </Typography>
    </Row>
  );
}
