import * as fc from 'fast-check';

import { CARET_KEYS, KEYPADS, type EditAction } from '@/constants/keypads';
import type { Definition } from '@/engine';
import { applyCompletion, completionsAt } from '@/lib/editor/completion';
import { applyEdit, insertSnippet, insertWord, lineOf, type Line } from '@/lib/editor/edits';
import { errorPlace } from '@/lib/editor/error-place';
import { signatureAt } from '@/lib/editor/signature';
import { buildVocabulary } from '@/lib/editor/vocabulary';

import { valueOf } from '../support/engine';

/** Bars mark the caret, or the two ends of a selection. */
function read(marked: string): Line {
  const [before, selected, after] = marked.split('|');
  const end = before.length + (after === undefined ? 0 : selected.length);
  return { text: marked.replaceAll('|', ''), selection: { start: before.length, end } };
}

const write = ({ text, selection }: Line) => `${text.slice(0, selection.start)}|${text.slice(selection.end)}`;

const EDIT_KEYS = [...Object.values(KEYPADS).flat(2), ...CARET_KEYS].filter(
  ({ action }) => !['clear', 'enter', 'more', 'shift'].includes(action.kind),
);

function press(marked: string, ...keys: string[]) {
  return keys.reduce((line, key) => {
    const { action } = EDIT_KEYS.find(({ label, name }) => label === key || name === key)!;
    return applyEdit(line, action as EditAction);
  }, read(marked));
}

const DEFINITIONS: Definition[] = [
  { kind: 'function', name: 'sag', params: ['span', 'load'], body: 'span*load' },
  { kind: 'variable', name: 'Sigma', value: 2.5 },
  { kind: 'dataset', name: 'run', values: [1, 2], pairedY: [3, 4] },
];
const vocabulary = buildVocabulary(new Map(DEFINITIONS.map((item) => [item.name, item])), {
  digits: 10,
  notation: 'auto',
});

describe('keys', () => {
  it.each([
    ['1|3', '2', '12|3'],
    ['1|22|3', '5', '15|3'],
    ['2|', 'sin', '2sin(|)'],
    ['|1+2|', '√', '√(1+2|)'],
    ['x|', 'cos', 'x cos(|)'],
    ['|', '×', 'ans×|'],
    ['|', 'x²', 'ans²|'],
    ['|', '−', '−|'],
    ['|', 'EE', '1E|'],
    ['5 km |', 'to', '5 km to |'],
    ['sin(3|)', ')', 'sin(3)|'],
    ['sin((1+2|)', ')', 'sin((1+2)|)'],
    ['2+sin(|)', 'Backspace', '2+|'],
    ['2√(|)', 'Backspace', '2|'],
    ['width(|)', 'Backspace', 'width|)'],
    ['1|23|4', 'Backspace', '1|4'],
    ['|12', 'Backspace', '|12'],
    ['1 # 😀|', 'Backspace', '1 # |'],
    ['|😀', 'Caret right', '😀|'],
    ['1|23|4', 'Caret left', '1|234'],
    ['12|', 'Caret right', '12|'],
  ])('%s, then %s, is %s', (before, key, after) => {
    expect(write(press(before, key))).toBe(after);
  });

  it.each([
    ['2 e + 3', 2 * Math.E + 3],
    ['2 EE − 3', 0.002],
    ['e i x²', -Math.E],
    ['2 π cos 0 ) + 1', 2 * Math.PI + 1],
    ['√ 9 + 7 ) × 2', 8],
    ['( 1 + abs − 2 ) ) ^ 2', 9],
    ['2 0 0 + 1 0 %', 220],
    ['sin 3 0 °', 0.5],
    ['∑ 1 ÷ 2 ^ k , k , 0 , ∞', 2],
  ])('%s gives %d', async (keys, value) => {
    expect(await valueOf(press('|', ...keys.split(' ')).text)).toBeCloseTo(value, 12);
  });

  it('always leave a caret inside the line, where the hints can read it', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...EDIT_KEYS), { maxLength: 40, size: 'max' }), (keys) => {
        const line = keys.reduce((so, { action }) => applyEdit(so, action as EditAction), lineOf(''));
        signatureAt(line, vocabulary);
        completionsAt(line, vocabulary);
        const { start, end } = line.selection;
        return start === end && start >= 0 && end <= line.text.length;
      }),
      { seed: 7 },
    );
  });
});

