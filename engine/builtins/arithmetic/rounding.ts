import { nearlyEqual } from '../../core/noise';

const { floor } = Math;

/** 4.35 × 100 falls a hair short of 435, and still floors to it. */
export function roundDown(x: number): number {
  const below = floor(x);
  return x - below > 0.99 && nearlyEqual(x, below + 1) ? below + 1 : below;
}

export function roundUp(x: number): number {
  return 0 - roundDown(-x);
}

export function roundTowardsZero(x: number): number {
  return x < 0 ? roundUp(x) : roundDown(x);
}
