import { create } from 'zustand';

export interface Toast {
  readonly message: string;
  readonly tone?: 'info' | 'error';
  /** It stays until it is dismissed, because work is at risk. */
  readonly lasting?: boolean;
  readonly action?: { readonly label: string; readonly run: () => void };
}

/** Oldest first. The last one is on screen. */
export const useToasts = create<{ readonly toasts: readonly Toast[] }>(() => ({ toasts: [] }));

/** Replaces a passing message, but an error or a lasting one waits beneath and comes back, so none goes unseen. */
export function showToast(toast: Toast): void {
  const waits = ({ tone, lasting, message }: Toast): boolean =>
    (lasting || tone === 'error') && message !== toast.message;
  useToasts.setState(({ toasts }) => ({ toasts: [...toasts.filter(waits), toast] }));
}

export function dismissToast(message: string): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.message !== message) }));
}

export function dismissAllToasts(): void {
  useToasts.setState({ toasts: [] });
}

/**
 * `undo` gives a message if it is refused. Undoing brings back the offer that this one replaced, so a double tap
 * that deletes two rows can be taken back in full.
 */
export function offerUndo(message: string, undo: () => string | void): void {
  const label = 'Undo';
  const earlier = useToasts.getState().toasts.find(({ action }) => action?.label === label);
  const run = (): void => {
    const problem = undo();
    if (problem) showToast({ message: problem, tone: 'error' });
    else if (earlier) showToast(earlier);
  };
  showToast({ message, action: { label, run } });
}
