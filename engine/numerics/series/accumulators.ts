import type { Environment } from '../../core/settings';
import type { SeriesAccumulator } from '../../core/work';
import { createFiniteProduct, createFiniteSum } from './finite';
import { createInfiniteProduct, createInfiniteSum } from './infinite';
import type { Peek } from './outlook';

export function createSeries(
  operation: 'sum' | 'product',
  infinite: boolean,
  from: number,
  env: Environment,
  peek: Peek = () => NaN,
): SeriesAccumulator {
  if (operation === 'sum') return infinite ? createInfiniteSum(from, peek) : createFiniteSum(env);
  return infinite ? createInfiniteProduct(from, peek) : createFiniteProduct(env);
}
