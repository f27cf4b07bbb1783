import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import type { Playlist } from '@/database/library.types';
import { useTranslation } from '@/hooks/useTranslation';
import { sizes, spacing } from '@/theme';
import { formatSongTotals } from './format-library-text';
import { PlaylistMosaic } from './PlaylistMosaic';

interface PlaylistSummaryProps {
  playlist: Playlist;
  isLarge?: boolean;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** The content of a playlist's row. */
export function PlaylistSummary({ playlist, isLarge = false, children }: PlaylistSummaryProps) {
  const { translate } = useTranslation();
  return (
    <View style={styles.summary}>
      <PlaylistMosaic playlist={playlist} size={isLarge ? sizes.row : sizes.thumbnail} />
      <View style={styles.text}>
        <Text variant={isLarge ? 'heading' : 'label'} numberOfLines={1}>
          {playlist.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatSongTotals(playlist.trackCount, playlist.durationMs, translate)}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.page,
  },
  text: { flex: 1, gap: 2 },
});
