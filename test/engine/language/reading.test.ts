import { errorOf, successOf, textOf } from '@/test/support/engine';

describe('a line is read as a textbook prints it', () => {
  test.each([
    ['1 + 2*3^2', '19'],
    ['-3^2', '-9'],
    ['2^2^3', '256'],
    ['4^-1', '0.25'],
    ['2**5', '32'],
    ['20 - 5 - 3', '12'],
    ['64/4/2', '8'],
    ['-7 mod 3', '2'],
    ['mod(9, 4) mod 2', '1'],
    ['2^3!', '64'],
    ['7!!', '105'],
    ['3!==6', '1'],
    ['3!!=6', '0'],
    ['√16 + 9', '13'],
    ['3√4', '6'],
    ['3(1 + 1)(2 + 2)', '24'],
    ['-2[1, 2]', '[-2, -4]'],
    ['y = 3; y(y + 1)^2', '48'],
    ['x = 5; 0x + 10x', '50'],
    ['sum(n(n + 1)^2, n, 1, 2)', '22'],
    ['sum(gamma(gamma + 1), gamma, 1, gamma(3))', '8'],
    ['1 < 2 <= 2 != 3', '1'],
    ['5 > 4 > 4', '0'],
    ['not 2 > 3 and 0 or 7', '1'],
    ['if(2 = 2, 10, 20)', '10'],
    ['0x1F + 0b11 + .25 + 2. + 1E2', '136.25'],
    ['50 + 20%', '60'],
    ['50 - 20% - 50%', '20'],
    ['50 + -20%', '40'],
    ['50 + (20%)', '50.2'],
    ['(5% + 5%) + 5%', '0.15'],
    ['50*20%', '10'],
    ['8 × 3 ÷ 2 − 1 – 1', '10'],
    ['2E−3 + 10⁻³ + 3²', '9.003'],
    ['\u00a01\u2009+\u200b2 =', '3'],
    ['sqrt(pi) =', '1.772453851'],
    ['max(1, [2, 3][1', '2'],
    ['6 # half a dozen', '6'],
    ['p = 2\nq = 5\n(p)(q)', '10'],
    ['4 *\n5\n+ 1', '21'],
    ['hypot(3, # across\n4)', '5'],
    ['1;; 2;', '2'],
    ['e^(0) pi/√(4)', '1.570796327'],
  ])('%j is %s', async (line, text) => {
    expect(await successOf(line)).toMatchObject({ text, warnings: [] });
  });

  test.each([
    ['8/2(2+2)', '16', 'Read as (8/2)·(2+2)'],
    ['t = 5; -2^2t', '-20', 'Read as (2^2)·t'],
    ['t = 5; √4t', '10', 'Read as (√4)·t'],
    ['half(t) = 1/2t', 'half(t) = 1/2t', 'Read as (1/2)·t'],
    ['9\n-2', '7', expect.stringContaining('Read as one line')],
    ['1e400', 'Infinity', expect.stringContaining('Overflow')],
    ['1e-400', '0', expect.stringContaining('Underflow')],
  ])('%j is %s, with the reading that was taken', async (line, text, warning) => {
    expect(await successOf(line)).toMatchObject({ text, warnings: [warning] });
  });
});

