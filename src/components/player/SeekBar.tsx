import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider, Text } from '@/components/ui';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDuration } from '@/lib/format-duration';
import { sizes, spacing } from '@/theme';
import { MAX_PLAYER_FONT_SCALE } from './player-layout';

function TimeLabel({ text, align }: { text: string; align: 'left' | 'right' }) {
  return (
    <Text
      aria-hidden
      variant="mono"
      color="textSecondary"
      align={align}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_PLAYER_FONT_SCALE}
      style={styles.time}
    >
      {text}
    </Text>
  );
}

/** The only part of Now Playing that reads the position. `children` sit between the two times. */
export function SeekBar({ children }: { children: ReactNode }) {
  const { playback } = useServices();
  const { translate } = useTranslation();
  const playbackPositionMs = usePlayback((state) => state.positionMs);
  const durationMs = usePlayback((state) => state.durationMs);
  const loadId = usePlayback((state) => state.loadId);
  const [drag, setDrag] = useState<{ loadId: number; positionMs: number } | null>(null);

  const positionMs = drag?.positionMs ?? playbackPositionMs;
  const elapsed = formatDuration(positionMs);
  // From whole seconds, so that both labels change at the same moment.
  const remaining = formatDuration(durationMs - Math.floor(positionMs / 1000) * 1000);

  return (
    <View>
      <Slider
        label={translate('player.position')}
        valueText={translate('player.positionValue', {
          elapsed,
          duration: formatDuration(durationMs),
        })}
        color="white"
        value={positionMs}
        minimumValue={0}
        maximumValue={Math.max(1, durationMs)}
        onSlidingStart={(valueMs) => setDrag({ loadId, positionMs: valueMs })}
        onChange={(valueMs) => setDrag((current) => current && { ...current, positionMs: valueMs })}
        onSlidingComplete={(valueMs) => {
          // A drag that began on the previous song must not seek in this one.
          if (drag === null || drag.loadId === loadId) playback.seekTo(valueMs);
          setDrag(null);
        }}
      />
      <View style={styles.labels}>
        <TimeLabel text={elapsed} align="left" />
        {children}
        <TimeLabel text={`−${remaining}`} align="right" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.touchTarget,
    marginTop: -spacing.md,
    pointerEvents: 'box-none',
  },
  time: { flex: 1, pointerEvents: 'none' },
});
