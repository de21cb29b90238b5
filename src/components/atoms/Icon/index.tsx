import type { LucideIcon } from 'lucide-react-native';

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/assets/theme';

import { useTheme } from '@/context/theme';

type Props = { color?: ColorName; glyph: LucideIcon; size?: number };

export const Icon = memo(function Icon({
  color = 'muted',
  glyph: Glyph,
  size = 20,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
