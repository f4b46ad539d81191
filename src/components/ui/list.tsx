import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import { useTheme } from '@/theme/theme';
import { RowGroupCell } from './card';
import { GUTTER, useBottomPadding } from './screen';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  data: Item[];
  onRefresh: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list with the screen's gutters and pull to refresh. */
export function List<Item>({ onRefresh, ...props }: ListProps<Item>) {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  // Separate from the query's state, so that a background refetch shows no spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.link}
          colors={[colors.link]}
          progressBackgroundColor={colors.card}
        />
      }
      {...props}
    />
  );
}

export function CardSeparator() {
  return <View className="h-3" />;
}

interface RowListProps<Item> extends Omit<ListProps<Item>, 'renderItem'> {
  renderRow: (item: Item) => ReactElement;
}

/** A List whose rows form one card. */
export function RowList<Item>({ renderRow, ...props }: RowListProps<Item>) {
  return (
    <List
      {...props}
      renderItem={({ item, index }) => (
        <RowGroupCell index={index} rowCount={props.data.length}>
          {renderRow(item)}
        </RowGroupCell>
      )}
    />
  );
}
