import { Refusal, type ErrorKind, type Span } from '../core/refusal';
import { matchAt } from './characters';
import type { Reader } from './reader';
import { quote } from './readings';
import { Token } from './tokens';
import type { NameNode, Node } from './tree';

// The parser's refusals, each naming its cause and its place.

const CHARACTER_HINTS: readonly [characters: string, hint: string][] = [
  ['|', "Write abs(x) for |x|, and 'or' between conditions."],
  ['&', "Write 'and' between conditions."],
  ['{}', 'Group with ( ), and make lists with [ ].'],
  [':\\', 'Divide with /.'],
  ['$€£¥', 'Leave currency signs out.'],
  ['\'"′″’', 'Write feet and inches as 5 ft + 3 in to cm, and a derivative as diff(f(x), x, 2).'],
  ['½⅓⅔¼¾⅛', 'Write a fraction as 1/2.'],
  ['∠', 'Write polar(5, 30°).'],
  ['₀₁₂₃₄₅₆₇₈₉', 'Write x1 for a name, and log(x, 2) for a base.'],
  ['∛', 'Write cbrt(x).'],
  ['±', 'A list gives both answers: 5 + [1, -1]*2.'],
];

const RAISED = / *(?:\^|\*\*)|[⁻⁰¹²³⁴⁵⁶⁷⁸⁹]/y;

export function refuseAt(place: Span, kind: ErrorKind, message: string, hint?: string): Refusal {
  return new Refusal(kind, message, { hint, span: { start: place.start, end: place.end } });
}

function tokenText(reader: Reader): string {
  return quote(reader, reader.start, reader.end);
}

export function strayCharacter(reader: Reader): Refusal {
  const { text, start } = reader;
  const character = String.fromCodePoint(text.codePointAt(start) ?? 0);
  const place = { start, end: start + character.length };
  if (character === '.') {
    return refuseAt(
      place,
      place.end === text.length ? 'unfinished' : 'syntax',
      "A digit or a name must follow '.'",
    );
  }
  const hint = CHARACTER_HINTS.find(([characters]) => characters.includes(character))?.[1];
  return refuseAt(place, 'syntax', `'${character}' has no meaning in a line`, hint);
}

export function missingOperand(reader: Reader): Refusal {
  if (reader.token === Token.Unit) {
    const unit = tokenText(reader);
    return refuseAt(
      reader,
      'syntax',
      `A number must come straight before the unit '${unit}'`,
      `Write 1 ${unit}.`,
    );
  }
  if (reader.token !== Token.End) {
    const hint = reader.token === Token.Not ? "Put 'not' and its condition in brackets." : undefined;
    return refuseAt(reader, 'syntax', `A value is missing before '${tokenText(reader)}'`, hint);
  }
  const end = reader.previousEnd;
  const last = /(?:[a-z]+|[<>=!]=|\*\*|\S)$/.exec(reader.text.slice(Math.max(0, end - 3), end))?.[0];
  if (!last || last === ';') return refuseAt(reader, 'unfinished', 'There is nothing to calculate yet');
  return refuseAt({ start: end - last.length, end }, 'unfinished', `A value is missing after '${last}'`);
}

/** For a token that can't follow a whole expression. `closer` is the bracket that was due, if any. */
export function unexpectedToken(reader: Reader, closer?: string): Refusal {
  const found = tokenText(reader);
  const refuse = (message: string, hint?: string): Refusal => refuseAt(reader, 'syntax', message, hint);
  switch (reader.token) {
    case Token.Comma:
      return refuse(
        'A comma only separates arguments or the values of a list',
        'Write decimals with a point (1.5), thousands with no separator (2500), and lists in [ ].',
      );
    case Token.Define:
      return refuse(
        "'=' can only follow a name, or a function's name and parameters",
        'Compare with ==, or find an unknown with solve(x^2 = 2, x, 1).',
      );
    case Token.CloseRound:
    case Token.CloseSquare:
      return refuse(closer ? `Expected '${closer}', not '${found}'` : `'${found}' has no opening bracket`);
    default:
      return refuse(closer ? `'${closer}' is missing before '${found}'` : `Unexpected '${found}'`);
  }
}

