import { createStore } from 'zustand/vanilla';
import { createEventEmitter } from '@/lib/event-emitter';
import type { CarReply, CarRequest, CarTab } from '@/ports/car-screen';
import type { WidgetReply, WidgetRequest, WidgetState } from '@/ports/home-widgets';
import type { MixModel, MixModelInput } from '@/ports/mix-model';
import type { SearchIndexBatch, SearchIndexEvent, SearchItem } from '@/ports/system-search-index';
import type { VoiceReply, VoiceRequest } from '@/ports/voice-assistant';
import { createSimulatedRequestChannel } from './simulated-request-channel';

function createSimulatedCarScreen() {
  const store = createStore<{ tabs: CarTab[] }>(() => ({ tabs: [] }));
  return {
    ...createSimulatedRequestChannel<CarRequest, CarReply>(),
    store,
    publishTabs: (tabs: CarTab[]) => store.setState({ tabs }),
  };
}

function createSimulatedVoiceAssistant() {
  const store = createStore<{ playlistNames: string[] }>(() => ({ playlistNames: [] }));
  return {
    ...createSimulatedRequestChannel<VoiceRequest, VoiceReply>(),
    store,
    publishPlaylistNames: (playlistNames: string[]) => store.setState({ playlistNames }),
  };
}

function createSimulatedHomeWidgets() {
  const store = createStore<{ state: WidgetState | null }>(() => ({ state: null }));
  return {
    ...createSimulatedRequestChannel<WidgetRequest, WidgetReply>(),
    store,
    publishState: (state: WidgetState) => store.setState({ state }),
  };
}

/** Unavailable, as on Android, until `setGenerator` supplies the model's behaviour. */
function createSimulatedMixModel() {
  let generator: MixModel['generateSelection'] | null = null;
  return {
    isModelAvailable: async () => generator !== null,
    async generateSelection(input: MixModelInput) {
      if (generator === null) throw new Error('generateSelection called without a generator');
      return generator(input);
    },
    setGenerator(nextGenerator: MixModel['generateSelection'] | null) {
      generator = nextGenerator;
    },
  };
}

function createSimulatedSearchIndex() {
  const itemsById = new Map<string, SearchItem>();
  /** `sentItemCount` is the number of upserts and deletions received so far. */
  const store = createStore(() => ({ indexToken: null as string | null, sentItemCount: 0 }));
  return {
    ...createEventEmitter<SearchIndexEvent>(),
    store,
    getItems: () => [...itemsById.values()],
    isIndexAvailable: async () => true,
    getIndexToken: async () => store.getState().indexToken,
    async applyBatch({ upsertedItems, deletedIds, indexToken }: SearchIndexBatch) {
      for (const item of upsertedItems) itemsById.set(item.id, item);
      for (const id of deletedIds) itemsById.delete(id);
      store.setState(({ sentItemCount }) => ({
        indexToken,
        sentItemCount: sentItemCount + upsertedItems.length + deletedIds.length,
      }));
    },
    async deleteAllItems() {
      itemsById.clear();
      store.setState({ indexToken: null });
    },
  };
}

export function createSimulatedHandsFreePorts() {
  return {
    carScreen: createSimulatedCarScreen(),
    voiceAssistant: createSimulatedVoiceAssistant(),
    mixModel: createSimulatedMixModel(),
    homeWidgets: createSimulatedHomeWidgets(),
    systemSearchIndex: createSimulatedSearchIndex(),
  };
}
