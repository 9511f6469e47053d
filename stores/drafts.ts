import { create, type StoreApi, type UseBoundStore } from 'zustand';

export type Draft<Form> = UseBoundStore<StoreApi<Form>>;

const resets: (() => void)[] = [];

/** A form's inputs, kept while the app runs and never stored. */
export function createDraft<Form extends object>(blank: Form): Draft<Form> {
  const draft = create<Form>(() => blank);
  resets.push(() => draft.setState(blank, true));
  return draft;
}

export function resetDrafts(): void {
  for (const reset of resets) reset();
}
