import type { AudioEngine, AudioEngineEvent } from '@/ports/audio-engine';
import type { FileStorage } from '@/ports/file-storage';
import type { MediaSession } from '@/ports/media-session';
import type { PlaybackService } from '../playback/playback.types';
import { RESERVED_LOAD_ID } from '../playback/state-machine/initial-state';
import { createDopTestTone } from './dop-test-tone';

/** `refused`: the output would not open for DoP. `cancelled`: something else took the output. */
export type DopTestOutcome = 'played' | 'refused' | 'failed' | 'cancelled';

export interface DopTestDependencies {
  audioEngine: AudioEngine;
  fileStorage: FileStorage;
  mediaSession: MediaSession;
  playback: PlaybackService;
}

const TONE_FILE_NAME = 'dop-test-tone.dff';

async function writeToneFile(fileStorage: FileStorage): Promise<string> {
  const { dataDirectory } = await fileStorage.getAppDirectories();
  return fileStorage.writeBytes(dataDirectory, TONE_FILE_NAME, createDopTestTone());
}

/** Pauses playback and plays the quiet tone as DoP. Returns a function that cancels the test. */
export function startDopTest(
  { audioEngine, fileStorage, mediaSession, playback }: DopTestDependencies,
  reportOutcome: (outcome: DopTestOutcome) => void,
): () => void {
  let isFinished = false;

  function finishTest(outcome: DopTestOutcome): void {
    if (isFinished) return;
    isFinished = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    audioEngine.stop();
    reportOutcome(outcome);
  }

  async function playTone(): Promise<void> {
    if (!(await mediaSession.activateSession())) finishTest('failed');
    if (!isFinished) audioEngine.play();
  }

  async function loadTone(): Promise<void> {
    const path = await writeToneFile(fileStorage);
    if (isFinished) return;
    audioEngine.loadTrack({ loadId: RESERVED_LOAD_ID, path, linearGain: 1, dsdOutput: 'dop' }, 0);
  }

  function handleEngineEvent(event: AudioEngineEvent): void {
    if (event.loadId !== RESERVED_LOAD_ID) return;
    // As PCM the tone would sound right on any device, and so prove nothing.
    if ('format' in event && !event.format.isDop) finishTest('refused');
    else if (event.type === 'loaded') playTone().catch(() => finishTest('failed'));
    else if (event.type === 'ended') finishTest('played');
    else if (event.type === 'suspended') finishTest('cancelled');
    else if (event.type === 'failed') finishTest('failed');
  }

  playback.releaseEngine();
  const subscriptions = [
    audioEngine.subscribe(handleEngineEvent),
    playback.store.subscribe(({ loadPhase }) => {
      if (loadPhase !== 'unloaded') finishTest('cancelled');
    }),
  ];
  loadTone().catch(() => finishTest('failed'));
  return () => finishTest('cancelled');
}
