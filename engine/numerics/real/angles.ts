import { isNoise, nearestWhole } from '../../core/noise';
import { Refusal } from '../../core/refusal';
import type { AngleUnit } from '../../core/settings';
import { cleanSum } from './clean-sum';

// Hermes finds a local name much faster than a property of the global Math.
const { abs, cos, round, sin, PI, SQRT1_2 } = Math;

/** Past this many radians, rounding is too coarse to tell a multiple of π/2 from its neighbours. */
const LARGEST_RECOGNISED_ANGLE = 1e6;

export function toRadians(degrees: number): number {
  return (degrees / 180) * PI;
}

export function fromRadians(radians: number, unit: AngleUnit): number {
  if (unit === 'rad') return radians;
  const degrees = (radians / PI) * 180;
  return nearestWhole(degrees) ?? degrees;
}

/** Near its zero a sine or cosine is the distance to that zero, so the noise rule applies to it. */
function zeroIfNoise(value: number, radians: number): number {
  return abs(radians) < LARGEST_RECOGNISED_ANGLE && isNoise(abs(value), abs(radians)) ? 0 : value;
}

/** The sine of `degrees` + 90·`quarters`. Whole quarter turns come off exactly, before π is involved. */
function sineOfDegrees(degrees: number, quarters: number): number {
  const turn = degrees % 360;
  const nearest = round(turn / 90);
  const offset = turn - 90 * nearest;
  // Leading digits cancel in 89.999999 − 90, so that follows the rule for any such difference.
  const rest = abs(offset) < 1 ? cleanSum(degrees, offset - degrees) : offset;
  const quadrant = (nearest + quarters) & 3;
  const value = quadrant & 1 ? cos(toRadians(rest)) : smallSine(rest);
  return quadrant & 2 ? 0 - value : value;
}

/** Exact where a table is: sin 30° is ½, and sin 45° is cos 45°. */
function smallSine(degrees: number): number {
  if (abs(degrees) === 30) return degrees / 60;
  return abs(degrees) === 45 ? (degrees / 45) * SQRT1_2 : sin(toRadians(degrees));
}

export function sine(angle: number, unit: AngleUnit): number {
  return unit === 'deg' ? sineOfDegrees(angle, 0) : zeroIfNoise(sin(angle), angle);
}

export function cosine(angle: number, unit: AngleUnit): number {
  return unit === 'deg' ? sineOfDegrees(angle, 1) : zeroIfNoise(cos(angle), angle);
}

export function tangent(angle: number, unit: AngleUnit): number {
  const run = cosine(angle, unit);
  if (run === 0) {
    throw new Refusal(
      'domain',
      `The tangent is undefined at odd multiples of ${unit === 'deg' ? '90°' : 'π/2 (90°)'}`,
    );
  }
  return sine(angle, unit) / run + 0;
}
