import { createHandsFreePorts } from './create-hands-free-ports';

const { platform, requestsModule, getMixModelModule } = vi.hoisted(() => ({
  platform: { OS: 'ios' },
  requestsModule: {
    addListener: vi.fn(),
    sendReply: vi.fn(),
    publishCarTabs: vi.fn(),
    publishPlaylistNames: vi.fn(),
  },
  getMixModelModule: vi.fn(),
}));
vi.mock('react-native', () => ({ Platform: platform }));
vi.mock('../../../modules/home-widgets/src', () => ({ getHomeWidgetsModule: () => ({}) }));
vi.mock('../../../modules/media-session/src', () => ({
  getMediaRequestsModule: () => requestsModule,
}));
vi.mock('../../../modules/mix-model/src', () => ({ getMixModelModule }));
vi.mock('../../../modules/system-search/src', () => ({ getSystemSearchModule: () => ({}) }));

test.each([
  ['carScreen', 'onCarRequest'],
  ['homeWidgets', 'onWidgetRequest'],
  ['voiceAssistant', 'onVoiceRequest'],
])('%s delivers the parsed requests of %s', (portName, expectedEventName) => {
  const listener = vi.fn();
  createHandsFreePorts()[portName].subscribe(listener);
  const [eventName, emitEvent] = requestsModule.addListener.mock.lastCall;

  emitEvent({ requestId: '7', requestJson: '{"text":"Été"}' });

  expect(eventName).toBe(expectedEventName);
  expect(listener).toHaveBeenCalledWith({ requestId: '7', request: { text: 'Été' } });
});

test('sends a reply as JSON', () => {
  createHandsFreePorts().carScreen.sendReply('7', { type: 'playing' });

  expect(requestsModule.sendReply).toHaveBeenLastCalledWith('7', '{"type":"playing"}');
});

test('publishes the car titles by tab id', () => {
  createHandsFreePorts().carScreen.publishTabs([{ id: 'favorites', title: 'Favoris' }]);

  expect(requestsModule.publishCarTabs).toHaveBeenLastCalledWith({ favorites: 'Favoris' });
});

test.each([
  ['ios', [[['Road']]]],
  ['android', []],
])('passes playlist names to the native module only on iOS: %s', (os, expectedCalls) => {
  platform.OS = os;
  requestsModule.publishPlaylistNames.mockClear();

  createHandsFreePorts().voiceAssistant.publishPlaylistNames(['Road']);

  expect(requestsModule.publishPlaylistNames.mock.calls).toEqual(expectedCalls);
});

test('asks the native module on iOS whether the model is available', async () => {
  platform.OS = 'ios';
  getMixModelModule.mockReturnValue({ isModelAvailable: async () => true });

  expect(await createHandsFreePorts().mixModel.isModelAvailable()).toBe(true);
});

test('reports no model on Android, where the native module does not exist', async () => {
  platform.OS = 'android';
  getMixModelModule.mockImplementation(() => {
    throw new Error("Cannot find native module 'MixModel'");
  });

  expect(await createHandsFreePorts().mixModel.isModelAvailable()).toBe(false);
});
