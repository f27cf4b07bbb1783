import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { CarPage, CarRow, CarTabId } from '@/ports/car-screen';
import { colors } from '@/theme';
import { PanelNote, PanelSection, PanelSelect, type PanelSectionProps } from '../controls';
import { CarNowPlaying } from './CarNowPlaying';
import { displayStyle, EmptyMessage, Glyph, ItemRow, plainButtonStyle, RoundButton } from './parts';
import type { GlyphName } from './parts';

const SYSTEMS = {
  carPlay: { maxRowCount: 12, rangeAction: 'replaceList' },
  androidAuto: { maxRowCount: 100, rangeAction: 'openList' },
} as const;

const SYSTEM_OPTIONS = [
  { value: 'carPlay', label: 'CarPlay, 12 rows' },
  { value: 'androidAuto', label: 'Android Auto, 100 rows' },
] as const;

const TAB_GLYPHS: Record<CarTabId, GlyphName> = {
  songs: 'musical-notes',
  favorites: 'heart',
  playlists: 'list',
  browse: 'albums',
};

const ROW_GLYPHS: Record<CarRow['icon'], GlyphName> = {
  song: 'musical-note',
  album: 'disc',
  artist: 'mic',
  playlist: 'list',
  shuffle: 'shuffle',
  range: 'reorder-four',
  back: 'arrow-up',
};

export function CarSection({ app }: PanelSectionProps) {
  const { carScreen } = app.ports;
  const tabs = useStore(carScreen.store, (state) => state.tabs);
  const [system, setSystem] = useState<keyof typeof SYSTEMS>('carPlay');
  const [nodeStack, setNodeStack] = useState<string[]>(['songs']);
  const [page, setPage] = useState<CarPage | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const nodeId = nodeStack.at(-1) ?? 'songs';

  // Each `publishTabs` call changes `tabs`, which reloads the page as it does in a car.
  useEffect(() => {
    let isCurrent = true;
    void carScreen.sendRequest({ type: 'loadPage', nodeId, ...SYSTEMS[system] }).then((reply) => {
      if (!isCurrent) return;
      setPage(reply.type === 'page' ? reply.page : null);
      setErrorMessage(reply.type === 'error' ? reply.message : null);
    });
    return () => {
      isCurrent = false;
    };
  }, [carScreen, nodeId, system, tabs]);

  async function selectRow(row: CarRow): Promise<void> {
    if (row.action === 'openList') return setNodeStack([...nodeStack, row.nodeId]);
    if (row.action === 'replaceList') return setNodeStack([...nodeStack.slice(0, -1), row.nodeId]);
    const reply = await carScreen.sendRequest({ type: 'playNode', nodeId: row.nodeId });
    setErrorMessage(reply.type === 'error' ? reply.message : null);
  }

  return (
    <PanelSection title="Car">
      <PanelSelect<typeof system>
        label="System"
        value={system}
        options={SYSTEM_OPTIONS}
        onChange={setSystem}
      />
      <div style={displayStyle}>
        <div role="tablist" style={{ display: 'flex', background: colors.surface }}>
          {tabs.map(({ id, title }) => {
            const isSelected = nodeStack[0]?.startsWith(id) ?? false;
            const color = isSelected ? colors.violetText : colors.textSecondary;
            return (
              <button
                key={id}
                type="button"
                role="tab"
                aria-selected={isSelected}
                style={{ ...plainButtonStyle, flex: 'auto', padding: '8px 0 4px', color }}
                onClick={() => setNodeStack([id])}
              >
                <Glyph name={TAB_GLYPHS[id]} />
                <span style={{ fontSize: 11 }}>{title}</span>
              </button>
            );
          })}
        </div>
        <div key={nodeId} style={{ height: 250, overflowY: 'auto', scrollbarWidth: 'thin' }}>
          {nodeStack.length > 1 && (
            <div style={{ display: 'flex', alignItems: 'center', font: '15px/20px Heading' }}>
              <RoundButton
                glyph="chevron-back"
                label="Previous list"
                onPress={() => setNodeStack(nodeStack.slice(0, -1))}
              />
              {page?.title}
            </div>
          )}
          {page?.emptyState && <EmptyMessage {...page.emptyState} />}
          {page?.rows.map((row) => (
            <ItemRow
              key={row.nodeId}
              title={row.title}
              subtitle={row.subtitle}
              artworkPath={row.artworkPath}
              glyph={ROW_GLYPHS[row.icon]}
              accessory={row.action === 'openList' && <Glyph name="chevron-forward" size={14} />}
              onPress={() => void selectRow(row)}
            />
          ))}
        </div>
        <CarNowPlaying app={app} />
      </div>
      {errorMessage && <PanelNote>{errorMessage}</PanelNote>}
    </PanelSection>
  );
}
