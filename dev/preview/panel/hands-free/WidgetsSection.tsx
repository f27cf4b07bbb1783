import { useStore } from 'zustand';
import { colors } from '@/theme';
import { PanelSection, type PanelSectionProps } from '../controls';
import { displayStyle, EmptyMessage, ItemRow, RoundButton, Thumbnail, TitleLines } from './parts';

const widgetStyle = {
  ...displayStyle,
  borderRadius: 20,
  background: `linear-gradient(135deg, ${colors.violetFill}, transparent 70%), ${colors.background}`,
};

export function WidgetsSection({ app: { ports } }: PanelSectionProps) {
  const { sendRequest, store } = ports.homeWidgets;
  const widgetState = useStore(store, ({ state }) => state);
  if (!widgetState) return null;
  const { song, playlists, labels } = widgetState;

  return (
    <PanelSection title="Widgets">
      <div style={{ ...widgetStyle, display: 'flex', alignItems: 'center', gap: 12, padding: 12 }}>
        <Thumbnail artworkPath={song?.artworkPath ?? null} glyph="musical-note" size={64} />
        <TitleLines
          title={song?.title ?? labels.nothingPlaying}
          subtitle={song?.artist ?? labels.nothingPlayingHint}
        />
        {song && (
          <RoundButton
            glyph={song.isPlaying ? 'pause' : 'play'}
            label={song.isPlaying ? labels.pause : labels.play}
            isPrimary
            onPress={() => void sendRequest({ type: song.isPlaying ? 'pause' : 'play' })}
          />
        )}
      </div>
      <div style={widgetStyle}>
        {playlists.length === 0 ? (
          <EmptyMessage title={labels.noPinnedPlaylists} message={labels.noPinnedPlaylistsHint} />
        ) : (
          <div style={{ display: 'grid', gridTemplateColumns: '1fr 1fr', padding: '6px 2px' }}>
            {playlists.map(({ id, name, subtitle, artworkPath }) => (
              <ItemRow
                key={id}
                title={name}
                subtitle={subtitle}
                artworkPath={artworkPath}
                glyph="list"
                onPress={() => void sendRequest({ type: 'playPlaylist', playlistId: id })}
              />
            ))}
          </div>
        )}
      </div>
    </PanelSection>
  );
}
