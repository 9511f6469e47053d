import { roughFigure } from '@/lib/tools/rough-figure';

import type { Distribution, FamilyStem, Shade } from './families';
import { hasTails, type Tail, type TestName } from './test-form';
import type { TestRequest } from './tests';

/** A test's details. Which of the optional ones it has depends on the test. */
export type TestFigures = Readonly<
  Record<'statistic' | 'p', number> & Partial<Record<'df' | 'df1' | 'df2' | 'low' | 'high', number>>
>;

export interface TestReport {
  /** "reject at 0.05". */
  readonly decision: string;
  /** What the decision means for this data. */
  readonly conclusion: string;
  readonly nullHypothesis: string;
  readonly statisticName: string;
  readonly intervalName: string;
  /** Of the statistic, if the null hypothesis holds. */
  readonly distribution: Distribution;
  /** The parts of it that add up to p. */
  readonly shades: readonly Shade[];
}

interface Wording {
  readonly family: FamilyStem;
  readonly symbol: string;
  /** What a test with a choice of tail compares with its null value. */
  readonly subject?: string;
  /** The symbol of a null value that the user chooses. */
  readonly nullName?: string;
  /** The null hypothesis and the alternative of a test without one. */
  readonly claims?: readonly [string, string];
}

const WORDINGS: Readonly<Record<TestName, Wording>> = {
  ttest: { family: 't', symbol: 't', subject: 'the mean', nullName: 'μ0' },
  ttest2: { family: 't', symbol: 't', subject: 'the difference of means (first − second)' },
  ttestpaired: { family: 't', symbol: 't', subject: 'the mean difference (first − second)' },
  proptest: { family: 'norm', symbol: 'z', subject: 'the proportion', nullName: 'p0' },
  chi2gof: {
    family: 'chi2',
    symbol: 'Chi-square',
    claims: ['the counts follow the expected shares', 'the counts depart from the expected shares'],
  },
  anova: { family: 'f', symbol: 'F', claims: ['all groups have the same mean', 'the group means differ'] },
};

const RELATIONS = ['is less than', 'differs from', 'is greater than'];

/** What a choice of tail asks of the data, before any null value has been read. */
export function describeAlternative(test: TestName, tail: Tail): string {
  const { subject, nullName = '0' } = WORDINGS[test];
  return `Asks whether ${subject} ${RELATIONS[tail + 1]} ${nullName}.`;
}

function shadesOf({ test, tail }: TestRequest, statistic: number): Shade[] {
  if (tail > 0 || !hasTails(test)) return [{ from: statistic }];
  return tail < 0 ? [{ to: statistic }] : [{ to: -Math.abs(statistic) }, { from: Math.abs(statistic) }];
}

export function reportTest(request: TestRequest, { statistic, p, df, df1, df2 }: TestFigures): TestReport {
  const { test, alpha, tail, nullValue = 0 } = request;
  const { family, symbol, subject, claims } = WORDINGS[test];
  const value = roughFigure(nullValue, 15);
  const [assumed, alternative] = claims ?? [
    `${subject} is ${value}`,
    `${subject} ${RELATIONS[tail + 1]} ${value}`,
  ];
  const rejected = p <= alpha;
  const degrees = [df, df1, df2].filter((count) => count !== undefined);
  return {
    decision: `${rejected ? 'reject' : 'do not reject'} at ${roughFigure(alpha, 6)}`,
    conclusion: `There is ${rejected ? '' : 'not enough '}evidence that ${alternative}.`,
    nullHypothesis: assumed,
    statisticName: `${symbol} statistic`,
    intervalName: `${roughFigure(100 * (1 - alpha), 6)}% ${tail === 0 ? '' : 'two-sided '}confidence interval`,
    distribution: { family, parameters: family === 'norm' ? [0, 1] : degrees },
    shades: shadesOf(request, statistic),
  };
}
