import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/context/theme';

type Props = { children: ReactNode };

const CORNER_PATH =
  'M1 26V12A11 11 0 0 1 12 1H26 M74 1H88A11 11 0 0 1 99 12V26 M99 74V88A11 11 0 0 1 88 99H74 M26 99H12A11 11 0 0 1 1 88V74';

/** The viewfinder around a camera preview. */
export function ScanFrame({ children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface }]}>
      {children}
      <View aria-hidden style={styles.corners}>
        <Svg height="100%" preserveAspectRatio="none" viewBox="0 0 100 100" width="100%">
          <Path
            d={CORNER_PATH}
            fill="none"
            stroke={colors.primary}
            strokeLinecap="round"
            strokeWidth={2}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corners: { inset: 0, pointerEvents: 'none', position: 'absolute' },
  frame: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: 30,
    gap: 8,
    justifyContent: 'center',
    minHeight: 250,
    overflow: 'hidden',
    padding: 20,
    width: 250,
  },
});
