import { UNIT_CATEGORIES } from '@/engine';

import { errorOf, successOf, valueOf } from '../support/engine';

test.each([
  ['1 mi to ft', 5280],
  ['1000 thou to mm', 25.4],
  ['1 tonUK to st', 160],
  ['2 weeks to hours', 336],
  ['1 mi^2 to acres', 640],
  ['1 yd³ to in3', 46656],
  ['1 ft^3 to in^3', 1728],
  ['1 cup to tsp', 48],
  ['1 galUK to liters', 4.54609],
  ['60 mph to ft/s', 88],
  ['1 Calorie to cal', 1000],
  ['1 N/mm² to bar', 10],
  ['1 kgf to N', 9.80665],
  ['1 TR to BTU/h', 12000],
  ['1 lbf*ft to lbf·in', 12],
  ['1 rev to arcmin', 21600],
  ['1 MiB to kB', 1048.576],
  ['3 um to μm', 3],
  ['6 ft - 72 in to m', 0],
  ['[1, 2.5] h to min', [60, 150]],
  ['98.6 degF to degC', 37],
  ['0 °C to °F', 32],
  ['273.16 K to Celsius', 0.01],
  ['32.0009 °F to °C', 0.0005],
  ['1e-9 K to degR', 1.8e-9],
])('%s is exactly %p', async (line, value) => expect(await valueOf(line)).toEqual(value));

describe.each(UNIT_CATEGORIES)('$name', ({ units }) => {
  test('every pair of units converts there and back', async () => {
    const amounts = [0.37, 451, -98765.4321];
    for (const from of units) {
      for (const to of units) {
        const back = await valueOf([
          `[${amounts.join(', ')}] ${from.id} to ${to.id}`,
          `ans ${to.id} to ${from.id}`,
        ]);
        amounts.forEach((amount, at) => expect(back[at] / amount).toBeCloseTo(1, 11));
      }
    }
  });

  test('every spelling names its own unit', async () => {
    for (const { id, symbol, otherSpellings } of units) {
      for (const spelling of [id, ...otherSpellings]) {
        expect(await successOf(`2 ${spelling} to ${spelling}`)).toMatchObject({ value: 2, unit: symbol });
      }
    }
  });
});

test('only a temperature below absolute zero is flagged', async () => {
  expect((await successOf('-460 °F to K')).warnings).toEqual(['Below absolute zero (-459.67 °F)']);
  expect((await successOf('-459.67 °F to K')).warnings).toEqual([]);
});

test.each([
  ['2 L to kg', { message: "Can't convert volume (L) to mass (kg)" }],
  ['2 m + 3 s to m', { message: "Can't convert time (s) to length (m)" }],
  ['10 K + 5 K to °C', { message: expect.stringContaining('one term') }],
  ['2 mw to W', { message: "Unknown unit 'mw'", hint: 'Did you mean mW or MW?' }],
  ['2 kg to ton', { hint: 'Did you mean t, tonUS or tonUK?' }],
])('%s is refused', async (line, error) => expect(await errorOf(line)).toMatchObject(error));
