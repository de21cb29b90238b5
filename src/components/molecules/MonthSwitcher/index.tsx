import type { ReactNode } from 'react';

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconButton, Typography } from '@/components/atoms';
import { addMonths, getCurrentMonth } from '@/domain/calendar';
import { formatDate } from '@/i18n/format';

type Props = { month: string; onChange: (month: string) => void };

/** Steps through months, up to the current one. */
export function MonthSwitcher({ month, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Typography aria-live="polite" centered variant="strong">
        {formatDate(month, 'monthYear')}
      </Typography>
      <IconButton
        disabled={month >= getCurrentMonth()}
        icon={ChevronRight}
        label={t('common.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between', padding: 2 },
});
