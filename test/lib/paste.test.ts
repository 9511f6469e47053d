import * as fc from 'fast-check';

import { readData, readInSlices } from '@/lib/paste/read-data';
import type { BoxKind } from '@/lib/paste/shapes';
import { writeData } from '@/lib/paste/write-data';
import { runAtOnce } from '@/lib/slices';

const SEED = { seed: 41, numRuns: 60 };
const numbers = fc.double({ noNaN: true, noDefaultInfinity: true }).map((x) => x + 0);
const counting = (length: number) => Array.from({ length }, (_, at) => at + 0.25);

/** The value as compact JSON, or the message. */
function read(text: string, box: BoxKind) {
  const reading = readData(text, box);
  return reading.ok ? JSON.stringify(reading.value) : reading.error;
}

describe('values', () => {
  test.each([
    ['commas', '3.5,-2,1250'],
    ['commas and spaces', '3.5 , -2,  1250,'],
    ['semicolons', '3,5; -2; 1250'],
    ['a Windows column with a heading', '\ufeffLoad (N)\r\n\r\n3.5\r\n-2\r\n1250\r\n'],
    ['a ruled heading', 'Load\n-----\n3.5\n-2\n1250'],
    ['English thousands', '3.5\n−2\n1,250'],
    ['German thousands', '3,5\n-2\n1.250'],
    ['French thousands', '3,5\n–2\n1\u202f250'],
    ['quoted cells', '"3,5","-2","1250"'],
    ['an indented column', '\t3.5\n\t-2\n\t1.25E+03'],
    ['printed NumPy', '[   3.5   -2.  1250. ]'],
    ['an assignment', 'loads = [3.5, -2, 1250]'],
    ['labelled rows', 'Name\tLoad\nBeam 1\t3.5\nBeam 2\t-2\nBeam 3\t1250'],
    ['full-width digits', '３．５\n－２\n１２５０'],
  ])('reads %s', (_, text) => expect(read(text, 'values')).toBe('[3.5,-2,1250]'));

  test('says what it skipped or assumed', () => {
    expect(readData('Länge\n1,5\n2', 'values')).toMatchObject({
      summary: '2 values, with decimal commas',
      warnings: ["Skipped the heading 'Länge'"],
    });
    expect(readData('n/a 7 8', 'values')).toMatchObject({ warnings: ["Skipped the label 'n/a'"] });
    expect(readData('1 2 3\n4 5', 'values')).toMatchObject({
      warnings: ['Read 2 rows as one list, row by row'],
    });
    expect(readData('7 8 9', 'values')).toMatchObject({ summary: '3 values', warnings: [] });
  });

  test.each([
    ['Load\n\n7\nerror\n9', "Row 4: 'error' isn't a number."],
    ['7, 8%, 9', "Row 1, column 2: '8%' isn't a number."],
    ['7;;9', 'Row 1, column 2 has no number.'],
    ['7\n0x1F', "Row 2: '0x1F' isn't"],
    ['7\n10²', "Row 2: '10²' isn't"],
    ['(7)\n8\n(9)', 'Row 1'],
    ['7\n1e400', "Row 2: '1e400' is too large"],
    ['7,125\n8,250', "Row 1: '7,125' could be 7125 or 7.125"],
    ['7,5\n8.5', "Row 2: '8.5' and the earlier '7,5' mark decimals differently"],
    ['7, 8,5, 9', "Row 1: '8,5' could be one number or two"],
    ['25 000', "Row 1: '25 000' could be one number or two"],
    ['7,8,9\n4,5,6', "Row 1: '7,8,9' isn't one number"],
    ['7\n"8\n9', 'Row 2 has a stray quotation mark'],
    ['7 8\n9 10', 'two columns'],
    ['', 'no numbers'],
  ])('refuses %j', (text, message) => expect(read(text, 'values')).toContain(message));
});

