import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonRow } from '@/components/ui';
import { useScrollToTopOnTabPress } from '@/navigation/useScrollToTopOnTabPress';
import { IndexStrip } from './IndexStrip';
import { useJumpToIndex } from './useJumpToIndex';
import { usePagedRow, type PagedListData } from './usePagedList';

const MIN_INDEXED_ROW_COUNT = 8;

interface PagedRowProps<Row> {
  list: PagedListData<Row>;
  index: number;
  renderRow: (row: Row, index: number) => ReactElement;
  /** Shown while a row loads. It must have the height of a row. */
  placeholder?: ReactElement | undefined;
}

function PagedRow<Row>({ list, index, renderRow, placeholder }: PagedRowProps<Row>) {
  const row = usePagedRow(list, index);
  return row === undefined ? (placeholder ?? <SkeletonRow />) : renderRow(row, index);
}

type PagedListProps<Row> = Omit<PagedRowProps<Row>, 'index'> &
  Pick<
    FlashListProps<number>,
    'ListHeaderComponent' | 'numColumns' | 'onScroll' | 'refreshControl'
  > & {
    hasIndexStrip?: boolean;
    bottomPadding?: number;
    horizontalPadding?: number;
  };

/** A list of any length that loads only the pages on screen. */
export function PagedList<Row>({
  list,
  renderRow,
  placeholder,
  hasIndexStrip = false,
  bottomPadding = 0,
  horizontalPadding = 0,
  ...listProps
}: PagedListProps<Row>) {
  const listRef = useRef<FlashListRef<number>>(null);
  const { rowCount, sections } = list.summary;
  const indices = useMemo(() => Array.from({ length: rowCount }, (_, index) => index), [rowCount]);

  const jumpToIndex = useJumpToIndex(listRef);
  useScrollToTopOnTabPress(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.search]);

  return (
    <View style={styles.list}>
      <FlashList
        {...listProps}
        ref={listRef}
        data={indices}
        renderItem={({ index }) => (
          <PagedRow list={list} index={index} renderRow={renderRow} placeholder={placeholder} />
        )}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={!hasIndexStrip}
        contentContainerStyle={{
          paddingBottom: bottomPadding,
          paddingHorizontal: horizontalPadding,
        }}
      />
      {hasIndexStrip && rowCount >= MIN_INDEXED_ROW_COUNT && (
        <IndexStrip sections={sections} bottomOffset={bottomPadding} onSelect={jumpToIndex} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
