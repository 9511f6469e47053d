/** Calls back when another tab may have written to storage. Returns a function that stops watching. */
export function watchOutsideChanges(onChange: () => void): () => void {
  const watch = new AbortController();
  window.addEventListener('storage', onChange, { signal: watch.signal });
  // A page that returns from the back-forward cache has missed its storage events.
  window.addEventListener('pageshow', onChange, { signal: watch.signal });
  return () => watch.abort();
}
