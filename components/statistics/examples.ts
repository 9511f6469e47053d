import type { Example } from '@/components/tool/examples';
import type { DistributionForm } from '@/lib/tools/statistics/distributions';
import type { TestForm } from '@/lib/tools/statistics/test-form';

export const SUMMARY_EXAMPLES: readonly Example<TestForm>[] = [
  {
    label: 'Exam marks',
    fields: { data: '58, 71, 66, 84, 73, 47, 79, 62, 75, 91, 68, 77, 55, 82, 70, 64, 74, 88, 69, 76' },
  },
  {
    label: 'Pendulum periods',
    fields: { data: '2.01, 1.98, 2.03, 2.00, 1.99, 2.02, 2.01, 2.05, 2.00, 2.01, 1.97, 2.02' },
  },
  {
    label: 'Waiting times',
    fields: { data: '0.4, 1.1, 0.2, 3.8, 0.9, 2.3, 0.6, 7.5, 1.6, 0.3, 4.4, 1.2, 2.9, 0.8' },
  },
];

export const DISTRIBUTION_EXAMPLES: readonly Example<DistributionForm>[] = [
  {
    label: 'Within tolerance',
    fields: { family: 'norm', mean: '100', sd: '2', question: 'between', from: '97', to: '103' },
  },
  { label: 'Critical t', fields: { family: 't', df: '9', question: 'inverse', p: '0.975' } },
  {
    label: '14 heads in 20',
    fields: { family: 'bino', trials: '20', chance: '0.5', question: 'upper', x: '14' },
  },
  { label: 'A quiet hour', fields: { family: 'poiss', rate: '6', question: 'lower', x: '3' } },
];

export const TEST_EXAMPLES: readonly Example<TestForm>[] = [
  {
    label: 'Underfilled jars',
    fields: {
      test: 'ttest',
      data: '248.1, 251.0, 247.4, 249.2, 246.8, 250.3, 248.7, 247.9',
      nullMean: '250',
      tail: -1,
    },
  },
  {
    label: 'Two batteries',
    fields: { test: 'ttest2', data: '41, 44, 39, 46, 43, 42', second: '38, 42, 35, 40, 44, 37, 39', tail: 0 },
  },
  {
    label: 'Before and after',
    fields: { test: 'ttestpaired', pairs: '78, 74\n82, 79\n69, 70\n91, 84\n75, 71\n80, 77', tail: 0 },
  },
  {
    label: 'Opinion poll',
    fields: { test: 'proptest', successes: '274', trials: '500', nullShare: '0.5', tail: 1 },
  },
  { label: 'Fair die', fields: { test: 'chi2gof', observed: '16, 24, 19, 27, 14, 20', expected: '' } },
  {
    label: 'Three fertilisers',
    fields: {
      test: 'anova',
      groupCount: 3,
      group1: '21, 24, 19, 23, 22',
      group2: '25, 27, 23, 26, 25',
      group3: '23, 20, 25, 21, 22',
    },
  },
];
