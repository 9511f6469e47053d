/** Names the browser's tab after the screen in front. A phone has no tab to name. */
export function usePageTitle(_title: string | undefined): void {}
