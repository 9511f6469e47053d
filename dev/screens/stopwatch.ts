import type { Locator, Page } from '@playwright/test';

const CPU_SLOWDOWN = 4;
/** How long a finger rests on a control. */
const HOLD_MS = 80;

/** An element on screen, with this in its text or value. */
export interface Sight {
  readonly selector: string;
  readonly text?: string;
}

export async function slowDown(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
}

/** Runs in the page. It times from the next `trigger` event, or else from navigation, until the sight is painted. */
function watch({ selector, text = '', trigger }: Sight & { trigger?: string }): { ms: Promise<number> } {
  const matches = (element: HTMLInputElement): boolean =>
    (element.value || element.textContent).includes(text) && element.checkVisibility();

  const untilPainted = async (start: number): Promise<number> => {
    do await new Promise(requestAnimationFrame);
    while (![...document.querySelectorAll<HTMLInputElement>(selector)].some(matches));
    // A message posted during a frame arrives once that frame is painted.
    const { port1, port2 } = new MessageChannel();
    port2.postMessage(null);
    await new Promise((resolve) => (port1.onmessage = resolve));
    return performance.now() - start;
  };

  if (!trigger) return { ms: untilPainted(0) };
  const event = new Promise<Event>((resolve) =>
    addEventListener(trigger, resolve, { capture: true, once: true }),
  );
  return { ms: event.then(({ timeStamp }) => untilPainted(timeStamp)) };
}

export async function timeLaunch(page: Page, sight: Sight): Promise<number> {
  await page.goto('/', { waitUntil: 'commit' });
  const running = await page.evaluateHandle(watch, sight);
  return running.evaluate(({ ms }) => ms);
}

export async function timeEvent(
  page: Page,
  trigger: keyof WindowEventMap,
  act: () => Promise<void>,
  sight: Sight,
): Promise<number> {
  const armed = await page.evaluateHandle(watch, { ...sight, trigger });
  await page.waitForTimeout(HOLD_MS);
  const [elapsed] = await Promise.all([armed.evaluate(({ ms }) => ms), act()]);
  return elapsed;
}

/** Timed from the release, which is when a control acts. */
export async function timePress(control: Locator, sight: Sight): Promise<number> {
  const page = control.page();
  await control.hover();
  await page.mouse.down();
  return timeEvent(page, 'pointerup', () => page.mouse.up(), sight);
}

export class Laps {
  private readonly byName = new Map<string, number[]>();

  add(name: string, ms: number): void {
    this.byName.set(name, [...(this.byName.get(name) ?? []), ms]);
  }

  print(): void {
    const rows = [...this.byName].map(([name, laps]) => {
      const sorted = laps.toSorted((a, b) => a - b);
      const at = (share: number): number =>
        Number(sorted[Math.round(share * (laps.length - 1))].toPrecision(3));
      return [name, { runs: laps.length, 'best ms': at(0), 'median ms': at(0.5), '95% ms': at(0.95) }];
    });
    console.table(Object.fromEntries(rows));
  }
}
