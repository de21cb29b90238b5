import type { ReactNode } from 'react';

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { metrics } from '@/assets/theme';
import { Column } from '@/components/atoms';

import { getContentPadding, ScreenFrame, type ScreenFrameProps } from '../ScreenFrame';

type Props<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'getItemType' | 'keyExtractor' | 'onEndReached' | 'renderItem'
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
      <FlashList
        contentContainerStyle={getContentPadding({ floatingAction })}
        ItemSeparatorComponent={spaced ? RowGap : undefined}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<View>{emptyState}</View>}
        ListFooterComponent={
          listFooter ? <Column style={styles.spaceAbove}>{listFooter}</Column> : undefined
        }
        ListHeaderComponent={
          children ? <Column style={styles.spaceBelow}>{children}</Column> : undefined
        }
        // A new first row must become visible instead of being inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        {...refresh}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  spaceAbove: { paddingTop: metrics.gap },
  spaceBelow: { paddingBottom: metrics.gap },
});
