import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StorageModeCards } from '@/components/storage/StorageModeCards';
import { Button, Glow, Logo, Screen, SectionLabel, SegmentedControl, Text } from '@/components/ui';
import type { StorageKind } from '@/database/library.types';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useLanguageOptions } from '@/hooks/useLanguageOptions';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';

export function FirstRunScreen() {
  const { settings } = useServices();
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const language = useSetting('language');
  const languageOptions = useLanguageOptions();
  const [storageMode, setStorageMode] = useState<StorageKind>('local');

  return (
    <Screen>
      <Glow />
      <ScrollView contentContainerStyle={[styles.content, isCompact && styles.compactContent]}>
        {!isCompact && <Logo size={68} />}
        <View style={styles.group}>
          <Text role="heading" variant={isCompact ? 'title' : 'display'}>
            {translate('settings.firstRun.title')}
          </Text>
          <Text color="textSecondary" style={!isCompact && styles.largeMessage}>
            {translate('settings.firstRun.message')}
          </Text>
        </View>
        <StorageModeCards value={storageMode} onChange={setStorageMode} />
        <View style={styles.languageGroup}>
          <SectionLabel>{translate('settings.language')}</SectionLabel>
          <SegmentedControl
            label={translate('settings.language')}
            options={languageOptions}
            value={language}
            onChange={(value) => void settings.updateSettings({ language: value })}
          />
        </View>
      </ScrollView>
      <Button
        size={isCompact ? 'medium' : 'large'}
        label={translate('settings.firstRun.next')}
        onPress={() => void settings.updateSettings({ storageMode })}
        style={[styles.nextButton, { marginBottom: insets.bottom + spacing.md }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 28, padding: spacing.page, paddingTop: 44 },
  compactContent: { gap: spacing.lg, paddingVertical: spacing.md, paddingTop: spacing.md },
  group: { gap: spacing.sm },
  largeMessage: { fontSize: 16, lineHeight: 24 },
  languageGroup: { gap: spacing.xs },
  nextButton: { marginTop: spacing.sm, marginHorizontal: spacing.page },
});
