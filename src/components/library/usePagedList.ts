import type { DataTopic } from '@/database/database';
import type { ListOptions, ListSummary, SearchOptions } from '@/database/library.types';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const PAGE_SIZE = 100;

export interface PagedListSource<Row, Summary extends ListSummary = ListSummary> {
  key: readonly unknown[];
  topics: DataTopic[];
  loadSummary(options: SearchOptions): Promise<Summary>;
  loadRows(options: ListOptions): Promise<Row[]>;
}

/** The size and first page of a list. Its other pages load when one of their rows is rendered. */
export interface PagedListData<Row, Summary extends ListSummary = ListSummary> {
  source: PagedListSource<Row, Summary>;
  /** The search that these rows match, which lags behind the search field. */
  search: string;
  summary: Summary;
  firstPage: Row[];
}

export function usePagedList<Row, Summary extends ListSummary>(
  source: PagedListSource<Row, Summary>,
  searchText = '',
) {
  const search = searchText.trim();
  return useDatabaseQuery<PagedListData<Row, Summary>>({
    key: [...source.key, search],
    topics: source.topics,
    keepsPreviousData: true,
    async loadData() {
      const [summary, firstPage] = await Promise.all([
        source.loadSummary({ search }),
        source.loadRows({ search, limit: PAGE_SIZE }),
      ]);
      return { source, search, summary, firstPage };
    },
  });
}

/** Returns `undefined` while the page that holds `index` loads. Rows of a page share one query. */
export function usePagedRow<Row>(list: PagedListData<Row>, index: number): Row | undefined {
  const { source, search, firstPage } = list;
  const offset = index - (index % PAGE_SIZE);
  const { data: page } = useDatabaseQuery({
    key: [...source.key, search, offset],
    topics: source.topics,
    isEnabled: offset > 0,
    loadData: () => source.loadRows({ search, offset, limit: PAGE_SIZE }),
  });
  return (offset === 0 ? firstPage : page)?.[index - offset];
}
