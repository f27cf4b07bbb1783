import NetInfo from '@react-native-community/netinfo';
import { createPhoneNetworkMonitor } from './phone-network-monitor';

vi.mock('@react-native-community/netinfo', () => ({ default: { configure: vi.fn() } }));

test('switches off the reachability request, which would contact a third party', () => {
  createPhoneNetworkMonitor();
  const [{ reachabilityShouldRun }] = vi.mocked(NetInfo.configure).mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
