import PenLine from 'lucide-react-native/icons/pen-line';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { metrics } from '@/assets/theme';
import { Icon, Touchable, Typography } from '@/components/atoms';
import { useTheme } from '@/context/theme';
import { parseDate } from '@/domain/calendar';
import { formatDate } from '@/i18n/format';

type Props = {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: string) => void;
  openCount: number;
  visitCount: number;
};

// Seven columns leave no room for larger text.
const MAX_FONT_SCALE = 1.4;

export const WeekDay = memo(function WeekDay({
  date,
  isSelected,
  isToday,
  onSelect,
  openCount,
  visitCount,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = [
    formatDate(date, 'weekdayLong'),
    visitCount > 0 && t('today.visitCount', { count: visitCount }),
    openCount > 0 && t('today.openCount', { count: openCount }),
  ]
    .filter(Boolean)
    .join(', ');
  const secondaryColor = isSelected ? 'onPrimary' : 'muted';

  return (
    <Touchable
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onSelect(date)}
      role="radio"
      style={[
        styles.day,
        isToday && { backgroundColor: colors.primarySoft },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <Typography color={secondaryColor} maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption">
        {formatDate(date, 'weekday').slice(0, 2)}
      </Typography>
      <Typography
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        tabular
        variant="strong"
      >
        {parseDate(date).day}
      </Typography>
      <View style={styles.marker}>
        {openCount > 0 && (
          <Icon color={isSelected ? 'onPrimary' : 'warningFill'} glyph={PenLine} size={12} />
        )}
        {openCount === 0 && visitCount > 0 && (
          <View style={[styles.dot, { backgroundColor: colors[secondaryColor] }]} />
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    borderRadius: metrics.radius,
    paddingBottom: 5,
    paddingTop: 6,
    width: metrics.touchTarget,
  },
  dot: { borderRadius: 3, height: 6, width: 6 },
  marker: { height: 12, justifyContent: 'center' },
});
