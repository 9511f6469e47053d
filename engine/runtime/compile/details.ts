import { Refusal } from '../../core/refusal';
import type { Answer, Value } from '../../core/value';
import type { Machine } from '../machine/machine';

/** What becomes of a call's answer. */
export interface Delivery {
  /** Gives the value that the rest of the line sees. */
  readonly take: (answer: Answer) => Value;
  /** That is one of the details. */
  readonly picks: boolean;
}

export const VALUE_ONLY: Delivery = { take: (answer) => answer.value, picks: false };

/** For the call whose value is the line's result. */
export function showingDetails(machine: Machine): Delivery {
  const take = ({ value, details = {} }: Answer): Value => {
    machine.details = details;
    return value;
  };
  return { take, picks: false };
}

/** For `word(…).name`. */
export function pickingDetail(word: string, name: string): Delivery {
  const take = ({ details = {} }: Answer): Value => {
    const names = Object.keys(details);
    if (names.includes(name)) return details[name];
    throw new Refusal('name', `${word} has no detail '${name}'`, {
      hint: names.length > 0 ? `Its details are ${names.join(', ')}.` : 'Write * to multiply.',
    });
  };
  return { take, picks: true };
}
