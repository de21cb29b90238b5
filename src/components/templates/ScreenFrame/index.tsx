import type { ReactNode } from 'react';

import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics } from '@/assets/theme';
import { FloatingButton } from '@/components/molecules';
import { useTheme } from '@/context/theme';

export type ScreenFrameProps = {
  /** The "+" button. */
  floatingAction?: { label: string; onPress: () => void };
  /** The primary action, fixed above the keyboard. */
  footer?: ReactNode;
  header?: ReactNode;
};

type Props = ScreenFrameProps & { children: ReactNode };

export function ScreenFrame({ children, floatingAction, footer, header }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so its inset is not needed while the keyboard is open.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingTop: insets.top,
        },
      ]}
    >
      {header}
      <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>
        {children}
        {floatingAction && <FloatingButton {...floatingAction} />}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderTopColor: colors.border,
              paddingBottom: bottomInset + metrics.gap,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

export function getContentPadding({
  floatingAction,
}: ScreenFrameProps): Record<'paddingBottom' | 'paddingHorizontal' | 'paddingTop', number> {
  return {
    paddingBottom: floatingAction ? metrics.floatingButtonClearance : metrics.gutter,
    paddingHorizontal: metrics.gutter,
    paddingTop: 4,
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { borderTopWidth: 1, gap: 8, paddingHorizontal: metrics.gutter, paddingTop: metrics.gap },
});
