import { createPlayTimer } from './playTimer';

function createRunningTimer() {
  const timer = createPlayTimer({
    getEpochMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
  });
  timer.resume();
  return timer;
}

test('the time stops 60 seconds after the last input', () => {
  const timer = createRunningTimer();
  jest.advanceTimersByTime(20_000);
  timer.recordInput();

  jest.advanceTimersByTime(600_000);

  expect(timer.getPlayedSeconds()).toBe(80);
});

test('input does not end an idle pause', () => {
  const timer = createRunningTimer();
  jest.advanceTimersByTime(60_000);

  timer.recordInput();

  expect(timer.isIdle()).toBe(true);
});

test('input does not start a paused timer', () => {
  const timer = createRunningTimer();
  timer.pause();

  timer.recordInput();
  jest.advanceTimersByTime(30_000);

  expect(timer.getPlayedSeconds()).toBe(0);
});

test("a change of the phone's wall clock adds no time", () => {
  const timer = createRunningTimer();

  jest.setSystemTime(Date.now() + 30_000);

  expect(timer.getPlayedSeconds()).toBe(0);
});
