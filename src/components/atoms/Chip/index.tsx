import type { ReactNode } from 'react';

import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { metrics } from '@/assets/theme';
import { useTheme } from '@/context/theme';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

type Props = { label: string; onPress: () => void; selected: boolean };

export function Chip({ label, onPress, selected }: Props): ReactNode {
  const { colors } = useTheme();
  const colorStyle = selected
    ? { backgroundColor: colors.primarySoft, borderColor: colors.primarySoft }
    : { borderColor: colors.border };
  return (
    <Touchable
      aria-checked={selected}
      onPress={() => onPress()}
      role="checkbox"
      style={[styles.chip, colorStyle]}
    >
      {selected && <Icon color="primary" glyph={Check} size={14} />}
      <Typography color={selected ? 'primary' : 'muted'} variant="pill">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: 22,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 5,
    maxWidth: '100%',
    minHeight: metrics.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
});
