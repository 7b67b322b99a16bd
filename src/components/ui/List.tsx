import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export type ListRef<Item> = FlashListRef<Item>;

const ItemCountContext = createContext({ current: 0 });

// New rows, such as a mail that just arrived, appear at the top instead of being scrolled out of view.
const UNANCHORED = { disabled: true };

/** The app's virtualized list. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<ListRef<Item>> }): ReactElement {
  const itemCount = useRef(0);
  useLayoutEffect(() => {
    itemCount.current = props.data?.length ?? 0;
  });
  return (
    <ItemCountContext value={itemCount}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={UNANCHORED}
        CellRendererComponent={Cell}
        {...props}
      />
    </ItemCountContext>
  );
}

/**
 * FlashList 2.3 throws, which ends a native app, when a cell's layout event arrives after the data has shrunk
 * below its index (Shopify/flash-list#2291). This cell drops such an event.
 */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const itemCount = useContext(ItemCountContext);
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (index < itemCount.current) onLayout?.(event);
      }}
    />
  );
}
