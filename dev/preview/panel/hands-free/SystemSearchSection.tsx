import { useState } from 'react';
import { useStore } from 'zustand';
import { foldText } from '@/lib/text-keys';
import {
  PanelButton,
  PanelButtonRow,
  PanelNote,
  PanelSection,
  PanelTextInput,
  type PanelSectionProps,
} from '../controls';
import { displayStyle, ItemRow } from './parts';

const MAX_RESULT_COUNT = 5;
const GLYPHS = { song: 'musical-note', album: 'disc', artist: 'mic', playlist: 'list' } as const;

export function SystemSearchSection({ app: { ports, router } }: PanelSectionProps) {
  const { emitEvent, getItems, store } = ports.systemSearchIndex;
  const { sentItemCount } = useStore(store);
  const [searchText, setSearchText] = useState('');
  const items = getItems();
  const results = items.filter(({ title }) => foldText(title).includes(foldText(searchText)));
  const openLink = (link: string) => router.navigate(link.replace('clarino:/', ''));

  return (
    <PanelSection title="System search">
      <PanelTextInput label="Search the phone" submitLabel="Search" onSubmit={setSearchText} />
      {results.length > 0 && (
        <div style={{ ...displayStyle, paddingBlock: 4 }}>
          {results.slice(0, MAX_RESULT_COUNT).map(({ id, kind, ...item }) => (
            <ItemRow key={id} {...item} glyph={GLYPHS[kind]} onPress={() => openLink(id)} />
          ))}
        </div>
      )}
      <PanelNote>
        {results.length} of {items.length} items match. {sentItemCount} changes sent since launch.
      </PanelNote>
      <PanelButtonRow>
        <PanelButton
          label="Rebuild index"
          onPress={() => emitEvent({ type: 'reindexRequested' })}
        />
        <PanelButton
          label="Open a stale result"
          onPress={() => openLink('clarino://open/song/0')}
        />
      </PanelButtonRow>
    </PanelSection>
  );
}
