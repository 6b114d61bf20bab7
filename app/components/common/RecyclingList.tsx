import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** By default, FlashList follows a visible item when the data changes, which scrolls a new first item out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };
/** By default, the first screenful mounts two rows at a time, with a layout pass for each pair. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 8 };

/**
 * A layout event can arrive after the data has shrunk, and FlashList throws when the handler's index no longer exists.
 * The event therefore goes to the cell's current handler, and nowhere once the cell is unmounted.
 */
function ListCell({ ref, onLayout, style, children }: ViewProps & { ref?: Ref<View> }) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}

/** The list for data of any length. Its parent must bound its height, or it mounts every item. */
export function RecyclingList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      overrideProps={FIRST_RENDER_OPTIONS}
      {...props}
    />
  );
}
