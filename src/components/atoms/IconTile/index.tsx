import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/assets/theme';

import { useTheme } from '@/context/theme';

import { Icon } from '../Icon';

type Props = { icon: LucideIcon; large?: boolean; tone?: Tone };

export function IconTile({ icon, large, tone = 'primary' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon color={tone} glyph={icon} size={large ? 44 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  large: { borderRadius: 32, height: 96, width: 96 },
  tile: { alignItems: 'center', borderRadius: 12, height: 44, justifyContent: 'center', width: 44 },
});