describe('a mistake is named and marked', () => {
  test.each([
    ['1 + 3 000', 'side by side', '3 000'],
    ['4.5.6', 'point too many', '4.5.6'],
    ['(1 + 1)4', 'operator is missing', '(1 + 1)4'],
    ['9 % 4', 'use mod', '% 4'],
    ['3,14', 'comma', ','],
    ['min(2,050)', 'thousands', ',050'],
    ['-cos 60', 'brackets must follow', 'cos'],
    ['cos²(1)', 'brackets must follow', 'cos'],
    ['4!!!', 'no one meaning', '!!!'],
    ['(1 + 2]', "Expected ')'", ']'],
    ['1 + 2)', 'no opening bracket', ')'],
    ['1 + 1 = 2', "'=' can only follow", '='],
    ['2 $ 3', 'no meaning', '$'],
    ['1 + * 2', 'value is missing', '*'],
    ['1 + sqrt(1, 2)', 'sqrt takes 1 argument, not 2', 'sqrt(1, 2)'],
    ['seq(1, 2, 3, 4)', 'must be a name', 'seq(1, 2, 3, 4)'],
    ['sum(n, n, 5)', 'A series takes 4 arguments', 'sum(n, n, 5)'],
    ['n = 2; sum(1, n, 3, 4)', 'four values', 'sum(1, n, 3, 4)'],
    ['2 + width', "Unknown name 'width'", 'width'],
    ['2 + gamma(-1)', 'not defined', 'gamma(-1)'],
    ['if(0/0, 1, 2)', 'NaN', '0/0'],
    ['1 + [4, 5][3]', 'out of range', '[4, 5][3]'],
    ['[1, 2] + [1, 2, 3]', "shapes don't match", '[1, 2] + [1, 2, 3]'],
    ['[[1, 2], [3]]', 'equal lengths', '[[1, 2], [3]]'],
    ['g(n) = if(n = 0, gamma(n), g(n - 1)); 1 + g(4)', 'not defined', 'g(4)'],
    ['g(n) = gamma(n); 1 + g(0)', 'not defined', 'g(0)'],
  ])('%j: %s', async (line, cause, marked) => {
    const { kind, message, span } = await errorOf(line);
    expect(kind).not.toBe('unfinished');
    expect(message).toContain(cause);
    expect(line.slice(span!.start, span!.end)).toBe(marked);
  });

  test.each([
    '',
    '# note',
    '2 +',
    '2^',
    'sqrt(',
    'sqrt',
    'nPr(4',
    'w =',
    'h(t) =',
    '3 m to',
    'const.',
    'sum(n, n, 1',
  ])('%j is only unfinished', async (line) => expect((await errorOf(line)).kind).toBe('unfinished'));

  test.each([
    ['COS(1)', 'cos'],
    ['sqtr(2)', 'sqrt'],
    ['arctan(1)', 'atan'],
    ['speed = 3; sped', 'speed'],
    ['m = 2; a = 3; ma', 'm*a'],
    ['const.na', 'const.NA'],
  ])('%j suggests %s', async (line, meant) => {
    expect((await errorOf(line)).hint).toBe(`Did you mean ${meant}?`);
  });
});

describe('to', () => {
  test.each([
    ['2 km to m', '2000', 'm'],
    ['6 ft - 2 in to in', '70', 'in'],
    ['1/4 h to min', '15', 'min'],
    ['m = 3; m m to cm', '300', 'cm'],
    ['36 km/h to m/s', '10', 'm/s'],
    ['100°C to °F', '212', '°F'],
    ['[1, 2] kg to g', '[1000, 2000]', 'g'],
    ['3 in to ft to fraction', '1/4', 'ft'],
    ['1 + (2 m to cm)', '201', undefined],
    ['cm(x) = x in to cm; cm(10)', '25.4', undefined],
    ['26 to hex', '0x1A', undefined],
  ])('%j is %s', async (line, text, unit) => {
    expect(await successOf(line)).toMatchObject({ text, unit, warnings: [] });
  });

  test('a display form reaches every cell of a long list', async () => {
    const halves = Array.from({ length: 200 }, (_, n) => `${2 * n + 1}/2`);
    expect(await textOf('seq(n + 0.5, n, 0, 199) to fraction')).toBe(`[${halves.join(', ')}]`);
  });

  test.each([
    ['h = 2; h to min', 'A number must come straight before'],
    ['1 m + 2 to cm', '2 has no unit'],
    ['3 smoots to m', "Unknown unit 'smoots'"],
    ['3 yd/min to m/s', "Unknown unit 'yd/min'"],
    ['1 m to cm to mm', "Only the first 'to'"],
  ])('%j is refused', async (line, cause) => expect((await errorOf(line)).message).toContain(cause));
});
