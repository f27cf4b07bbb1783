import { EmptyState } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';

export function NoResults({ search, onClear }: { search: string; onClear: () => void }) {
  const { translate } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={translate('library.noResults.title')}
      message={translate('library.noResults.message', { search })}
      action={{ label: translate('library.noResults.action'), onPress: onClear }}
    />
  );
}
