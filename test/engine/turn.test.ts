import { afterTurn } from '@/engine';

test('on a phone, long work lets timers fire although its idle callbacks hold them up', async () => {
  const requestIdleCallback = jest.fn(queueMicrotask);
  Object.assign(globalThis, { MessageChannel: undefined, requestIdleCallback });
  let timerFired = false;
  setTimeout(() => (timerFired = true), 0);

  for (let turn = 0; turn < 20; turn++) await new Promise<void>(afterTurn);

  expect(timerFired).toBe(true);
  expect(requestIdleCallback.mock.calls.length).toBeGreaterThanOrEqual(18);
});
