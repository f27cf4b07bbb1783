import { createCoalescedTask } from '@/lib/coalesced-task';
import type { Unsubscribe } from '@/ports/subscription';
import type { VoiceAssistant, VoiceReply, VoiceRequest } from '@/ports/voice-assistant';
import { serveRequests } from '../hands-free/serve-requests';
import type { StartableService } from '../startup/startup.service';
import { createCommandResolver, type ResolverDependencies } from './command-resolver';
import { parseCommand } from './parse-command';

/** The length of a command as JSON. It bounds the matcher's work and the mix model's prompt. */
const MAX_COMMAND_LENGTH = 400;

interface Dependencies extends ResolverDependencies {
  voiceAssistant: VoiceAssistant;
}

export function createVoiceService(dependencies: Dependencies): StartableService {
  const { database, playlists, settings, voiceAssistant } = dependencies;
  const resolveCommand = createCommandResolver(dependencies);
  let publishedNamesJson = '';
  let subscriptions: Unsubscribe[] = [];

  function createFailureReply(key: 'failed' | 'voice.tooLong'): VoiceReply {
    return { status: 'failed', message: settings.translate(`handsFree.${key}`), media: null };
  }

  async function handleRequest({ phase, command }: VoiceRequest): Promise<VoiceReply> {
    if (JSON.stringify(command).length > MAX_COMMAND_LENGTH) {
      return createFailureReply('voice.tooLong');
    }
    const { reply, performAction } = await resolveCommand(parseCommand(command));
    if (phase === 'handle') await performAction?.();
    return reply;
  }

  /** Most playlist edits change no name, and Siri uploads each list that it receives. */
  const publishChangedNames = createCoalescedTask(async () => {
    try {
      const names = (await playlists.listPlaylists()).map(({ name }) => name);
      const namesJson = JSON.stringify(names);
      if (namesJson === publishedNamesJson) return;
      voiceAssistant.publishPlaylistNames(names);
      publishedNamesJson = namesJson;
    } catch (error) {
      console.error('Publishing the playlist names failed', error);
    }
  });

  return {
    async start() {
      subscriptions = [
        serveRequests(voiceAssistant, handleRequest, () => createFailureReply('failed')),
        database.subscribe((topics) => {
          if (topics.includes('playlists')) void publishChangedNames();
        }),
      ];
      await publishChangedNames();
    },
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
