import { ActionSheet } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';

export function ImportSourceSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}) {
  const { importer } = useServices();
  const { translate } = useTranslation();
  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={translate('importing.title')}
      subtitle={translate('importing.subtitle')}
      actions={[
        {
          icon: 'musical-note-outline',
          label: translate('importing.files'),
          description: translate('importing.filesDescription'),
          onPress: () => void importer.importPickedFiles(),
        },
        {
          icon: 'folder-open-outline',
          label: translate('importing.directory'),
          description: translate('importing.directoryDescription'),
          onPress: () => void importer.importPickedDirectory(),
        },
      ]}
    />
  );
}
