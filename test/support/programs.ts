// Random programs, each with a plain way to work it out: one operation at a time, each as a line of its own.
import * as fc from 'fast-check';

import { evaluate, type AngleUnit, type Definition, type Value } from '@/engine';

export interface Run {
  readonly names: Readonly<Record<string, Value>>;
  readonly bodies: Readonly<Record<string, Formula>>;
  readonly warnings: Set<string>;
  readonly angleUnit: AngleUnit;
}

export interface Formula {
  readonly text: string;
  /** Rejects with `REFUSED` where an operation is refused. */
  readonly workOut: (run: Run) => Promise<Value>;
}

export const REFUSED = 'refused';

async function operate(line: string, values: Value[], { angleUnit, warnings }: Run) {
  const definitions = new Map<string, Definition>(
    values.map((value, at) => ['ABC'[at], { kind: 'variable', name: 'ABC'[at], value }]),
  );
  const outcome = await evaluate(line, { definitions }, { angleUnit, digits: 10, notation: 'auto' });
  if (!outcome.ok) throw REFUSED;
  outcome.warnings.forEach((warning) => warnings.add(warning));
  return outcome.value!;
}

async function inTurn<Item>(items: readonly Item[], workOut: (item: Item) => Promise<Value>) {
  const values = [];
  for (const item of items) values.push(await workOut(item));
  return values;
}

/** `A`, `B` and `C` in the template stand for the parts. */
export function operation(template: string, ...parts: Formula[]): Formula {
  const used = parts.filter((_, at) => template.includes('ABC'[at]));
  return {
    text: `(${template.replace(/[ABC]/g, (letter) => parts['ABC'.indexOf(letter)].text)})`,
    workOut: async (run) => operate(template, await inTurn(used, (part) => part.workOut(run)), run),
  };
}

export function name(text: string): Formula {
  return { text, workOut: async (run) => run.names[text] };
}

export function choice(test: Formula, yes: Formula, no: Formula): Formula {
  return {
    text: `if(${test.text}, ${yes.text}, ${no.text})`,
    workOut: async (run) => ((await operation('not A', test).workOut(run)) ? no : yes).workOut(run),
  };
}

function logic(word: string, left: Formula, right: Formula): Formula {
  const truth = operation('not not A', right);
  const same = word === 'and' ? choice(left, truth, operation('0')) : choice(left, operation('1'), truth);
  return { ...same, text: `(${left.text} ${word} ${right.text})` };
}

/** Every function has the parameters `x` and `n`. */
export function call(callee: string, x: Formula, n: Formula): Formula {
  return {
    text: `${callee}(${x.text}, ${n.text})`,
    workOut: async (run) =>
      run.bodies[callee].workOut({ ...run, names: { x: await x.workOut(run), n: await n.workOut(run) } }),
  };
}

function at(x: number, run: Run): Run {
  return { ...run, names: { ...run.names, x } };
}

function series(word: string, term: Formula): Formula {
  return {
    text: `${word}(${term.text}, x, 0, 1)`,
    workOut: async (run) => {
      const terms = await inTurn([0, 1], (x) => term.workOut(at(x, run)));
      return operate(`${word}([A, B][k], k, 1, 2)`, terms, run);
    },
  };
}

function sequence(term: Formula): Formula {
  return {
    text: `seq(${term.text}, x, 0, 1)[1]`,
    workOut: async (run) => (await inTurn([0, 1], (x) => term.workOut(at(x, run))))[0],
  };
}

function sample(term: Formula): Formula {
  return {
    text: `tabulate(${term.text}, x, 0, 1)[2]`,
    workOut: async (run) => {
      const value = await term.workOut({ ...at(1, run), warnings: new Set() }).catch(() => NaN);
      return Number.isFinite(value) ? value : NaN;
    },
  };
}

const ORDINARY = ['0', '1', '2', '3', '-1', '0.1', '0.3', '2.5'];
const AWKWARD = ['-0', '100.1', '90', 'pi', 'e', 'i', '1e-200', '1e200', '1e308', '2^53', 'inf', 'NaN'];
const OPERATIONS = [
  ...['+', '-', '*', '/', '+', '-', '*', '/', '^', '<', '>=', '==', '!='].map((sign) => `A ${sign} B`),
  ...['-', 'sin', 'tan', 'exp', 'ln', 'sqrt', 'floor', 'abs', 'arg', 'gamma'].map((word) => `${word}(A)`),
  ...[
    'A^2',
    'A!',
    'A + B%',
    'A < B <= C',
    '1*A mod B',
    'A^B mod C',
    'max(A, B)',
    'atan2(A, B)',
    'A km + B m to ft',
  ],
];

/** A series can't tell an infinite term that hasn't warned from an overflow of its own. */
const BOUNDED = 'atan(abs(A)) + B';

export const literal = fc
  .oneof({ weight: 4, arbitrary: fc.constantFrom(...ORDINARY) }, fc.constantFrom(...AWKWARD))
  .map((text) => operation(text));

/** Formulas in `x` and `n`. With no loops, they work on a list cell by cell. */
export function formulas(calls: ((x: Formula, other: Formula) => Formula)[], withLoops: boolean) {
  const leaf = fc.oneof(literal, fc.constantFrom('x', 'x', 'n').map(name));
  const loops = [
    (term: Formula) => series('sum', operation(BOUNDED, term, name('x'))),
    (term: Formula) => series('prod', operation(BOUNDED, term, name('x'))),
    sequence,
    sample,
  ];
  const branches = [choice, choice, logic.bind(null, 'and'), logic.bind(null, 'or')];
  const operations = OPERATIONS.map((template) => operation.bind(null, template));
  const kinds: ((...parts: [Formula, Formula, Formula]) => Formula)[][] = [
    operations,
    operations,
    branches,
    calls,
    withLoops ? loops : [],
  ];
  const maker = fc.oneof(...kinds.filter((kind) => kind.length > 0).map((kind) => fc.constantFrom(...kind)));
  const ofDepth = (depth: number): fc.Arbitrary<Formula> => {
    if (depth === 0) return leaf;
    const part = fc.oneof(leaf, { weight: 2, arbitrary: ofDepth(depth - 1) });
    return fc.tuple(maker, part, part, part).map(([make, ...parts]) => make(...parts));
  };
  return ofDepth(3);
}
