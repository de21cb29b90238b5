import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { metrics } from '@/assets/theme';
import { Touchable, Typography } from '@/components/atoms';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useTheme } from '@/context/theme';

type Props<Value extends string> = {
  label: string;
  onChange: (value: Value) => void;
  options: { label: string; value: Value }[];
  value: Value;
};

export function SegmentedControl<Value extends string>({
  label,
  onChange,
  options,
  value,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View
      aria-label={label}
      role="radiogroup"
      style={[styles.track, { backgroundColor: colors.primarySoft }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            aria-checked={isSelected}
            key={option.value}
            onPress={() => onChange(option.value)}
            role="radio"
            style={[
              styles.segment,
              hasLargeText && styles.stackedSegment,
              isSelected && { backgroundColor: colors.surface },
            ]}
          >
            <Typography centered color={isSelected ? 'text' : 'muted'} variant="captionStrong">
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    borderRadius: 11,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: metrics.touchTarget,
    minWidth: '24%',
    paddingHorizontal: 6,
  },
  stackedSegment: { minWidth: '100%' },
  track: { borderRadius: 14, flexDirection: 'row', flexWrap: 'wrap', padding: 3 },
});