describe('pairs', () => {
  test.each([
    ['spreadsheet columns', 't\tv\n0\t1.5\n10\t3\n20\t4\n\t\n'],
    ['a heading with a line break in it', '"t\n(s)"\tv\n0\t1.5\n10\t3\n20\t4'],
    ['European CSV', 't;v\n0;1,5\n10;3\n20;4'],
    ['points', '(0, 1.5), (10, 3), (20, 4)'],
    ['one line with semicolons', '0 1.5; 10 3; 20 4'],
    ['a row of x and a row of y', 'x: 0, 10, 20\ny: 1.5, 3, 4'],
    ['two named lists', 'x = [0, 10, 20]\ny = [1.5, 3, 4]'],
    ['rows with long labels', 'Time (s) 0 10 20\nSpeed (m/s) 1.5 3 4'],
    ['a Markdown table', '```\n| t | v |\n|---|---|\n| 0 | 1.5 |\n| 10 | 3 |\n| 20 | 4 |\n```'],
  ])('reads %s', (_, text) => expect(read(text, 'pairs')).toBe('[[0,1.5],[10,3],[20,4]]'));

  test.each([
    ['0\t1\n\t3\n20\t4', 'Row 2, column 1 has no number.'],
    ['0,1\n10\n20,4', 'Row 2 has 1 number, but a pair needs an x and a y.'],
    ['0,1.5\n10,3 kg\n20,4', "Row 2, column 2: 'kg' isn't a number."],
    ['0 10 20 30\n1 3 4', 'Row 2 has 3 numbers, but the row of x above it has 4.'],
  ])('refuses %j', (text, message) => expect(read(text, 'pairs')).toBe(message));
});

describe('matrices', () => {
  test.each(['K = [4 -1; 0 2.5];', '{{4, -1}, {0, 2.5}}', '[[ 4.  -1. ]\n [ 0.   2.5]]', '4\t-1\n0\t2,5'])(
    'reads %j',
    (text) => expect(read(text, 'matrix')).toBe('[[4,-1],[0,2.5]]'),
  );

  test('refuses ragged and oversized blocks', () => {
    expect(read('1 2\n3 4 5', 'matrix')).toBe('Row 2 has 3 numbers, but row 1 has 2.');
    expect(read('1 2\n'.repeat(11), 'matrix')).toBe('This matrix is 11×2; the limit is 10×10.');
  });
});

describe('large data', () => {
  const values = counting(100_000);

  test.each(['\r\n', ', ', ',', '  ', '\t', '; '])(
    'reads 100,000 values joined by %j, pausing often',
    (gap) => {
      const work = readInSlices(values.join(gap), 'values');
      let pauses = 0;
      let step = work.next();
      for (; !step.done; step = work.next()) pauses++;
      expect(step.value.ok && step.value.data.values.join()).toBe(values.join());
      expect(pauses).toBeGreaterThan(500);
    },
  );

  test('keeps cells whole where a long row is cut into pieces', () => {
    const some = counting(5_000);
    const cells = some.map((x) => `${x}`.replace('.', ','));
    expect(read(cells.join(' '), 'values')).toBe(JSON.stringify(some));
    expect(read(cells.map((cell) => `"${cell}"`).join(','), 'values')).toBe(JSON.stringify(some));
    const pairs = JSON.stringify(some.map((x) => [x, -x]));
    expect(read(pairs, 'pairs')).toBe(pairs);
  });

  test('names a bad row far down', () => {
    expect(read(values.join('\n').replace('\n77776.25', '\n?'), 'values')).toBe(
      "Row 77777: '?' isn't a number.",
    );
  });

  test('names the limit', () => {
    expect(read('1\n'.repeat(100_001), 'values')).toContain('the limit is 100,000 values');
    expect(read('1 '.repeat(1_000_000), 'values')).toContain('the limit is 100,000 values');
    expect(read('1'.repeat(6_000_001), 'values')).toContain('the limit is 6,000,000 characters');
  });
});

test('saved data reads back exactly as it was written', () => {
  const lists = fc.array(numbers, { minLength: 1, maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(lists, (values) => {
      const boxes = { values: { values }, pairs: { values, pairedY: values.toReversed() } };
      for (const [box, data] of Object.entries(boxes)) {
        expect(readData(runAtOnce(writeData(data)), box as BoxKind)).toMatchObject({ data, warnings: [] });
      }
    }),
    { ...SEED, examples: [[[1, 2]], [counting(2_000)]] },
  );
});

test('any text gives finite numbers or a message', () => {
  const scraps = fc.array(fc.constantFrom(...'1203.,;-e x:="|[]()\t\n\n\u00a0'), {
    maxLength: 24,
    size: 'max',
  });
  fc.assert(
    fc.property(scraps, fc.constantFrom<BoxKind>('values', 'pairs', 'matrix'), (characters, box) => {
      expect(read(characters.join(''), box)).toMatch(/^(\[[-+\d.e,[\]]+\]|[A-Z].+\.)$/);
    }),
    { ...SEED, numRuns: 5_000 },
  );
});
