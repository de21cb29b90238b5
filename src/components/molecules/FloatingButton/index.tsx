import type { ReactNode } from 'react';

import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { metrics } from '@/assets/theme';
import { Icon, Touchable } from '@/components/atoms';
import { useTheme } from '@/context/theme';

type Props = { label: string; onPress: () => void };

export function FloatingButton({ label, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors.primary, boxShadow: `0 8px 14px -6px ${colors.scrim}` },
      ]}
    >
      <Icon color="onPrimary" glyph={Plus} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: 28,
    bottom: 16,
    height: 56,
    justifyContent: 'center',
    position: 'absolute',
    right: metrics.gutter,
    width: 56,
  },
});
