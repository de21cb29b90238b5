import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/context/theme';

export const Divider = memo(function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ backgroundColor: colors.border, height: 1 }} />;
});
