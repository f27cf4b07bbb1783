import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { playHaptic } from './haptics';
import { ReorderableRow } from './ReorderableRow';

/** Vertical travel before a drag starts, which leaves horizontal swipes to the rows. */
const ACTIVATION_DISTANCE = 8;
/** How long a dropped order is shown while `items` has not changed. */
const DROP_TIMEOUT_MS = 2000;

interface ReorderableListProps<Item> {
  /** Must keep its identity between renders while its content is unchanged. */
  items: Item[];
  getKey: (item: Item) => string;
  /** The accessibility label of a row. */
  getLabel: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (item: Item) => void;
  onPressItem?: (item: Item) => void;
  onLongPressItem?: (item: Item) => void;
  /** A fixed item is drawn as it is, and cannot be dragged or removed. */
  isFixed?: (item: Item) => boolean;
  header?: ReactElement;
  footer?: ReactElement | undefined;
  bottomPadding?: number;
  onScrollOffsetChange?: (offset: number) => void;
}

/** A list with drag to reorder and swipe to remove, and accessibility actions for both. */
export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onMove,
  onRemove,
  onPressItem,
  onLongPressItem,
  isFixed,
  header,
  footer,
  bottomPadding = 0,
  onScrollOffsetChange,
}: ReorderableListProps<Item>) {
  // The dropped order stays on screen until the owner has saved it and passes new items.
  const [drop, setDrop] = useState<{ source: Item[]; reordered: Item[] } | null>(null);
  const visibleItems = drop?.source === items ? drop.reordered : items;

  useEffect(() => {
    if (drop === null) return undefined;
    const timeout = setTimeout(() => setDrop(null), DROP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [drop]);

  function renderRow({ item, getIndex, drag, isActive }: RenderItemParams<Item>) {
    const index = getIndex() ?? 0;
    if (isFixed?.(item)) return renderItem(item, index);
    // The list memoizes its rows, so a handler must read the index when it runs.
    const moveBy = (offset: number) => {
      const fromIndex = getIndex() ?? index;
      onMove(fromIndex, fromIndex + offset);
    };
    return (
      <ReorderableRow
        label={getLabel(item)}
        isDragging={isActive}
        onDragStart={drag}
        onRemove={() => onRemove(item)}
        onPress={onPressItem && (() => onPressItem(item))}
        onLongPress={onLongPressItem && (() => onLongPressItem(item))}
        onMoveUp={index > 0 ? () => moveBy(-1) : undefined}
        onMoveDown={index < visibleItems.length - 1 ? () => moveBy(1) : undefined}
      >
        {renderItem(item, index)}
      </ReorderableRow>
    );
  }

  return (
    <DraggableFlatList
      data={visibleItems}
      keyExtractor={getKey}
      renderItem={renderRow}
      activationDistance={ACTIVATION_DISTANCE}
      onDragBegin={() => playHaptic('impact')}
      onPlaceholderIndexChange={() => playHaptic('selection')}
      onDragEnd={({ from, to, data }) => {
        if (from === to) return;
        setDrop({ source: items, reordered: data });
        onMove(from, to);
      }}
      {...(onScrollOffsetChange && { onScrollOffsetChange })}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={12}
      windowSize={7}
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
