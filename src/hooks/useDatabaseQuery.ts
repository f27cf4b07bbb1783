import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DataTopic } from '@/database/database';

interface DatabaseQueryOptions<Result> {
  /** Identifies the query and its arguments. */
  key: readonly unknown[];
  /** The query runs again after each write to one of these topics. */
  topics: DataTopic[];
  /** Must resolve to `null`, not `undefined`, when there is no result. */
  loadData: () => Promise<Result>;
  /** Shows the previous key's result while the new one loads, as a search field needs. */
  keepsPreviousData?: boolean;
  isEnabled?: boolean;
}

export function useDatabaseQuery<Result>({
  key,
  topics,
  loadData,
  keepsPreviousData = false,
  isEnabled = true,
}: DatabaseQueryOptions<Result>): UseQueryResult<Result> {
  return useQuery({
    queryKey: key,
    queryFn: loadData,
    meta: { topics },
    enabled: isEnabled,
    ...(keepsPreviousData && { placeholderData: keepPreviousData }),
  });
}
