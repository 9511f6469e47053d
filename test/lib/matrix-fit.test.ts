import { formatValue } from '@/engine';
import { fitMatrix } from '@/lib/matrix-fit';

const FORMAT = { digits: 10, notation: 'auto' } as const;
const THIRDS = { rows: 1, cols: 3, cells: [1 / 3, 2 / 3, -4 / 3] };
const fit = (width: number) => fitMatrix(THIRDS, formatValue(THIRDS, FORMAT), FORMAT, width);

describe('fitting a matrix', () => {
  it('shrinks the type before it drops a digit', () => {
    expect(fit(400).cellTexts).toEqual(['0.3333333333', '0.6666666667', '-1.333333333']);
    expect(fit(400).fontSize).toBeLessThan(fit(800).fontSize);
  });

  it('rounds to fewer digits rather than cut a number', () => {
    expect(fit(260).cellTexts).toEqual(['0.33333', '0.66667', '-1.3333']);
  });

  it('keeps every digit of a matrix that must scroll anyway', () => {
    expect(fit(150).cellTexts[0]).toBe('0.3333333333');
  });

  it('keeps the cells of a display form as they are', () => {
    const text = '[[polar(5, 0.9), 1/3, polar(1, 2)]]';
    expect(fitMatrix(THIRDS, text, FORMAT, 200).cellTexts).toEqual(['polar(5, 0.9)', '1/3', 'polar(1, 2)']);
  });
});
