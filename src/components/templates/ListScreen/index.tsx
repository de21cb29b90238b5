import type { ReactNode } from 'react';

import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { metrics } from '@/assets/theme';
import { Column } from '@/components/atoms';

import { getContentPadding, ScreenFrame, type ScreenFrameProps } from '../ScreenFrame';

type Props<Item> = Pick<
  FlatListProps<Item>,
  'data' | 'initialNumToRender' | 'keyExtractor' | 'onEndReached' | 'renderItem'
> &
  ScreenFrameProps & {
    /** Scrolls with the list, above its rows. */
    children?: ReactNode;
    emptyState?: ReactNode;
    listFooter?: ReactNode;
    refresh?: { onRefresh: () => void; refreshing: boolean };
    /** Puts a gap between rows that are cards of their own. */
    spaced?: boolean;
  };

function RowGap(): ReactNode {
  return <View style={styles.spaceBelow} />;
}

// Not FlashList: version 2.3 can throw "not enough layouts" when a list shrinks.
export function ListScreen<Item>({
  children,
  emptyState,
  floatingAction,
  footer,
  header,
  listFooter,
  refresh,
  spaced,
  ...listProps
}: Props<Item>): ReactNode {
  return (
    <ScreenFrame floatingAction={floatingAction} footer={footer} header={header}>
      <FlatList
        contentContainerStyle={[styles.grow, getContentPadding({ floatingAction })]}
        ItemSeparatorComponent={spaced ? RowGap : undefined}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<View style={styles.grow}>{emptyState}</View>}
        ListFooterComponent={
          listFooter ? <Column style={styles.spaceAbove}>{listFooter}</Column> : undefined
        }
        ListHeaderComponent={
          children ? <Column style={styles.spaceBelow}>{children}</Column> : undefined
        }
        // Rows then render only if their item or renderItem changes.
        strictMode
        windowSize={5}
        {...refresh}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  spaceAbove: { paddingTop: metrics.gap },
  spaceBelow: { paddingBottom: metrics.gap },
});
