import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Card,
  Glow,
  Logo,
  Screen,
  ScreenHeader,
  SectionLabel,
  SettingsRow,
  SettingsSection,
  Text,
} from '@/components/ui';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useTranslation } from '@/hooks/useTranslation';
import { closeScreen } from '@/navigation/routes';
import { useBottomBarsHeight } from '@/navigation/useBottomBarsHeight';
import { spacing } from '@/theme';
import packageJson from '../../../package.json';
import { FFMPEG, LICENSED_COMPONENTS, type LicensedComponent } from './licenses';

function LicenseRow({
  name,
  license,
  url,
  description,
}: LicensedComponent & { description?: string }) {
  const openUrl = useOpenUrl();
  return (
    <SettingsRow
      label={name}
      value={license}
      description={description}
      onPress={() => openUrl(url)}
    />
  );
}

function Notice({ title, text }: { title: string; text: string }) {
  return (
    <View style={styles.notice}>
      <SectionLabel style={styles.noticeTitle}>{title}</SectionLabel>
      <Card>
        <Text color="textSecondary">{text}</Text>
      </Card>
    </View>
  );
}

export function AboutScreen() {
  const { translate } = useTranslation();
  const paddingBottom = useBottomBarsHeight() + spacing.lg;
  return (
    <Screen>
      <Glow height="50%" />
      <ScreenHeader
        title={translate('settings.about.title')}
        closeIcon="chevron-back"
        onClose={closeScreen}
      />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={styles.identity}>
          <Logo size={72} />
          <Text variant="display">Clarino</Text>
          <Text variant="mono" color="textSecondary">
            {translate('settings.about.version', { version: packageJson.version })}
          </Text>
          <Text color="textSecondary" align="center">
            {translate('settings.about.tagline')}
          </Text>
        </View>
        <Notice
          title={translate('settings.about.privacyTitle')}
          text={translate('settings.about.privacy')}
        />
        <Notice
          title={translate('settings.about.sourcesTitle')}
          text={translate('artistInfo.sources.discogsNotice')}
        />
        <SettingsSection title={translate('settings.about.licenses')}>
          <LicenseRow {...FFMPEG} description={translate('settings.about.ffmpegNotice')} />
          {LICENSED_COMPONENTS.map((component) => (
            <LicenseRow key={component.name} {...component} />
          ))}
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.page, paddingHorizontal: spacing.page },
  identity: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  notice: { gap: spacing.sm },
  noticeTitle: { paddingHorizontal: spacing.xs },
});
