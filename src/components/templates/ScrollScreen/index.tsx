import type { ReactNode } from 'react';

import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { metrics } from '@/assets/theme';

import { getContentPadding, ScreenFrame, type ScreenFrameProps } from '../ScreenFrame';
import { useFocusedInputScroll } from './useFocusedInputScroll';

type Props = ScreenFrameProps & {
  children: ReactNode;
  refresh?: { onRefresh: () => void; refreshing: boolean };
};

export function ScrollScreen({ children, refresh, ...frameProps }: Props): ReactNode {
  const focusedInputScroll = useFocusedInputScroll();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        contentContainerStyle={[styles.content, getContentPadding(frameProps)]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh && <RefreshControl {...refresh} />}
        {...focusedInputScroll}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: metrics.gap },
});
