import type { SeriesAccumulator } from '../../core/work';
import { createFiniteProduct, createFiniteSum } from './finite';
import { createInfiniteProduct, createInfiniteSum } from './infinite';

export function createSeries(operation: 'sum' | 'product', infinite: boolean): SeriesAccumulator {
  if (operation === 'sum') return infinite ? createInfiniteSum() : createFiniteSum();
  return infinite ? createInfiniteProduct() : createFiniteProduct();
}
