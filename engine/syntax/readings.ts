import type { Reader } from './reader';
import { withoutBrackets, type BinarySymbol, type Node } from './tree';

// Where people read a line in two ways, these choose one and say so.

const MOST_WARNINGS = 4;
const LONGEST_QUOTE = 40;

function warn(reader: Reader, message: string): void {
  if (reader.warnings.length < MOST_WARNINGS && !reader.warnings.includes(message))
    reader.warnings.push(message);
}

/** A piece of the line, short enough for a message. */
export function quote(reader: Reader, start: number, end: number): string {
  const { text } = reader;
  const half = LONGEST_QUOTE / 2;
  if (end - start <= LONGEST_QUOTE) return text.slice(start, end);
  return `${text.slice(start, start + half)}…${text.slice(end - half, end)}`;
}

export function withoutSigns(node: Node): Node {
  let inner = node;
  while (inner.kind === 'unary' && inner.symbol === '-') inner = inner.operand;
  return inner;
}

/** Whether an exponent or a root has no bracket to show where it ends. */
function isOpenEnded(node: Node): boolean {
  if (node.kind === 'power') return !node.superscript && node.operands[1].kind !== 'group';
  return node.kind === 'unary' && node.symbol === '√' && node.operand.kind !== 'group';
}

/** Warns of `1/2π`, `e^2x` and `√2π`: a product that reads `first … symbol previous next`. */
export function warnOfSideBySide(
  reader: Reader,
  first: Node,
  symbol: BinarySymbol,
  previous: Node,
  next: Node,
): void {
  const last = withoutSigns(previous);
  const afterDivisor = symbol === '/' || symbol === 'mod';
  if (!afterDivisor && !isOpenEnded(last)) return;
  const left = quote(reader, afterDivisor ? first.start : last.start, last.end);
  warn(reader, `Read as (${left})·${quote(reader, next.start, next.end)}`);
}

/** Warns of a row such as `-3`, which could as well stand alone. The reader is at its minus. */
export function warnOfJoinedRow(reader: Reader): void {
  if (reader.text[reader.end] === ' ') return;
  warn(reader, "Read as one line: a row that starts with '-' is taken from the row above");
}

export function warnOfRange(reader: Reader, numeral: string): void {
  const shown = quote(reader, reader.start, reader.end);
  if (reader.number === Infinity) warn(reader, `Overflow: ${shown} is beyond 1.8e308, so it became Infinity`);
  else if (/^[0.]*[1-9]/.test(numeral)) warn(reader, `Underflow: ${shown} is below 5e-324, so it became 0`);
}

function isPercentage(node: Node): boolean {
  const inner = withoutBrackets(node);
  if (inner.kind === 'unary')
    return inner.symbol === '%' || (inner.symbol === '-' && isPercentage(inner.operand));
  if (inner.kind !== 'arithmetic' || (inner.symbols[0] !== '+' && inner.symbols[0] !== '-')) return false;
  for (const term of inner.operands) if (!isPercentage(term)) return false;
  return true;
}

/** The 10 of `10%` or the -30 of `-30°`; nothing where the node doesn't end in that sign. */
export function amountBefore(sign: '%' | '°', node: Node): Node | undefined {
  if (node.kind !== 'unary') return undefined;
  if (node.symbol === sign) return node.operand;
  const amount = node.symbol === '-' ? amountBefore(sign, node.operand) : undefined;
  return amount && { ...node, operand: amount };
}

/** Makes a sum's bare percentages relative, from the first term on that isn't a percentage itself. */
export function markRelativePercentages(terms: Node[], symbols: BinarySymbol[]): void {
  let at = 0;
  while (at < terms.length && isPercentage(terms[at])) at++;
  for (at++; at < terms.length; at++) {
    const points = amountBefore('%', terms[at]);
    if (!points) continue;
    terms[at] = points;
    symbols[at - 1] = symbols[at - 1] === '+' ? '+%' : '-%';
  }
}
