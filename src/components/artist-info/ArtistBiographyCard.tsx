import Entypo from '@expo/vector-icons/Entypo';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconCircle, Skeleton, Text } from '@/components/ui';
import type { CachedArtistInfo } from '@/database/queries/artist-info.queries';
import type { ArtistInfoState } from '@/hooks/useArtistInfo';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import type { LookupFailure } from '@/services/artist-info/artist-lookup';
import { colors, spacing } from '@/theme';
import { BiographyText } from './BiographyText';
import { ExternalLink } from './ExternalLink';

const openSources = () => router.push('/artist-sources');

function LoadingCard() {
  const { translate } = useTranslation();
  return (
    <Card>
      <View
        accessible
        role="progressbar"
        aria-label={translate('artistInfo.loading')}
        style={styles.lines}
      >
        <Skeleton height={12} />
        <Skeleton height={12} />
        <Skeleton height={12} width="60%" />
      </View>
    </Card>
  );
}

function UnavailableCard({ failure, onRetry }: { failure: LookupFailure; onRetry: () => void }) {
  const { translate } = useTranslation();
  const needsSetup = failure === 'unauthorized' || failure === 'notFound';
  return (
    <Card style={styles.unavailable}>
      <IconCircle
        icon={failure === 'offline' ? 'cloud-offline-outline' : 'person-outline'}
        color="textSecondary"
      />
      <View style={styles.explanation}>
        <Text variant="label">{translate('artistInfo.unavailable')}</Text>
        <Text variant="caption" color="textSecondary">
          {translate(`artistInfo.failure.${failure}`)}
        </Text>
        {failure !== 'offline' && (
          <Button
            variant="secondary"
            size="small"
            label={translate(needsSetup ? 'artistInfo.openSources' : 'common.retry')}
            onPress={needsSetup ? openSources : onRetry}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

function EntryCard({ entry, info }: { entry: CachedArtistInfo; info: ArtistInfoState }) {
  const { translate } = useTranslation();
  const { artistInfo } = useServices();
  const { data: hasDiscogsToken } = useDatabaseQuery({
    key: ['hasDiscogsToken'],
    topics: ['artistInfo'],
    loadData: async () => (await artistInfo.getCredentials()).discogsToken !== '',
  });
  const needsToken =
    entry.source === 'discogs' && entry.imageUrl === null && hasDiscogsToken === false;

  return (
    <Card style={styles.entry}>
      {entry.bio ? (
        <BiographyText key={entry.sourceId} bio={entry.bio} />
      ) : (
        <Text color="textSecondary">{translate(`artistInfo.noBiography.${entry.source}`)}</Text>
      )}
      <View style={styles.footer}>
        <ExternalLink
          label={translate(`artistInfo.attribution.${entry.source}`)}
          url={entry.pageUrl}
          color="textTertiary"
          logo={
            entry.source === 'spotify' && <Entypo name="spotify" size={21} color={colors.white} />
          }
        />
        <Button
          variant="secondary"
          size="small"
          label={translate('artistInfo.wrongArtist')}
          isBusy={info.isSelectingMatch}
          onPress={() => void info.selectNextMatch()}
        />
      </View>
      {needsToken && (
        <Button
          variant="plain"
          size="small"
          icon="image-outline"
          label={translate('artistInfo.addToken')}
          onPress={openSources}
        />
      )}
    </Card>
  );
}

export function ArtistBiographyCard({ info }: { info: ArtistInfoState }) {
  if (!info.isApplicable) return null;
  if (info.entry) return <EntryCard entry={info.entry} info={info} />;
  if (info.failure) return <UnavailableCard failure={info.failure} onRetry={info.retryLookup} />;
  return <LoadingCard />;
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md, paddingVertical: spacing.xs },
  unavailable: { flexDirection: 'row', gap: spacing.md },
  explanation: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs, marginBottom: -spacing.xs },
  entry: { gap: spacing.xs, paddingBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
