import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SettingsRow, SettingsSection, Skeleton, Text } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';
import { formatByteSize } from '@/lib/format-byte-size';
import { colors, radii, spacing } from '@/theme';
import { formatSongSize } from './format-song-size';

const LOCATIONS = [
  { location: 'local', backgroundColor: colors.violetText },
  { location: 'downloaded', backgroundColor: colors.cyan },
  { location: 'cloudOnly', backgroundColor: colors.textTertiary },
] as const;

function useStorageUsage() {
  const { cloud } = useServices();
  return useDatabaseQuery({
    key: ['storageUsage'],
    topics: ['library'],
    loadData: cloud.getStorageUsage,
  });
}

export function UsageSection() {
  const translator = useTranslation();
  const { translate } = translator;
  const { data: usage, isPending } = useStorageUsage();
  if (isPending) return <Skeleton height={120} radius={radii.card} />;
  if (usage === undefined) return null;

  const parts = LOCATIONS.map((part) => ({ ...part, ...usage[part.location] })).filter(
    (part) => part.trackCount > 0,
  );
  if (parts.length === 0) return null;

  return (
    <SettingsSection title={translate('cloud.page.usage')}>
      <View style={styles.usage}>
        <View aria-hidden style={styles.bar}>
          {parts.map(({ location, backgroundColor, sizeBytes }) => (
            <View key={location} style={[styles.segment, { backgroundColor, flex: sizeBytes }]} />
          ))}
        </View>
        {parts.map(({ location, backgroundColor, trackCount, sizeBytes }) => (
          <View key={location} accessible style={styles.legend}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <View style={styles.legendText}>
              <Text variant="label">{translate(`cloud.page.${location}`)}</Text>
              <Text variant="caption" color="textSecondary">
                {formatSongSize(trackCount, sizeBytes, translator)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </SettingsSection>
  );
}

export function CloudActionsSection() {
  const { cloud, storageSwitch } = useServices();
  const translator = useTranslation();
  const { translate } = translator;
  const runSave = useSaveAction();
  const storageMode = useSetting('storageMode') ?? 'local';
  const drive = useStore(cloud.store, (state) => state.drive);
  const isDownloading = useStore(cloud.store, (state) => state.batch !== null);
  const cloudOnly = useStorageUsage().data?.cloudOnly;
  if (drive?.availability !== 'available') return null;

  async function downloadEverything(): Promise<void> {
    const tracks = await cloud.listCloudOnlyTracks({ type: 'all' });
    await cloud.downloadTracks(tracks.map((track) => track.id));
  }

  return (
    <SettingsSection>
      {drive.kind === 'chosenDirectory' && (
        <SettingsRow
          label={translate('cloud.directory.label')}
          value={drive.directoryName}
          description={translate('cloud.directory.description')}
          onPress={() => void cloud.chooseDirectory()}
        />
      )}
      {cloudOnly && cloudOnly.trackCount > 0 && !isDownloading && (
        <SettingsRow
          label={translate('cloud.page.downloadAll')}
          value={formatByteSize(cloudOnly.sizeBytes, translator)}
          onPress={() => runSave(downloadEverything)}
        />
      )}
      <SettingsRow
        label={translate(`cloud.page.moveRemaining.${storageMode}`)}
        onPress={() => void storageSwitch.reviewSwitch(storageMode)}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  usage: { gap: spacing.md, padding: spacing.lg },
  bar: { flexDirection: 'row', gap: 3, marginVertical: spacing.xs },
  segment: { minWidth: 8, height: 8, borderRadius: radii.capsule },
  legend: { flexDirection: 'row', gap: spacing.md },
  legendText: { flex: 1 },
  swatch: { width: 10, height: 10, marginTop: 5, borderRadius: radii.capsule },
});
