import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { radii, shadows } from '@/theme';

const MAX_RADIUS_FRACTION = 0.1;

/** A square of `maxSize` that gives up height when the controls need it. */
export function NowPlayingCover({ track, maxSize }: { track: Track; maxSize: number }) {
  const [availableHeight, setAvailableHeight] = useState(maxSize);
  const size = Math.min(maxSize, availableHeight);
  const radius = Math.min(radii.cover, size * MAX_RADIUS_FRACTION);

  return (
    <View
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
      style={[styles.area, { height: maxSize }]}
    >
      <View style={[styles.cover, { borderRadius: radius }]}>
        <Artwork artworkPath={track.artworkPath} name={track.album} size={size} radius={radius} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  cover: { position: 'absolute', boxShadow: shadows.cover, pointerEvents: 'none' },
});
