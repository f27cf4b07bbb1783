import { Platform } from 'react-native';
import type { CarReply, CarRequest, CarScreen } from '@/ports/car-screen';
import type { HomeWidgets, WidgetReply, WidgetRequest } from '@/ports/home-widgets';
import type { MixModel } from '@/ports/mix-model';
import type { SystemSearchIndex } from '@/ports/system-search-index';
import type { VoiceAssistant, VoiceReply, VoiceRequest } from '@/ports/voice-assistant';
import { getHomeWidgetsModule } from '../../../modules/home-widgets/src';
import { getMediaRequestsModule } from '../../../modules/media-session/src';
import { getMixModelModule } from '../../../modules/mix-model/src';
import { getSystemSearchModule } from '../../../modules/system-search/src';
import { createRequestChannel } from './request-channel';

function createCarScreen(): CarScreen {
  return {
    ...createRequestChannel<CarRequest, CarReply>('onCarRequest'),
    publishTabs(tabs) {
      const titlesByTabId = Object.fromEntries(tabs.map(({ id, title }) => [id, title]));
      getMediaRequestsModule().publishCarTabs(titlesByTabId);
    },
  };
}

function createHomeWidgets(): HomeWidgets {
  return {
    ...createRequestChannel<WidgetRequest, WidgetReply>('onWidgetRequest'),
    publishState: (state) => getHomeWidgetsModule().publishState(JSON.stringify(state)),
  };
}

/** Only iOS has a model. Android's sends analytics, so the mix uses its heuristic there. */
function createMixModel(): MixModel {
  return {
    isModelAvailable: async () => Platform.OS === 'ios' && getMixModelModule().isModelAvailable(),
    generateSelection: async ({ instructions, prompt }) =>
      getMixModelModule().generateSelection(instructions, prompt),
  };
}

function createSystemSearchIndex(): SystemSearchIndex {
  const nativeModule = getSystemSearchModule();

  return {
    isIndexAvailable: () => nativeModule.isIndexAvailable(),
    getIndexToken: () => nativeModule.getIndexToken(),
    applyBatch: ({ upsertedItems, deletedIds, indexToken }) =>
      nativeModule.applyBatch(upsertedItems, deletedIds, indexToken),
    deleteAllItems: () => nativeModule.deleteAllItems(),
    subscribe(listener) {
      const subscription = nativeModule.addListener('onReindexRequested', () =>
        listener({ type: 'reindexRequested' }),
      );
      return () => subscription.remove();
    },
  };
}

function createVoiceAssistant(): VoiceAssistant {
  return {
    ...createRequestChannel<VoiceRequest, VoiceReply>('onVoiceRequest'),
    publishPlaylistNames(names) {
      if (Platform.OS === 'ios') getMediaRequestsModule().publishPlaylistNames(names);
    },
  };
}

export function createHandsFreePorts() {
  return {
    carScreen: createCarScreen(),
    homeWidgets: createHomeWidgets(),
    mixModel: createMixModel(),
    systemSearchIndex: createSystemSearchIndex(),
    voiceAssistant: createVoiceAssistant(),
  };
}
