import type { LucideIcon } from 'lucide-react-native';

import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName, Tone } from '@/assets/theme';

import { useTheme } from '@/context/theme';

import { Icon } from '../Icon';
import { Typography } from '../Typography';

type Props = { icon?: LucideIcon; label: string; tone?: 'hero' | 'neutral' | Tone };

function getPillColors(
  tone: NonNullable<Props['tone']>,
): [background: ColorName, foreground: ColorName] {
  if (tone === 'hero') {
    return ['heroSoft', 'onHero'];
  }
  return tone === 'neutral' ? ['transparent', 'muted'] : [`${tone}Soft`, tone];
}

export const Pill = memo(function Pill({ icon, label, tone = 'neutral' }: Props): ReactNode {
  const { colors } = useTheme();
  const [background, foreground] = getPillColors(tone);
  const borderColor = tone === 'neutral' ? colors.border : colors.transparent;
  return (
    <View style={[styles.pill, { backgroundColor: colors[background], borderColor }]}>
      {icon && <Icon color={foreground} glyph={icon} size={14} />}
      <Typography color={foreground} variant="pill">
        {label}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: 14,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
  },
});