describe('inserting', () => {
  it.each([
    ['5|', '2+3', '5 2+3|'],
    ['a|b', 'c', 'a c| b'],
    ['1+|', '2', '1+2|'],
    ['3×|', '1+2', '3×(1+2)|'],
    ['|^2', '-4', '(-4)|^2'],
    ['8 - |', 'sqrt(2)', '8 - sqrt(2)|'],
    ['not |', 'a == 3', 'not a == 3|'],
    ['sin(1|)', 'f(x) = 2x', 'sin(1)\nf(x) = 2x|'],
    ['|', 'a = 1; a', 'a = 1; a|'],
  ])('into %s, %s fuses with no neighbour', (before, text, after) => {
    expect(write(insertSnippet(read(before), text))).toBe(after);
  });

  it.each([
    ['|', 'sag', 'sag(|)'],
    ['|', 'rand', 'rand()|'],
    ['2|', 'const.c', '2const.c|'],
    ['a|', 'and', 'a and |'],
    ['|', 'not', 'not |'],
    ['|', 'to hex', 'ans to hex|'],
  ])('into %s, the word %s is written as it is used', (before, word, after) => {
    expect(write(insertWord(read(before), vocabulary.get(word)!))).toBe(after);
  });
});

describe('completion', () => {
  const offered = (marked: string) => completionsAt(read(marked), vocabulary).map(({ word }) => word);

  it("offers the user's names before the built-ins, whatever the case", () => {
    expect(offered('2si|')).toEqual(['Sigma', 'sin', 'sign', 'sinh']);
    expect(offered('const.m|')).toEqual(['const.me', 'const.mp', 'const.mn', 'const.mu0']);
  });

  it('offers units of the same kind after `to`, or else the display forms', () => {
    expect(offered('5km to |')).toEqual(expect.arrayContaining(['mi', 'm', 'ft']));
    expect(offered('5 km to k|')).toEqual([]);
    expect(offered('20 °C to |')).toContain('K');
    expect(offered('1/3 to |')).toEqual(['fraction', 'hex', 'bin', 'eng', 'polar']);
  });

  it.each(['x|', 'pi|', 'si|n', 'sin|(1)', '|si|', '1 # si|', '0xab|'])('offers nothing at %s', (marked) => {
    expect(offered(marked)).toEqual([]);
  });

  it.each([
    ['2+sq|+1', '2+sqrt(|)+1'],
    ['sig|', 'Sigma|'],
    ['fact(n) = n*fa|', 'fact(n) = n*fact(|)'],
    ['area(radius) = pi*ra|', 'area(radius) = pi*radius|'],
    ['area(radius) = 1; ra|', 'area(radius) = 1; rand()|'],
    ['mass = 2\n3ma|', 'mass = 2\n3mass|'],
    ['5 km to |', '5 km to mi|'],
    ['0.5 to fr|', '0.5 to fraction|'],
  ])('finishes %s as %s', (before, after) => {
    const line = read(before);
    expect(write(applyCompletion(line, completionsAt(line, vocabulary)[0]))).toBe(after);
  });
});

describe('signature hints', () => {
  it.each([
    ['round(|', 'round(<x>, places?)'],
    ['2round(1.5, |)', 'round(x, <places>?)'],
    ['sag(max(1, 2), (3|', 'sag(span, <load>)'],
    ['quantile([1, 2, |', 'quantile(<list>, p)'],
    ['atan2(1, |', 'atan2(y, <x>)'],
    ['gcd(1, 2, 3, 4|', 'gcd(a, b, <…>)'],
    ['sin(1, |', 'sin(angle)<>'],
    ['sin(1)|', undefined],
    ['Sigma(|', undefined],
    ['# sin(\n|', undefined],
  ])('at %j show %s', (marked, expected) => {
    const hint = signatureAt(read(marked), vocabulary);
    expect(hint && `${hint.before}<${hint.marked}>${hint.after}`).toBe(expected);
  });
});

describe("an error's place", () => {
  it('keeps a little of a long line on each side', () => {
    const line = `${'1+'.repeat(50)}q${'+1'.repeat(50)}`;
    expect(errorPlace(line, { start: 100, end: 101 })).toEqual({
      before: '…1+1+1+1+1+1+',
      marked: 'q',
      after: '+1+1+1+1+1+1…',
    });
  });

  it('keeps less at a large text size', () => {
    const { before, after } = errorPlace('1+2+3+4+5+q+6+7+8+9', { start: 10, end: 11 }, 1.6);
    expect([before, after]).toEqual(['…+4+5+', '+6+7+…']);
  });

  it('marks a gap where something is missing', () => {
    expect(errorPlace('2+', { start: 2, end: 2 }).marked).toMatch(/^\s+$/);
  });
});
