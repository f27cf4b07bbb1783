import { StyleSheet, View } from 'react-native';
import { Artwork } from '@/components/ui';
import type { Playlist } from '@/database/library.types';
import { radii } from '@/theme';

interface PlaylistMosaicProps {
  playlist: Playlist;
  size: number;
  radius?: number;
}

/** A 2 × 2 grid of the playlist's covers. With fewer than 4, the grid repeats them diagonally. */
export function PlaylistMosaic({ playlist, size, radius = radii.thumbnail }: PlaylistMosaicProps) {
  const { name, artworkPaths } = playlist;
  const [first = null, second, third, fourth = first] = artworkPaths;
  if (second === undefined) {
    return <Artwork artworkPath={first} name={name} size={size} radius={radius} />;
  }

  return (
    <View style={[styles.mosaic, { borderRadius: radius }]}>
      {[
        [first, second],
        [third ?? second, fourth],
      ].map((rowPaths, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowPaths.map((artworkPath, columnIndex) => (
            <Artwork
              key={columnIndex}
              artworkPath={artworkPath}
              name={name}
              size={size / 2}
              radius={0}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ mosaic: { overflow: 'hidden' }, row: { flexDirection: 'row' } });
