import type { ReactNode } from 'react';

import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/atoms';

type Props = { status: keyof typeof STATUS_STYLES };

const STATUS_STYLES = {
  failed: { icon: MailX, tone: 'danger' },
  queued: { icon: Mail, tone: 'primary' },
  sent: { icon: MailCheck, tone: 'success' },
} as const;

export function EmailStatusPill({ status }: Props): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`invoices.email.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
