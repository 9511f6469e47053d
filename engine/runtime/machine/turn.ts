/** How long work runs between turns: half a frame at 60 Hz, which leaves the other half for drawing. */
export const SLICE_MS = 8;

/** On iOS no timer fires while one task follows another, so now and then a turn must wait for a timer itself. */
const TURNS_PER_TIMER = 12;
let turns = 0;

/**
 * Calls back once the event loop has handled input and drawn what is due, and no later.
 *
 * `setTimeout` would idle for 4 ms in a browser and until the next frame on a phone, which is a third to a half
 * of the time allowed. `setImmediate` is a microtask in React Native, so nothing would draw. A message is an
 * ordinary task in browsers and Node. React Native has no messages, but there an idle callback is such a task.
 */
export function afterTurn(resume: () => void): void {
  if (typeof MessageChannel === 'undefined') {
    if (++turns % TURNS_PER_TIMER === 0) setTimeout(resume, 0);
    else requestIdleCallback(resume);
    return;
  }
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = (): void => {
    port1.close();
    resume();
  };
  port2.postMessage(undefined);
}
