import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Icon, Text, TextField } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import type { TranslationKey } from '@/i18n';
import type { ArtistSourceName } from '@/ports/artist-source';
import {
  isValidCredential,
  type ArtistCredentials,
} from '@/services/artist-info/artist-credentials';
import { spacing } from '@/theme';
import { ExternalLink } from './ExternalLink';

type CredentialName = keyof ArtistCredentials;

const SOURCE_FORMS = {
  discogs: {
    title: 'Discogs',
    helpUrl: 'https://www.discogs.com/settings/developers',
    credentialNames: ['discogsToken'],
    needsCredentials: false,
  },
  spotify: {
    title: 'Spotify',
    helpUrl: 'https://developer.spotify.com/dashboard',
    credentialNames: ['spotifyClientId', 'spotifyClientSecret'],
    needsCredentials: true,
  },
} as const;

const SUCCESS_KEY = 'artistInfo.sources.connected';

interface SourceCardProps {
  sourceName: ArtistSourceName;
  initialCredentials: ArtistCredentials;
}

/** Saves each valid edit at once, so leaving the screen loses nothing. */
export function SourceCard({ sourceName, initialCredentials }: SourceCardProps) {
  const { artistInfo } = useServices();
  const { translate } = useTranslation();
  const runSave = useSaveAction();
  const [credentials, setCredentials] = useState(initialCredentials);
  const [isTesting, setIsTesting] = useState(false);
  const [resultKey, setResultKey] = useState<TranslationKey | null>(null);
  const { title, helpUrl, credentialNames, needsCredentials } = SOURCE_FORMS[sourceName];
  const resultColor = resultKey === SUCCESS_KEY ? 'success' : 'error';
  useAnnouncement(resultKey && translate(resultKey));

  function changeCredential(name: CredentialName, text: string): void {
    setCredentials({ ...credentials, [name]: text });
    setResultKey(null);
    if (isValidCredential(text)) void runSave(() => artistInfo.saveCredentials({ [name]: text }));
  }

  async function testConnection(): Promise<void> {
    if (needsCredentials && credentialNames.some((name) => credentials[name].trim() === '')) {
      setResultKey('artistInfo.sources.missingCredential');
      return;
    }
    setResultKey(null);
    setIsTesting(true);
    const failure = await artistInfo.testConnection(sourceName).catch(() => 'unavailable' as const);
    setIsTesting(false);
    setResultKey(failure ? `artistInfo.failure.${failure}` : SUCCESS_KEY);
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary" style={styles.description}>
          {translate(`artistInfo.sources.${sourceName}`)}
        </Text>
        <ExternalLink
          label={translate(`artistInfo.sources.${sourceName}Link`)}
          url={helpUrl}
          color="violetText"
        />
      </View>
      {credentialNames.map((name) => (
        <TextField
          key={name}
          label={translate(`artistInfo.sources.${name}`)}
          value={credentials[name]}
          error={
            isValidCredential(credentials[name])
              ? null
              : translate('artistInfo.sources.invalidCredential')
          }
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          secureTextEntry={name !== 'spotifyClientId'}
          onChangeText={(text) => changeCredential(name, text)}
        />
      ))}
      <Button
        variant="secondary"
        label={translate('artistInfo.sources.testConnection')}
        accessibilityLabel={`${translate('artistInfo.sources.testConnection')}, ${title}`}
        isBusy={isTesting}
        isDisabled={credentialNames.some((name) => !isValidCredential(credentials[name]))}
        onPress={() => void testConnection()}
      />
      {resultKey && (
        <View style={styles.result}>
          <Icon
            name={resultKey === SUCCESS_KEY ? 'checkmark-circle' : 'alert-circle'}
            size={18}
            color={resultColor}
          />
          <Text role="alert" variant="caption" color={resultColor} style={styles.resultText}>
            {translate(resultKey)}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  description: { marginTop: spacing.xs },
  result: { flexDirection: 'row', gap: spacing.sm },
  resultText: { flex: 1 },
});
