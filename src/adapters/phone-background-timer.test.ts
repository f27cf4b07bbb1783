import { createPhoneBackgroundTimer } from './phone-background-timer';

const nativeModule = vi.hoisted(() => ({
  addListener: vi.fn(),
  startTimer: vi.fn(),
  cancelTimer: vi.fn(),
}));
vi.mock('../../modules/media-session/src', () => ({
  getBackgroundTimerModule: () => nativeModule,
}));

const getLastTimerId = () => nativeModule.startTimer.mock.lastCall[0];
const fireTimer = (timerId) => nativeModule.addListener.mock.lastCall[1]({ timerId });

test('runs only the callback of the timer that fired', () => {
  const timer = createPhoneBackgroundTimer();
  const firedNames = [];
  timer.startTimer(60_000, () => firedNames.push('sleep'));
  timer.startTimer(3000, () => firedNames.push('skip'));

  fireTimer(getLastTimerId());

  expect(firedNames).toEqual(['skip']);
});

test('cancels the native timer', () => {
  const cancelTimer = createPhoneBackgroundTimer().startTimer(3000, vi.fn());

  cancelTimer();

  expect(nativeModule.cancelTimer).toHaveBeenLastCalledWith(getLastTimerId());
});

test('ignores an event that was in transit when the timer was cancelled', () => {
  const callback = vi.fn();
  const cancelTimer = createPhoneBackgroundTimer().startTimer(3000, callback);

  cancelTimer();
  fireTimer(getLastTimerId());

  expect(callback).not.toHaveBeenCalled();
});
