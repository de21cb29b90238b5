import type { ReactNode } from 'react';

import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/atoms';
import { toLocalDate } from '@/domain/calendar';
import { formatDate } from '@/i18n/format';

type Props = { codeExpiresAt: null | string };

export function InvitePill({ codeExpiresAt }: Props): ReactNode {
  const { t } = useTranslation();
  if (codeExpiresAt === null) {
    return <Pill icon={TriangleAlert} label={t('team.invite.expired')} tone="warning" />;
  }
  const date = formatDate(toLocalDate(codeExpiresAt), 'dayMonthShort');
  return <Pill icon={Hourglass} label={t('team.invite.validUntil', { date })} />;
}
