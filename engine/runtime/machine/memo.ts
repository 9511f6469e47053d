import { cellCount } from '../../builtins/cellwise';
import type { Value } from '../../core/value';
import type { Machine } from './machine';

/**
 * A function's results within one evaluation. It has a level for each argument: the last level holds results,
 * and the others hold the next level. Numbers match by value, and anything else by identity.
 */
export type Memo = Map<Value, Value | Memo>;

/** The level that the last of two or more arguments is looked up in; nothing if there's no room to start it. */
export function memoFor(machine: Machine, root: Memo, args: readonly Value[]): Memo | undefined {
  let memo = root;
  for (let at = 0; at < args.length - 1; at++) {
    let inner = memo.get(args[at]) as Memo | undefined;
    if (!inner) {
      if (machine.memoRoom <= 0) return undefined;
      machine.memoRoom -= cellCount(args[at]);
      memo.set(args[at], (inner = new Map()));
    }
    memo = inner;
  }
  return memo;
}

/** A list takes the room of as many calls as it has values, so memory stays bounded. */
export function remember(machine: Machine, memo: Memo, key: Value, result: Value): void {
  if (machine.memoRoom <= 0) return;
  machine.memoRoom -= cellCount(key) + cellCount(result) - 1;
  memo.set(key, result);
}
