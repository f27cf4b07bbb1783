import type { CarReply, CarRequest, CarScreen } from '@/ports/car-screen';
import type { Unsubscribe } from '@/ports/subscription';
import { subscribeToContentChanges, type ContentSources } from '../hands-free/content-changes';
import { serveRequests } from '../hands-free/serve-requests';
import type { PlaybackService } from '../playback/playback.types';
import type { StartableService } from '../startup/startup.service';
import { createBrowseTree, type BrowseTreeDependencies } from './browse-tree';
import { parsePlayId } from './node-ids';

interface Dependencies extends BrowseTreeDependencies, ContentSources {
  carScreen: CarScreen;
  playback: PlaybackService;
}

export function createCarService(dependencies: Dependencies): StartableService {
  const { carScreen, mediaLoader, playback, settings } = dependencies;
  const { translate } = settings;
  const browseTree = createBrowseTree(dependencies);
  let subscriptions: Unsubscribe[] = [];

  function createErrorReply(key: 'itemGone' | 'failed'): CarReply {
    return { type: 'error', message: translate(`handsFree.${key}`) };
  }

  function publishTabs(): void {
    carScreen.publishTabs([
      { id: 'songs', title: translate('handsFree.allSongs') },
      { id: 'favorites', title: translate('handsFree.favorites') },
      { id: 'playlists', title: translate('handsFree.playlists') },
      { id: 'browse', title: translate('handsFree.browse') },
    ]);
  }

  async function playNode(nodeId: string): Promise<CarReply> {
    const target = parsePlayId(nodeId);
    const media = target && (await mediaLoader.loadCollection(target.collection));
    if (!target || !media || media.selection.trackIds.length === 0) {
      return createErrorReply('itemGone');
    }
    const { selection } = media;
    if (!target.entry) {
      playback.playContext({ ...selection, shuffle: true });
      return { type: 'playing' };
    }
    // The list may have changed since the car drew the row.
    const { index, trackId } = target.entry;
    const startIndex =
      selection.trackIds[index] === trackId ? index : selection.trackIds.indexOf(trackId);
    if (startIndex === -1) return createErrorReply('itemGone');
    playback.playContext({ ...selection, startIndex });
    return { type: 'playing' };
  }

  async function handleRequest(request: CarRequest): Promise<CarReply> {
    if (request.type === 'playNode') return playNode(request.nodeId);
    const page =
      request.type === 'search'
        ? await browseTree.searchSongs(request.text, request.maxRowCount)
        : await browseTree.loadPage(request.nodeId, request);
    return page ? { type: 'page', page } : createErrorReply('itemGone');
  }

  return {
    async start() {
      publishTabs();
      subscriptions = [
        subscribeToContentChanges(dependencies, ['library', 'favorites', 'playlists'], publishTabs),
        serveRequests(carScreen, handleRequest, () => createErrorReply('failed')),
      ];
    },
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
