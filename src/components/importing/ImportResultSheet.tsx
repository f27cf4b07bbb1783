import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BottomSheet, Button, IconCircle, NoticeBanner } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { describeImportResult } from './describe-import-result';
import { SkippedFileList } from './SkippedFileList';

const toneIcons = {
  success: { icon: 'checkmark', color: 'success', backgroundColor: 'successFill' },
  neutral: { icon: 'information', color: 'violetText', backgroundColor: 'violetFill' },
  warning: { icon: 'warning-outline', color: 'warning', backgroundColor: 'warningFill' },
} as const;

export function ImportResultSheet() {
  const { importer, settings } = useServices();
  const { translate } = useTranslation();
  const result = useStore(importer.store, (state) =>
    state.status === 'finished' ? state.result : null,
  );
  const hasSeenNotice = useSetting('hasSeenImportNotice');
  const isLocalStorage = useSetting('storageMode') === 'local';
  if (result === null) return null;

  const { title, message, tone } = describeImportResult(result, translate);
  const showsNotice = isLocalStorage && !hasSeenNotice && result.addedCount > 0;

  function closeSheet(): void {
    importer.dismissResult();
    if (showsNotice) void settings.updateSettings({ hasSeenImportNotice: true });
  }

  return (
    <BottomSheet
      isVisible
      onClose={closeSheet}
      header={
        <View style={styles.icon}>
          <IconCircle {...toneIcons[tone]} />
        </View>
      }
      title={title}
      subtitle={message}
      footer={<Button label={translate('common.done')} onPress={closeSheet} />}
    >
      <View style={styles.content}>
        {showsNotice && (
          <NoticeBanner
            icon="information-circle-outline"
            color="violetText"
            message={translate('importing.uninstallNotice')}
          />
        )}
        {result.skippedFiles.length > 0 && <SkippedFileList files={result.skippedFiles} />}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  icon: { paddingBottom: spacing.md },
  content: { gap: spacing.md },
});
