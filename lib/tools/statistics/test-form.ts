export type TestName = 'ttest' | 'ttest2' | 'ttestpaired' | 'proptest' | 'chi2gof' | 'anova';

/** The alternative hypothesis: less, two-sided or greater. */
export type Tail = -1 | 0 | 1;

export const FEWEST_GROUPS = 2;
export const GROUP_FIELDS = ([1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const).map(
  (group) => `group${group}` as const,
);

export const BLANK_FIELDS = [
  'data',
  'second',
  'pairs',
  'nullMean',
  'successes',
  'trials',
  'nullShare',
  'observed',
  'expected',
  ...GROUP_FIELDS,
] as const;

export type TestField = (typeof BLANK_FIELDS)[number];

export interface TestForm extends Readonly<Record<TestField | 'alpha', string>> {
  readonly test: TestName;
  readonly tail: Tail;
  readonly groupCount: number;
}

export const BLANK_TEST_FORM: TestForm = {
  ...(Object.fromEntries(BLANK_FIELDS.map((field) => [field, ''])) as Record<TestField, string>),
  test: 'ttest',
  alpha: '0.05',
  tail: 0,
  groupCount: 3,
};

/** Chi-square and F grow with any departure from the null hypothesis, so they have no choice of tail. */
export function hasTails(test: TestName): boolean {
  return test !== 'chi2gof' && test !== 'anova';
}
