import { createPhoneAudioEngine } from './phone-audio-engine';

const nativeEngine = vi.hoisted(() => ({ setEventListener: vi.fn(), setNextTrack: vi.fn() }));
vi.mock('../../modules/audio-engine/src', () => ({ createNativeAudioEngine: () => nativeEngine }));

test('clears the next track with undefined, because Nitro rejects null', () => {
  createPhoneAudioEngine().setNextTrack(null);

  expect(nativeEngine.setNextTrack).toHaveBeenLastCalledWith(undefined);
});

test('reports the missing bit depth of lossy audio as null', () => {
  const events = [];
  createPhoneAudioEngine().subscribe((event) => events.push(event));
  const [emitNativeEvent] = nativeEngine.setEventListener.mock.lastCall;

  emitNativeEvent({ type: 'advanced', loadId: 2, format: { source: { codec: 'mp3' } } });

  expect(events).toEqual([
    { type: 'advanced', loadId: 2, format: { source: { codec: 'mp3', bitDepth: null } } },
  ]);
});
