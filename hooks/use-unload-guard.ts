/** Has a browser ask before its tab is closed or reloaded. A phone has no tab. */
export function useUnloadGuard(_active: boolean): void {}
