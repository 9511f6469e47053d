import type { Definition } from '@/engine';
import { createDataPlacer } from '@/lib/tools/data-in-line';

import { valueOf } from '../support/engine';

const long = Array.from({ length: 999 }, (_, at) => at + 1);
const placerWith = (...definitions: Definition[]) =>
  createDataPlacer({ definitions: new Map(definitions.map((one) => [one.name, one])) });

test('short data goes into the line with every digit', () => {
  expect(placerWith()({ values: [0.1 + 0.2, -2], pairedY: [1e-30, 4] })).toEqual({
    x: '[0.30000000000000004, -2]',
    y: '[1e-30, 4]',
    definitions: [],
  });
});

test('long data goes by a name that is free, and the line runs', async () => {
  const place = placerWith({ kind: 'variable', name: 'data1', value: 0 });
  const single = place({ values: long });
  const paired = place({ values: long, pairedY: long.map((x) => 3 * x) });
  expect([single.x, paired.x, paired.y]).toEqual(['data2', 'data3.x', 'data3.y']);
  const definitions = [...single.definitions, ...paired.definitions];
  expect(await valueOf(`mean(${single.x}) + mean(${paired.y})`, { definitions })).toBe(2000);
});

test('long data that is saved already keeps its name, until one value differs', () => {
  const place = placerWith({ kind: 'dataset', name: 'lab', values: long });
  expect(place({ values: [...long] })).toMatchObject({ x: 'lab', definitions: [] });
  expect(place({ values: [...long.slice(0, -1), 0] }).x).toBe('data1');
});

test('the boxes of one line share its room', () => {
  const place = placerWith();
  const texts = Array.from({ length: 8 }, () => place({ values: long.slice(0, 100) }).x);
  expect(texts[0]).toMatch(/^\[1, 2/);
  expect(texts.join(', ').length).toBeLessThan(1_800);
});
