import { Refusal } from '../../core/refusal';
import type { Sampler } from '../../core/work';
import { roughly } from '../decimals';
import { isSingular } from './axis';
import { finelyCombedPart, finitePart, roundlyCombedPart } from './finite-part';
import { infinitePart, SWEEPS } from './infinite-part';
import type { Panel } from './panel';
import { canSubdivide, subdivide } from './subdivide';

const MAX_EVALUATIONS = 2000;
/** Relative to ∫|f|: no sum of samples is surer than this. */
const ROUNDING = 1e-15;
/** Any looser, and a pole between the nodes could pass for error. */
const LOOSEST_TOLERANCE = 1e-4;

interface Integral {
  readonly value: number;
  readonly error: number;
  readonly evaluations: number;
  /** Every sample was 0. */
  readonly blank: boolean;
}

type Range = readonly [from: number, to: number];

interface Totals {
  readonly value: number;
  readonly error: number;
  readonly mass: number;
  readonly worst: Panel;
}

function totalsOf(panels: readonly Panel[]): Totals {
  let value = 0;
  let error = 0;
  let mass = 0;
  let worst = panels[0];
  for (let at = 0; at < panels.length; at++) {
    const panel = panels[at];
    value += panel.value;
    error += panel.error;
    mass += panel.rule.mass;
    if (panel.error > worst.error) worst = panel;
  }
  return { value, error, mass, worst };
}

function isBlank(panels: readonly Panel[]): boolean {
  return panels.every(({ rule, error }) => rule.mass === 0 && error === 0);
}

function* lookAt([from, to]: Range, look: number): Sampler<Panel[]> {
  if (to === Infinity) return yield* infinitePart(from, 1, SWEEPS[look]);
  if (from === -Infinity) return yield* infinitePart(to, -1, SWEEPS[look]);
  if (look === 0) return yield* finitePart(from, to);
  return yield* (look === 1 ? finelyCombedPart : roundlyCombedPart)(from, to);
}

/** Splits at 0, where integrands so often peak or break, and looks closer at a part that shows only 0. */
function* firstPanels([from, to]: Range): Sampler<Panel[]> {
  const ends = from < 0 && to > 0 ? [to, 0, from] : [to, from];
  const parts = ends.slice(1).map((start, at): Range => [start, ends[at]]);
  const panels: Panel[] = [];
  for (const part of parts) {
    const glance = yield* lookAt(part, 0);
    panels.push(...(isBlank(glance) ? yield* lookAt(part, 1) : glance));
  }
  // The last look is too dear to take once any area has been found.
  for (const part of parts) if (isBlank(panels)) panels.push(...(yield* lookAt(part, 2)));
  if (isBlank(panels) && (from === -Infinity || to === Infinity)) {
    throw new Refusal('method', 'The integrand is 0 wherever it was sampled', {
      hint: 'Try finite bounds around the place where it is not.',
    });
  }
  return panels;
}

/** Subdivides the worst panel until the errors are small. `panels` covers the range at every yield. */
function* refine(range: Range, tolerance: number, panels: Panel[]): Sampler<void> {
  panels.push(...(yield* firstPanels(range)));
  for (;;) {
    const { value, error, mass, worst } = totalsOf(panels);
    // Areas that cancel, as those of an odd function do, leave no value to be relative to.
    const wanted = Math.max(tolerance * Math.max(Math.abs(value), mass / 1000), ROUNDING * mass);
    if (!(error > wanted) || !canSubdivide(worst)) return;
    const parts = yield* subdivide(worst);
    panels.splice(panels.indexOf(worst), 1, ...parts);
  }
}

/** Runs a method until it ends or has had all the samples allowed, and counts them. */
function* capped(method: Sampler<void>): Sampler<number> {
  let evaluations = 0;
  for (let step = method.next(); !step.done && evaluations < MAX_EVALUATIONS; evaluations++) {
    step = method.next(yield step.value);
  }
  return evaluations;
}

function advice(worst: Panel | undefined, infinite: boolean): string {
  const edge =
    worst &&
    ([worst.start, worst.end].find(isSingular) ?? (!canSubdivide(worst) && !worst.isFinal && worst.start));
  const place = edge ? worst.axis.place(edge.t) : NaN;
  if (Number.isFinite(place))
    return `It may diverge near ${roughly(place)}. Try bounds that stay clear of it.`;
  return infinite
    ? 'It diverges, or its tail fades too slowly to tell. Try a finite bound.'
    : 'The integrand varies too much for 2,000 evaluations. Try a shorter range, or add up several.';
}

/** The integral from `from` to a larger `to`, either of which may be infinite. */
export function* integrate(from: number, to: number, tolerance: number): Sampler<Integral> {
  const panels: Panel[] = [];
  const aim = Math.min(tolerance, LOOSEST_TOLERANCE);
  const evaluations = yield* capped(refine([from, to], aim, panels));
  const { value, error, mass, worst } = totalsOf(panels);
  const usable = Math.max(Math.max(aim, 1e-6) * Math.abs(value), Math.max(aim / 1000, 1e-9) * mass);
  if (mass === Infinity) throw new Refusal('method', 'The integral is too large to compute');
  if (!worst || !(error <= usable)) {
    throw new Refusal('method', 'The integral did not converge', {
      hint: advice(worst, to - from === Infinity),
    });
  }
  const bound = Math.max(error, ROUNDING * mass);
  return { value: Math.abs(value) <= bound ? 0 : value, error: bound, evaluations, blank: isBlank(panels) };
}
