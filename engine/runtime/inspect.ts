import { mentionsOf } from '../syntax/mentions';
import { refuseAt } from '../syntax/mistakes';
import { closedText, openLine, parseAlone } from '../syntax/statement';
import type { Failure } from './contract';
import { failureOf } from './failure';
import { BUILT_IN_KINDS } from './vocabulary';
import { createWorkspace } from './workspace';

interface Inspected {
  readonly ok: true;
  /** Its free names that aren't built-ins, in the order written. */
  readonly names: string[];
  /** With no comment or trailing `=` and its brackets closed, so that it is safe inside a larger line. */
  readonly closedText: string;
}

type Inspection = Inspected | Failure;

const BUILT_INS_ONLY = createWorkspace({ definitions: new Map() });

function inspect(text: string, bound: readonly string[], mayBeEquation: boolean): Inspection {
  try {
    const reader = openLine(text, BUILT_INS_ONLY);
    reader.equalsCompares = mayBeEquation;
    const node = parseAlone(reader, bound);
    if (
      mayBeEquation &&
      node.kind === 'comparison' &&
      (node.symbols.length > 1 || node.symbols[0] !== '==')
    ) {
      throw refuseAt(node, 'syntax', "An equation has one '=' and no other comparison");
    }
    const names = new Set(mentionsOf(node, bound).uses.map((use) => use.name));
    return {
      ok: true,
      names: Array.from(names).filter((name) => !BUILT_IN_KINDS.has(name)),
      closedText: closedText(reader, node),
    };
  } catch (thrown) {
    return failureOf(thrown);
  }
}

/** Checks, without evaluating it, that a text is one expression. `bound` are its parameters or its unknown. */
export function inspectExpression(text: string, bound: readonly string[] = []): Inspection {
  return inspect(text, bound, false);
}

/** The same for a text that may have one `=`. */
export function inspectEquation(text: string, bound: readonly string[] = []): Inspection {
  return inspect(text, bound, true);
}
