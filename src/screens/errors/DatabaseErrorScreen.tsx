import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { FullScreenError } from './FullScreenError';

export function DatabaseErrorScreen({
  status,
}: {
  status: 'databaseUnreadable' | 'databaseTooNew';
}) {
  const { startup } = useServices();
  const { translate } = useTranslation();
  return (
    <FullScreenError
      title={translate(`ui.${status}.title`)}
      message={translate(`ui.${status}.message`)}
      onRetry={() => void startup.startServices()}
    />
  );
}
