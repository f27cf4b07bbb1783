import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { useStore } from 'zustand';
import { useDriveProblem } from '@/components/cloud/useDriveProblem';
import { StorageBanners } from '@/components/storage/StorageBanners';
import { EmptyState, ErrorState, Glow, Screen, SearchField, SkeletonRows } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useBottomBarsHeight } from '@/navigation/useBottomBarsHeight';
import { spacing } from '@/theme';
import { LibraryBanner } from './LibraryBanner';
import { NoResults } from './NoResults';
import { TabHeader } from './TabHeader';
import { useRescanControl } from './useRescanControl';

export interface TabListProps {
  bottomPadding: number;
  refreshControl: ReactElement<RefreshControlProps>;
}

interface LibraryTabProps<Data> {
  title: string;
  getSubtitle: (data: Data) => string;
  headerButtons: ReactNode;
  searchText: string;
  searchPlaceholder: string;
  onSearchTextChange: (text: string) => void;
  query: UseQueryResult<Data>;
  rowCount: number;
  /** Whether a running scan can add rows, in which case an empty list is still loading. */
  isFilledByScan?: boolean;
  skeleton?: ReactNode;
  emptyState: ReactNode;
  renderList: (data: Data, listProps: TabListProps) => ReactNode;
}

/** The header, search field, banner and states that the five list tabs share. */
export function LibraryTab<Data extends { search: string }>({
  title,
  getSubtitle,
  headerButtons,
  searchText,
  searchPlaceholder,
  onSearchTextChange,
  query,
  rowCount,
  isFilledByScan = false,
  skeleton = <SkeletonRows rowCount={10} />,
  emptyState,
  renderList,
}: LibraryTabProps<Data>) {
  const bottomPadding = useBottomBarsHeight();
  const refreshControl = useRescanControl();
  const isScanPending = useStore(
    useServices().scan.store,
    ({ status, hasScanned }) => status === 'indexing' || (!hasScanned && status !== 'failed'),
  );
  const { data, isError } = query;
  const hasNoRows = data?.search === '' && rowCount === 0;
  const isLoading = query.isPending || (hasNoRows && isFilledByScan && isScanPending);
  const isEmpty = hasNoRows && !isLoading && !isError;
  const driveProblem = useDriveProblem();
  const isEmptiedByDrive = isEmpty && isFilledByScan && driveProblem !== null;

  function renderContent(): ReactNode {
    if (isLoading) return skeleton;
    if (data && !isError && rowCount > 0)
      return renderList(data, { bottomPadding, refreshControl });
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.state, { paddingBottom: bottomPadding }]}
      >
        {isError && <ErrorState onRetry={() => void query.refetch()} />}
        {isEmptiedByDrive && <EmptyState icon="cloud-offline-outline" {...driveProblem} />}
        {isEmpty && !isEmptiedByDrive && emptyState}
        {!isError && !isEmpty && (
          <NoResults search={data?.search ?? ''} onClear={() => onSearchTextChange('')} />
        )}
      </ScrollView>
    );
  }

  return (
    <Screen>
      {isEmpty && <Glow />}
      {/* A blank subtitle keeps the search field still while the list loads. */}
      <TabHeader title={title} subtitle={data && !hasNoRows ? getSubtitle(data) : '\u00a0'}>
        {headerButtons}
      </TabHeader>
      <View style={styles.controls}>
        {(!isEmpty || searchText !== '') && (
          <SearchField
            value={searchText}
            placeholder={searchPlaceholder}
            onChangeText={onSearchTextChange}
          />
        )}
        {!isEmptiedByDrive && <StorageBanners problem={driveProblem} />}
        <LibraryBanner />
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  state: { flexGrow: 1 },
});
