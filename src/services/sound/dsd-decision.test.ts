import { decideDsdOutput } from './dsd-decision';

const SETTINGS = { dsdOutput: 'dop', dopConfirmedRouteIds: ['dac'] };
const DSD64 = { codec: 'dsd', dsdRate: 2_822_400, channelCount: 2 };
const DAC_UP_TO_DSD128 = {
  getRoute: async () => ({ id: 'dac', kind: 'usb' }),
  canCarryDop: async (carrierSampleRate) => carrierSampleRate <= 352_800,
};

test.each([
  [{ codec: 'flac', dsdRate: null }, null],
  [{ codec: 'dsd', dsdRate: 5_644_800 }, 'dop'],
  [{ codec: 'dsd', dsdRate: 11_289_600 }, 'rateUnsupported'],
  [{ codec: 'dst', dsdRate: 2_822_400 }, 'compressedSource'],
  [{ channelCount: 6 }, 'notStereo'],
])('decides %j as %s', async (overrides, expected) => {
  const track = { ...DSD64, ...overrides };

  expect(await decideDsdOutput(track, SETTINGS, DAC_UP_TO_DSD128)).toBe(expected);
});

test('the confirmation of one DAC does not apply to another', async () => {
  const settings = { ...SETTINGS, dopConfirmedRouteIds: ['otherDac'] };

  expect(await decideDsdOutput(DSD64, settings, DAC_UP_TO_DSD128)).toBe('notConfirmed');
});

test('chooses PCM when the platform cannot answer', async () => {
  const monitor = {
    ...DAC_UP_TO_DSD128,
    canCarryDop: () => Promise.reject(new Error('No device')),
  };

  expect(await decideDsdOutput(DSD64, SETTINGS, monitor)).toBe('rateUnsupported');
});
