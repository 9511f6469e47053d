import { useSyncExternalStore } from 'react';

import type { Context, Definition } from '@/engine';
import { definitionOf } from '@/lib/definitions/stored';

import { useDatasets, useFunctions, useLastAnswer, useMatrices, useVariables } from './collections';

const NAMED_STORES = [useDatasets, useMatrices, useFunctions, useVariables];

let sources: readonly unknown[] = [];
let context: Context = { definitions: new Map() };

/** Everything that a line can refer to. It is the same object until a definition or `ans` changes. */
export function currentContext(): Context {
  const lists = NAMED_STORES.map((store) => store.getState().records);
  const ans = useLastAnswer.getState().value;
  if (lists.some((records, i) => records !== sources[i])) {
    const definitions = new Map<string, Definition>();
    lists.forEach((records) =>
      records.forEach((record) => definitions.set(record.name, definitionOf(record))),
    );
    sources = lists;
    context = { definitions, ans };
  } else if (!Object.is(ans, context.ans)) {
    context = { definitions: context.definitions, ans };
  }
  return context;
}

function subscribe(onChange: () => void): () => void {
  const subscriptions = [...NAMED_STORES, useLastAnswer].map((store) => store.subscribe(onChange));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function useEngineContext(): Context {
  return useSyncExternalStore(subscribe, currentContext);
}
