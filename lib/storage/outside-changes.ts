/** On a phone nothing else writes to the app's storage, so there is nothing to watch. */
export function watchOutsideChanges(_onChange: () => void): () => void {
  return () => {};
}
