import { formatValue, type NumberFormat, type Outcome, type Success } from '@/engine';

const MAX_RESULT_LENGTH = 400;

/** Ends at a space, or in a list at a comma, because half a number reads as another number. */
export function shortenResult(text: string, limit: number = MAX_RESULT_LENGTH): string {
  if (text.length <= limit) return text;
  const start = text.slice(0, limit - 2);
  const end = start.startsWith('[') ? start.lastIndexOf(',') + 1 : start.lastIndexOf(' ');
  return `${end > limit / 4 ? start.slice(0, end) : start} …`;
}

export function answerText({ text, unit }: Success): string {
  return unit ? `${shortenResult(text)} ${unit}` : shortenResult(text);
}

/** The outcome in another number format. A form that its line asked for, such as `to hex`, stays. */
export function reformat(outcome: Outcome, from: NumberFormat, to: NumberFormat): Outcome {
  if (from.digits === to.digits && from.notation === to.notation) return outcome;
  if (!outcome.ok || outcome.value === undefined) return outcome;
  const { value, text } = outcome;
  return text === formatValue(value, from) ? { ...outcome, text: formatValue(value, to) } : outcome;
}
