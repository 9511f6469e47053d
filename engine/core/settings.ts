export type AngleUnit = 'rad' | 'deg';
export type Notation = 'auto' | 'sci' | 'fixed';

export interface NumberFormat {
  readonly digits: number;
  readonly notation: Notation;
}

/** What a word or an operator may ask of the evaluation that it runs in. */
export interface Environment {
  readonly angleUnit: AngleUnit;
  /** Adds a warning to the outcome; repeats are dropped. */
  warn(message: string): void;
  /** Reports work done outside a `Work` generator, so that a loop around it still pauses on time. */
  spend(fuel: number): void;
}
