import { Refusal } from '../core/refusal';
import type { AngleUnit, Environment } from '../core/settings';

const CALLED_OFF = new Refusal('cancelled', 'A rehearsal may neither warn nor take long');
/** Nothing can pause during a rehearsal. */
const MOST_FUEL = 64;

function rehearsal(angleUnit: AngleUnit): Environment {
  const warn = (): never => {
    throw CALLED_OFF;
  };
  const spend = (fuel: number): void => {
    if (fuel > MOST_FUEL) throw CALLED_OFF;
  };
  return { angleUnit, warn, spend };
}

const IN_RADIANS = rehearsal('rad');
const IN_DEGREES = rehearsal('deg');

/**
 * For working something out ahead of its turn. A warning or long work throws here, and the caller leaves the
 * work until its turn, which may never come: `if(x = 0, 0, 1/0)`.
 */
export function rehearsalIn(angleUnit: AngleUnit): Environment {
  return angleUnit === 'rad' ? IN_RADIANS : IN_DEGREES;
}
