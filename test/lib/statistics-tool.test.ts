import { runAtOnce } from '@/lib/slices';
import { boxPlot } from '@/lib/tools/statistics/box-plot';
import { histogram } from '@/lib/tools/statistics/histogram';
import { sketchOf } from '@/lib/tools/statistics/sketch';

test('whiskers end at the last values within the fences, one exactly on a fence included', () => {
  const quartiles = { q1: 0.1, median: 0.2, q3: 0.3 };
  expect(runAtOnce(boxPlot([-0.21, 0, 0.1, 0.2, 0.2, 0.2, 0.3, 0.6, 9], quartiles))).toEqual({
    box: { kind: 'box', ...quartiles, min: 0, max: 0.6 },
    outliers: [-0.21, 9],
  });
});

test('a decimal on the edge of a bin counts in the bin above', () => {
  const tenths = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8];
  expect(runAtOnce(histogram(tenths, { min: 0.1, max: 0.8 }))).toMatchObject({
    width: 0.1,
    ys: tenths.map(() => 1),
  });
});

test.each([900, 901, 902])('a wide distribution has a bar at the count asked about, %d', (count) => {
  const sketch = sketchOf({ family: 'poiss', parameters: [900] }, [{ from: count, to: count }]);
  expect(sketch.layers(new Array(50).fill(0))).toMatchObject([{ xs: expect.arrayContaining([count]) }]);
});
