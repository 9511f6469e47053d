import type { SeriesAccumulator } from '../../core/work';
import { createFiniteProduct, createFiniteSum } from './finite';
import { createInfiniteProduct, createInfiniteSum } from './infinite';

export function createSeries(
  operation: 'sum' | 'product',
  infinite: boolean,
  from: number = 1,
): SeriesAccumulator {
  if (operation === 'sum') return infinite ? createInfiniteSum(from) : createFiniteSum();
  return infinite ? createInfiniteProduct(from) : createFiniteProduct();
}
