import { StyleSheet } from 'react-native';
import type { Track } from '@/database/library.types';
import { sizes, spacing } from '@/theme';
import { ListItem } from './ListItem';
import { TrackSummary } from './TrackSummary';

interface TrackRowProps {
  track: Track;
  subtitleField?: 'artist' | 'album';
  onPress: (track: Track) => void;
  onShowActions: (track: Track) => void;
}

export function TrackRow({
  track,
  subtitleField = 'artist',
  onPress,
  onShowActions,
}: TrackRowProps) {
  return (
    <ListItem
      onPress={() => onPress(track)}
      onShowActions={() => onShowActions(track)}
      style={styles.row}
    >
      <TrackSummary track={track} subtitleField={subtitleField} />
    </ListItem>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.page, paddingRight: sizes.indexStrip + spacing.xs },
});
