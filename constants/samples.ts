import entries from './samples.json';

export interface Sample {
  readonly id: string;
  readonly title: string;
  readonly topic: string;
  /** Runs with no definitions, in either angle unit. */
  readonly code: string;
}

export const SAMPLES: readonly Sample[] = entries;
