import type { ReactNode } from 'react';

import CalendarOff from 'lucide-react-native/icons/calendar-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { BillingLine } from '@/domain/billing';

import { IconTile } from '@/components/atoms';
import { CardList, ListRow, SectionHeading } from '@/components/molecules';
import { formatHours } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { line: BillingLine };

/** What needs attention, its effect on the amount and a link to where it is resolved. */
export function AttentionList({ line }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { caseId, month } = line;
  const rows = [
    line.overGrantMinutes > 0 && {
      icon: TriangleAlert,
      onPress: () => navigation.push('CaseDetail', { caseId }),
      subtitle: t('billing.attention.included'),
      title: t('billing.attention.overGrant', { hours: formatHours(line.overGrantMinutes) }),
    },
    line.outsidePeriodMinutes > 0 && {
      icon: CalendarOff,
      onPress: () => navigation.push('CaseDetail', { caseId }),
      subtitle: t('billing.attention.excluded'),
      title: t('billing.attention.outsidePeriod', {
        hours: formatHours(line.outsidePeriodMinutes),
      }),
    },
    line.undocumentedAppointmentCount > 0 && {
      icon: PenLine,
      onPress: () => navigation.navigate('CaseAppointments', { caseId, period: 'past' }),
      subtitle: t('billing.attention.excluded'),
      title: t('billing.attention.undocumented', { count: line.undocumentedAppointmentCount }),
    },
    line.unsignedMinutes > 0 && {
      icon: Signature,
      onPress: () => navigation.navigate('ServiceRecord', { caseId, month }),
      subtitle: t('billing.attention.included'),
      title: t('billing.attention.unsigned', { hours: formatHours(line.unsignedMinutes) }),
    },
  ].filter((row) => row !== false);

  return (
    rows.length > 0 && (
      <>
        <SectionHeading title={t('billing.attention.title')} />
        <CardList>
          {rows.map(({ icon, ...rowProps }) => (
            <ListRow
              key={rowProps.title}
              leading={<IconTile icon={icon} tone="warning" />}
              {...rowProps}
            />
          ))}
        </CardList>
      </>
    )
  );
}
