import type { IconName } from './icons';
import { TOOL_REGISTRY } from './tools';

/** What a form says before it has a result. */
export interface Guide {
  readonly icon: IconName;
  readonly title: string;
  readonly tips: readonly string[];
}

export const GUIDES = {
  solver: {
    icon: TOOL_REGISTRY.solver.icon,
    title: 'The root appears here',
    tips: [
      'The search starts at your guess. Change it to find another root.',
      'A bracket keeps the search between two values.',
      'Your own variables and functions work here too.',
    ],
  },
  integrate: {
    icon: TOOL_REGISTRY.integrate.icon,
    title: 'The integral appears here',
    tips: [
      'A bound can be a formula, such as π/2, or inf for ∞.',
      'Textbook integrals of sin, cos and tan assume radians.',
    ],
  },
  series: {
    icon: TOOL_REGISTRY.series.icon,
    title: 'The result appears here',
    tips: [
      'k counts in ones from the start to the end. Write (-1)^k for alternating signs.',
      'End at inf to look for the limit, and see whether the series converges.',
    ],
  },
  matrix: {
    icon: TOOL_REGISTRY.matrix.icon,
    title: 'The result appears here',
    tips: [
      'Paste a block from a spreadsheet into any cell.',
      'For a system of equations, choose Solve: A holds the coefficients, and B the right-hand sides.',
    ],
  },
  fit: {
    icon: TOOL_REGISTRY.fit.icon,
    title: 'The best fit appears here',
    tips: [
      'Paste two columns from a spreadsheet, with or without headings.',
      'After a fit, tap another model to compare them.',
    ],
  },
  summary: {
    icon: TOOL_REGISTRY.statistics.icon,
    title: 'The summary appears here',
    tips: ['Enter some data to see its centre, spread and shape.'],
  },
  distributions: {
    icon: TOOL_REGISTRY.statistics.icon,
    title: 'The result appears here',
    tips: ['Choose a distribution and a value to see its probability.'],
  },
  tests: {
    icon: TOOL_REGISTRY.statistics.icon,
    title: 'The decision appears here',
    tips: ['Choose a test and enter its data to get a p-value.'],
  },
} as const satisfies Record<string, Guide>;