export function functionWithoutBrackets(reader: Reader, node: NameNode): Refusal {
  const { name } = node;
  const raised = reader.token === Token.Superscript || reader.token === Token.Caret;
  const inverse = /^(sin|cos|tan)h?$/.test(name) ? `, or a${name}(x) for the inverse` : '';
  return refuseAt(
    node,
    reader.token === Token.End ? 'unfinished' : 'syntax',
    `'${name}' is a function, so brackets must follow it`,
    raised
      ? `Write ${name}(x)^2 for a power${inverse}.`
      : `Write ${name}(${reader.token === Token.Number ? tokenText(reader) : '…'}).`,
  );
}

function percentAsRemainder(reader: Reader): Refusal {
  const place = { start: reader.previousEnd - 1, end: reader.end };
  return refuseAt(
    place,
    'syntax',
    "'%' means percent; for a remainder use mod",
    'Write 7 mod 2, or 10% * 50.',
  );
}

/** Refuses `7 % -2`, which is spaced as a remainder. The reader is at what follows the `%`. */
export function checkAfterPercent(reader: Reader): void {
  if (matchAt(/ % [-−]\S/y, reader.text, reader.previousEnd - 2)) throw percentAsRemainder(reader);
}

/** Textbooks print `n 2^n` and `(k + 1)3^k`. But the `x` of `4 x 10^3` may be meant as a times sign. */
function startsPowerAsFactor({ text, previousEnd, end }: Reader, last: Node): boolean {
  if (/[\d.]/.test(text[previousEnd - 1]) || (last.kind === 'name' && /^x$/i.test(last.name))) return false;
  return matchAt(RAISED, text, end) !== '';
}

/** Refuses `12 500`, `sin 30` and `a % b`. The reader is at what stands beside `last`. */
export function checkSideBySide(reader: Reader, last: Node): void {
  if (reader.text[reader.previousEnd - 1] === '%') throw percentAsRemainder(reader);
  if (reader.token !== Token.Number) return;
  if (reader.suspicion?.span?.end === reader.previousEnd) throw reader.suspicion;
  if (startsPowerAsFactor(reader, last)) return;
  const place = { start: last.start, end: reader.end };
  if (last.kind !== 'number') {
    throw refuseAt(
      place,
      'syntax',
      `An operator is missing before ${tokenText(reader)}`,
      'Write * to multiply, or + to add.',
    );
  }
  if (last.end === reader.start && reader.text[reader.start] === '.') {
    throw refuseAt(place, 'syntax', `${quote(reader, last.start, reader.end)} has a point too many`);
  }
  const hint = 'Put an operator between them, or write one number with no space.';
  throw refuseAt(place, 'syntax', 'Two numbers stand side by side', hint);
}

/** Refuses the `000` of `max(1,000)`. The reader is at a number that follows a comma. */
export function checkThousands(reader: Reader): void {
  const { text, start } = reader;
  if (text[start] !== '0' || !/^\d,0\d\d(?!\d)/.test(text.slice(start - 2, start + 4))) return;
  throw refuseAt(
    { start: start - 1, end: start + 3 },
    'syntax',
    "A comma separates values, so it can't group thousands",
    'Write 1000, not 1,000.',
  );
}

export function reservedWord(name: string, place: Span): Refusal {
  return refuseAt(place, 'name', `'${name}' is reserved`);
}

export function nestedTooDeep(place: Span): Refusal {
  return refuseAt(place, 'limit', 'A line nests at most 200 deep');
}

export function checkDoubleFactorial({ text, start, end }: Reader): void {
  if (/^!(?!=)/.test(text.slice(end, end + 2)))
    throw refuseAt({ start, end: end + 1 }, 'syntax', "'!!!' has no one meaning", 'Use brackets: (5!!)!');
}

export function strayDetail(place: Span, name: string): Refusal {
  return refuseAt(
    place,
    'syntax',
    `'.${name}' must come straight after a call`,
    'For example, ttest(d, 5).p.',
  );
}
