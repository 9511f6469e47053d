import type { Refusal } from '../core/refusal';
import type { Unit } from '../numerics/units/categories';
import { findUnit, unknownUnit } from '../numerics/units/lookup';
import { matchAt } from './characters';
import { refuseAt } from './mistakes';
import { noteInHindsight, type Reader } from './reader';
import { quote } from './readings';
import { advance, moveTo, UNIT_SPELLING, unitSpellingAt } from './scanner';
import { Token } from './tokens';
import type { Node } from './tree';

function missingUnit(reader: Reader, term: Node): Refusal {
  const factors = term.kind === 'arithmetic' ? term.operands.slice(1) : [];
  for (const { start } of factors) {
    const spelling = unitSpellingAt(reader.text, start);
    if (!spelling || findUnit(spelling) || reader.vocabulary.kindOf(spelling)) continue;
    const refusal = unknownUnit(spelling);
    refusal.span = { start, end: start + spelling.length };
    return refusal;
  }
  const shown = quote(reader, term.start, term.end) || 'ans';
  const hint = 'End each added term with its unit: 5 ft + 3 in to cm.';
  return refuseAt(
    term.end > term.start ? term : reader,
    'syntax',
    `${shown} has no unit to convert from`,
    hint,
  );
}

/** Reads `to` and what follows it: a unit, or the name of a display form. */
function readTarget(reader: Reader): Unit | string {
  const keyword = { start: reader.start, end: reader.end };
  advance(reader);
  const { start } = reader;
  const isForm = reader.token === Token.Name && reader.vocabulary.displayForms.has(reader.word);
  const spelling = isForm ? reader.word : matchAt(UNIT_SPELLING, reader.text, start);
  if (!spelling) {
    const kind = reader.token === Token.End ? 'unfinished' : 'syntax';
    throw refuseAt(
      keyword,
      kind,
      "A unit or a form must follow 'to'",
      'Try 5 km to mi, or 0.75 to fraction.',
    );
  }
  const end = start + spelling.length;
  const target = isForm ? spelling : findUnit(spelling);
  if (!target) {
    const { message, hint } = unknownUnit(spelling);
    throw refuseAt(
      { start, end },
      'name',
      message,
      hint ?? 'Name a unit, or fraction, hex, bin, eng or polar.',
    );
  }
  moveTo(reader, end);
  return target;
}

/** Reads a `to` after an expression. If a unit follows, the expression is read again, by `parseConversion`. */
export function parseTarget(reader: Reader, operand: Node): Node {
  const target = readTarget(reader);
  const { start } = operand;
  if (typeof target === 'string')
    return { kind: 'form', start, end: reader.previousEnd, operand, form: target };
  if (operand.kind === 'conversion' || operand.kind === 'form') {
    throw refuseAt(
      { start: operand.end, end: reader.previousEnd },
      'syntax',
      "Only the first 'to' can name a unit",
    );
  }
  noteInHindsight(reader, start, 'units');
  return operand;
}

/** Reads `5 ft + 3 in to cm`. Meanwhile the scanner gives the last word of each term as a unit. */
export function parseConversion(reader: Reader, parseTerm: (reader: Reader) => Node): Node {
  const { start, unitsAt } = reader;
  const operands: Node[] = [];
  const units: Unit[] = [];
  reader.unitsAt = reader.brackets;
  if (reader.end > start) moveTo(reader, start);
  for (let sign: Token = Token.Plus; ; advance(reader)) {
    const term = parseTerm(reader);
    const unit = reader.token === Token.Unit && findUnit(reader.word);
    if (!unit) throw missingUnit(reader, term);
    const negative = sign === Token.Minus;
    operands.push(
      negative ? { kind: 'unary', start: term.start, end: term.end, symbol: '-', operand: term } : term,
    );
    units.push(unit);
    sign = advance(reader);
    if (sign === Token.To) break;
  }
  reader.unitsAt = unitsAt;
  const target = readTarget(reader) as Unit;
  return { kind: 'conversion', start, end: reader.previousEnd, operands, units, target };
}
