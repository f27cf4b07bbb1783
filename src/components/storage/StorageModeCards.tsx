import { StyleSheet, View } from 'react-native';
import type { StorageKind } from '@/database/library.types';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { StorageModeCard } from './StorageModeCard';

interface StorageModeCardsProps {
  value: StorageKind;
  onChange: (storageMode: StorageKind) => void;
}

export function StorageModeCards({ value, onChange }: StorageModeCardsProps) {
  const { translate } = useTranslation();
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
        icon="cloud-offline-outline"
        title={translate('settings.storage.cloud')}
        description={translate('settings.storage.cloudSignedOut')}
        isSelected={value === 'cloud'}
        isDisabled
        onPress={() => onChange('cloud')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
