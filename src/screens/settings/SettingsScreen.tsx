import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { ArtistInfoSettingsRows } from '@/components/artist-info/ArtistInfoSettingsRows';
import { EqualizerSettingsRow } from '@/components/equalizer/EqualizerSettingsRow';
import { TabHeader } from '@/components/library/TabHeader';
import { SoundSettingsRows } from '@/components/player/SoundSettingsRows';
import { Screen, SettingsRow, SettingsSection } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { useBottomBarsHeight } from '@/navigation/useBottomBarsHeight';
import { spacing } from '@/theme';
import { LanguageSettingsRow } from './LanguageSettingsRow';
import { LibrarySettingsRows } from './LibrarySettingsRows';

export function SettingsScreen() {
  const { translate } = useTranslation();
  const paddingBottom = useBottomBarsHeight() + spacing.lg;
  return (
    <Screen>
      <TabHeader title={translate('library.tabs.settings')} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <SettingsSection title={translate('settings.sections.sound')}>
          <EqualizerSettingsRow />
          <SoundSettingsRows />
        </SettingsSection>
        <SettingsSection title={translate('settings.sections.library')}>
          <LibrarySettingsRows />
        </SettingsSection>
        <SettingsSection title={translate('settings.sections.general')}>
          <LanguageSettingsRow />
          <ArtistInfoSettingsRows />
          <SettingsRow
            label={translate('settings.about.title')}
            onPress={() => router.navigate('/about')}
          />
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.page, paddingTop: spacing.xs, paddingHorizontal: spacing.page },
});
