import { SAMPLES } from '@/constants/samples';
import { TIP_PAGES } from '@/constants/tips';

import { successOf, textOf } from '../support/engine';

/** To five digits. */
const ANSWERS: Record<string, string> = {
  factorial: '3628800',
  fibonacci: '[1, 1, 2, 3, 5, 8, 13, 21, 34, 55, 89, 144]',
  collatz: '111',
  piecewise: '[0, 3600, 6600]',
  quadratic: '[1 - 2i, 1 + 2i]',
  simultaneous: '[2, 3, -1]',
  fractions: '5/12',
  'cosine-rule': '7',
  basel: '3.1416',
  taylor: '0.00022627',
  'arc-length': '1.4789',
  'best-box': '5',
  projectile: '62.764',
  photon: '1.9074',
  'half-life': '20.006',
  'ideal-gas': '4.9579',
  'weak-acid': '2.8753',
  impedance: 'polar(49.425, 0.31458)',
  beam: '9.1137',
  stresses: '[-10, 25, 90]',
  pipe: '0.018514',
  'standard-error': '[9.81, 0.012247]',
  birthday: '0.70632',
  tolerance: '0.98758',
  loan: '347.99',
};

test.each(SAMPLES)('the sample "$title" gives its answer with no warning', async ({ id, code }) => {
  expect(await successOf(code, { digits: 5 })).toMatchObject({ text: ANSWERS[id], warnings: [] });
  expect((await successOf(code, { angleUnit: 'deg' })).warnings).toEqual([]);
});

const TIP_EXAMPLES = TIP_PAGES.flatMap(({ tips }) => tips.flatMap(({ example }) => example ?? []));

test.each(TIP_EXAMPLES)('the tip %s runs with no warning', async (example) => {
  expect((await successOf(example)).warnings).toEqual([]);
});

test('no sample is spoilt by the definitions that the other samples and the tips leave', async () => {
  const everything = [...TIP_EXAMPLES, ...SAMPLES.map(({ code }) => code)];
  for (const { id, code } of SAMPLES)
    expect(await textOf([...everything, code], { digits: 5 })).toBe(ANSWERS[id]);
});
