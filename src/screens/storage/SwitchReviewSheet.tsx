import { StyleSheet, View } from 'react-native';
import {
  BottomSheet,
  Button,
  NoticeBanner,
  SettingsRow,
  SettingsSection,
  Text,
} from '@/components/ui';
import type { StorageKind } from '@/database/library.types';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';
import { formatByteSize } from '@/lib/format-byte-size';
import type { SwitchEstimate } from '@/services/storage-switch/storage-switch.types';
import { spacing } from '@/theme';
import { formatSongSize } from './format-song-size';

interface SwitchReviewSheetProps {
  target: StorageKind;
  estimate: SwitchEstimate;
}

/** Offers to copy the music before the storage mode changes. */
export function SwitchReviewSheet({ target, estimate }: SwitchReviewSheetProps) {
  const { storageSwitch } = useServices();
  const translator = useTranslation();
  const { translate } = translator;
  const changesMode = useSetting('storageMode') !== target;
  const { songCount, sizeBytes, downloadBytes, missingBytes } = estimate;
  const closeSheet = () => void storageSwitch.closeSwitch();

  const skipButton = changesMode && (
    <Button
      variant={songCount === null ? 'primary' : 'secondary'}
      label={translate('storageSwitch.review.skip')}
      onPress={() => void storageSwitch.switchWithoutCopying()}
    />
  );
  const cancelButton = (
    <Button variant="plain" label={translate('common.cancel')} onPress={closeSheet} />
  );

  if (songCount === null) {
    return (
      <BottomSheet
        isVisible
        onClose={closeSheet}
        title={translate('storageSwitch.review.unavailableTitle')}
        footer={
          <>
            {skipButton}
            {cancelButton}
          </>
        }
      >
        <Text color="textSecondary">{translate('storageSwitch.review.unavailable')}</Text>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      isVisible
      onClose={closeSheet}
      title={translate(`storageSwitch.review.title.${target}`)}
      footer={
        <>
          <Button
            label={translate(`storageSwitch.review.${changesMode ? 'confirm' : 'copy'}`)}
            isDisabled={missingBytes > 0}
            onPress={() => void storageSwitch.copyFiles()}
          />
          {skipButton}
          {cancelButton}
        </>
      }
    >
      <View style={styles.content}>
        {missingBytes > 0 ? (
          <NoticeBanner
            message={translate('storageSwitch.interrupted.insufficientSpace', {
              size: formatByteSize(missingBytes, translator),
            })}
          />
        ) : (
          <Text color="textSecondary">{translate('storageSwitch.review.message')}</Text>
        )}
        <SettingsSection>
          <SettingsRow
            label={translate('storageSwitch.review.toCopy')}
            value={formatSongSize(songCount, sizeBytes, translator)}
          />
          {downloadBytes > 0 && (
            <SettingsRow
              label={translate('storageSwitch.review.toDownload')}
              value={formatByteSize(downloadBytes, translator)}
            />
          )}
        </SettingsSection>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
