import { Refusal } from '../../core/refusal';
import type { Sampler } from '../../core/work';
import { roughly } from '../decimals';
import { closeIn } from './bisection';
import { driftOf } from './drift';
import { newton } from './newton';
import { polish, preferZero, type Polished } from './polish';
import { MAX_ITERATIONS, type Point, type Problem } from './problem';
import { isOnSawtooth } from './sawtooth';
import { survey } from './survey';
import { verify } from './verify';

interface Root extends Polished {
  readonly iterations: number;
}

function* accept(candidate: Point, problem: Problem): Sampler<Root | undefined> {
  const point = yield* preferZero(candidate, problem);
  const flanks = yield* verify(point);
  if (!flanks || (yield* isOnSawtooth(point.x, problem.guess))) return undefined;
  const root = yield* polish(point, flanks, problem);
  return (
    root && { ...root, error: Math.max(root.error, yield* driftOf(root.x)), iterations: problem.iterations }
  );
}

function falseLead(point: Point, changesSign: boolean): string | undefined {
  if (point.f === 0) return 'The two sides are equal, or too close to tell apart, over a whole stretch.';
  return changesSign ? `The sign changes near ${roughly(point.x)}, but across a jump or a pole.` : undefined;
}

/** A real root in [lower, upper]: by Newton's method from the guess, or else from a survey's leads. */
export function* findRoot(guess: number, lower: number, upper: number): Sampler<Root> {
  const problem: Problem = { guess, lower, upper, iterations: 0 };
  const first = yield* accept(yield* newton({ x: guess, f: yield guess }, problem), problem);
  if (first) return first;

  let finding: string | undefined;
  for (const lead of yield* survey(problem)) {
    if (problem.iterations >= MAX_ITERATIONS) break;
    const point = yield* 'x' in lead ? newton(lead, problem) : closeIn(lead, problem);
    const root = yield* accept(point, problem);
    if (root) return root;
    finding ??= falseLead(point, !('x' in lead));
  }
  const advice = upper - lower < Infinity ? 'another bracket' : 'another guess, or a bracket around the root';
  throw new Refusal('method', 'No convergence', {
    hint: `${finding ?? 'There may be no real root.'} Try ${advice}.`,
  });
}
