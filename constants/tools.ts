import type { IconName } from './icons';
import type { AccentName } from './theme';

export interface Tool {
  readonly title: string;
  readonly summary: string;
  readonly icon: IconName;
  readonly accent: AccentName;
}

/** In the hub's order. Each has the route `app/tools/<its key>.tsx`. */
export const TOOL_REGISTRY = {
  solver: { title: 'Solver', summary: 'Find a root of an equation', icon: 'locate-outline', accent: 'blue' },
  integrate: {
    title: 'Integrate',
    summary: 'The area under a curve',
    icon: 'cellular-outline',
    accent: 'violet',
  },
  series: {
    title: 'Series',
    summary: 'Finite and infinite sums',
    icon: 'infinite-outline',
    accent: 'fuchsia',
  },
  graph: { title: 'Graph', summary: 'Plot and tabulate functions', icon: 'pulse-outline', accent: 'sky' },
  statistics: {
    title: 'Statistics',
    summary: 'Summaries, distributions, tests',
    icon: 'stats-chart-outline',
    accent: 'green',
  },
  matrix: { title: 'Matrix', summary: 'Determinant, inverse, eigen', icon: 'grid-outline', accent: 'indigo' },
  fit: {
    title: 'Curve Fit',
    summary: 'Lines and curves through data',
    icon: 'analytics-outline',
    accent: 'orange',
  },
  units: {
    title: 'Units',
    summary: 'Convert between units',
    icon: 'swap-horizontal-outline',
    accent: 'teal',
  },
  quiz: { title: 'Quiz', summary: 'Practise mental arithmetic', icon: 'school-outline', accent: 'amber' },
} as const satisfies Record<string, Tool>;

export type ToolId = keyof typeof TOOL_REGISTRY;
export const TOOL_IDS = Object.keys(TOOL_REGISTRY) as ToolId[];

/** Has a tile and no screen. */
export const MACROS: Tool = {
  title: 'Macros',
  summary: 'Temporarily unavailable',
  icon: 'code-slash-outline',
  accent: 'rose',
};
