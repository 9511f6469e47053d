export interface Range {
  readonly min: number;
  readonly max: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Points {
  readonly xs: readonly number[];
  readonly ys: readonly number[];
}

/** A stretch of the x axis. A missing end is open. */
interface Stretch {
  readonly from?: number;
  readonly to?: number;
}

/** A line through points in order of x, with a gap at each NaN. */
export interface CurveLayer extends Points {
  readonly kind: 'curve';
  /** 0 to 3: picks a colour and a dash pattern. Without it the line is solid, in the screen's accent. */
  readonly series?: number;
}

/** Shading between a curve and y = 0. */
export interface AreaLayer extends Points, Stretch {
  readonly kind: 'area';
}

/** `points` are data, thinned where they crowd; `marks` are rings around the few that matter. */
export interface DotLayer extends Points {
  readonly kind: 'points' | 'marks';
}

/** Bars centred on `xs`. Those outside the stretch are faint. */
export interface BarLayer extends Points, Stretch {
  readonly kind: 'bars';
  readonly width: number;
}

/** A thin line across the plot at an x, a y or both. */
export interface GuideLayer extends Partial<Point> {
  readonly kind: 'guide';
}

/** A box plot along the x axis. */
export interface BoxLayer extends Range {
  readonly kind: 'box';
  readonly q1: number;
  readonly median: number;
  readonly q3: number;
}

export type Layer = CurveLayer | AreaLayer | DotLayer | BarLayer | GuideLayer | BoxLayer;
