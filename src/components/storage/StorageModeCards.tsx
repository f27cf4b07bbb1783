import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { StorageKind } from '@/database/library.types';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import type { Translator } from '@/i18n';
import type { CloudDriveStatus } from '@/ports/cloud-drive';
import { spacing } from '@/theme';
import { StorageModeCard } from './StorageModeCard';

interface StorageModeCardsProps {
  value: StorageKind;
  /** It receives `cloud` only while the drive is available. */
  onChange: (storageMode: StorageKind) => void;
}

function describeDrive(drive: CloudDriveStatus | null, translate: Translator['translate']): string {
  if (drive === null) return translate('cloud.card.checking');
  if (drive.availability === 'available') {
    return translate(`cloud.card.${drive.kind}`, { name: drive.directoryName });
  }
  if (drive.availability === 'signedOut') return translate('settings.storage.cloudSignedOut');
  return translate(`cloud.card.${drive.availability}`);
}

export function StorageModeCards({ value, onChange }: StorageModeCardsProps) {
  const { cloud } = useServices();
  const { translate } = useTranslation();
  const drive = useStore(cloud.store, (state) => state.drive);
  const isSignedOut = drive?.availability === 'signedOut';

  async function selectCloud(): Promise<void> {
    if (drive?.availability === 'available' || (await cloud.chooseDirectory())) onChange('cloud');
  }

  return (
    <View role="radiogroup" aria-label={translate('settings.storage.label')} style={styles.cards}>
      <StorageModeCard
        icon="phone-portrait-outline"
        title={translate('settings.storage.local')}
        description={translate('settings.storage.localDescription')}
        isSelected={value === 'local'}
        onPress={() => onChange('local')}
      />
      <StorageModeCard
        icon={isSignedOut ? 'cloud-offline-outline' : 'cloud-outline'}
        title={translate('settings.storage.cloud')}
        description={describeDrive(drive, translate)}
        isSelected={value === 'cloud'}
        isDisabled={drive === null || isSignedOut}
        onPress={() => void selectCloud()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
