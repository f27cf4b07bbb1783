import { useStore } from 'zustand';
import { formatDuration } from '@/lib/format-duration';
import { colors } from '@/theme';
import type { PanelSectionProps } from '../controls';
import { RoundButton, Thumbnail, TitleLines } from './parts';

const rowStyle = { display: 'flex', alignItems: 'center', gap: 6 };

/** Draws what the media session publishes, and sends the commands that a car would. */
export function CarNowPlaying({ app: { ports, services } }: PanelSectionProps) {
  const { emitEvent, stateStore } = ports.mediaSession;
  const session = useStore(stateStore, (state) => state.publishedState);
  // A car extrapolates the published position; the playback store has the same value.
  const positionMs = useStore(services.playback.store, (state) => state.positionMs);
  const item = session?.items[session.currentIndex];
  if (!session || !item) return null;

  return (
    <div aria-label="Car Now Playing" style={{ padding: 10, background: colors.surface }}>
      <div style={rowStyle}>
        <Thumbnail artworkPath={item.artworkPath} glyph="musical-note" size={40} />
        <TitleLines title={item.title} subtitle={item.artist} />
        <RoundButton
          glyph="play-skip-back"
          label="Previous"
          onPress={() => emitEvent({ type: 'previous' })}
        />
        <RoundButton
          glyph={session.playWhenReady ? 'pause' : 'play'}
          label={session.playWhenReady ? 'Pause' : 'Play'}
          isPrimary
          onPress={() => emitEvent({ type: session.playWhenReady ? 'pause' : 'play' })}
        />
        <RoundButton
          glyph="play-skip-forward"
          label="Next"
          onPress={() => emitEvent({ type: 'next' })}
        />
      </div>
      <div style={{ ...rowStyle, marginTop: 6, fontSize: 11, color: colors.textSecondary }}>
        {formatDuration(positionMs)}
        <input
          type="range"
          aria-label="Position"
          max={item.durationMs}
          value={positionMs}
          style={{ flex: 1, accentColor: colors.cyan }}
          onChange={(event) => emitEvent({ type: 'seek', positionMs: Number(event.target.value) })}
        />
        {formatDuration(item.durationMs)}
      </div>
    </div>
  );
}
