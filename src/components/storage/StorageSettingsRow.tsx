import { router } from 'expo-router';
import { SettingsRow } from '@/components/ui';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';

export function StorageSettingsRow() {
  const { translate } = useTranslation();
  const storageMode = useSetting('storageMode') ?? 'local';
  return (
    <SettingsRow
      label={translate('settings.storage.label')}
      value={translate(`settings.storage.${storageMode}`)}
      onPress={() => router.navigate('/storage')}
    />
  );
}
