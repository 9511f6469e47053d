import { create } from 'zustand';

export interface Toast {
  readonly message: string;
  readonly tone?: 'info' | 'error';
  readonly action?: { readonly label: string; readonly run: () => void };
}

/** Oldest first. The last one is on screen. */
export const useToasts = create<{ readonly toasts: readonly Toast[] }>(() => ({ toasts: [] }));

/** Replaces a passing message, but an error waits beneath and comes back, so none goes unseen. */
export function showToast(toast: Toast): void {
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ tone, message }) => tone === 'error' && message !== toast.message), toast],
  }));
}

export function dismissToast(message: string): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.message !== message) }));
}
