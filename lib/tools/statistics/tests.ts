import { MAX_ALPHA, MIN_ALPHA } from '@/engine';
import { countOf } from '@/lib/phrases';
import { FieldProblem, type FieldReader, type ToolRequest } from '@/lib/tools/form';

import {
  BLANK_TEST_FORM,
  FEWEST_GROUPS,
  GROUP_FIELDS,
  hasTails,
  type Tail,
  type TestField,
  type TestForm,
  type TestName,
} from './test-form';

export interface TestRequest extends ToolRequest {
  readonly test: TestName;
  readonly alpha: number;
  readonly tail: Tail;
  /** The hypothesised mean or proportion, where the test has one. */
  readonly nullValue?: number;
}

interface Arguments extends Pick<TestRequest, 'definitions' | 'nullValue'> {
  readonly texts: readonly string[];
}

async function readLists(
  fields: readonly TestField[],
  form: TestForm,
  read: FieldReader,
): Promise<Arguments> {
  const lists = [];
  for (const field of fields) lists.push(await read.data(field, form[field], 'values'));
  return { texts: lists.map(({ x }) => x), definitions: lists.flatMap(({ definitions }) => definitions) };
}

const READERS: Readonly<Record<TestName, (form: TestForm, read: FieldReader) => Promise<Arguments>>> = {
  async ttest(form, read) {
    const { texts, definitions } = await readLists(['data'], form, read);
    const mean = await read.number('nullMean', form.nullMean);
    return { texts: [...texts, mean.text], definitions, nullValue: mean.value };
  },
  ttest2: (form, read) => readLists(['data', 'second'], form, read),
  async ttestpaired(form, read) {
    const { x, y, definitions } = await read.data('pairs', form.pairs, 'pairs');
    return { texts: [x, y], definitions };
  },
  async proptest(form, read) {
    const successes = await read.number('successes', form.successes, { whole: true });
    const trials = await read.number('trials', form.trials, { whole: true });
    if (trials.value < 1) throw new FieldProblem('trials', 'Must be 1 or more');
    if (successes.value < 0 || successes.value > trials.value) {
      throw new FieldProblem('successes', 'Must be from 0 to the number of trials');
    }
    const share = await read.number('nullShare', form.nullShare);
    if (share.value <= 0 || share.value >= 1)
      throw new FieldProblem('nullShare', 'Must be above 0 and below 1');
    return { texts: [successes.text, trials.text, share.text], nullValue: share.value };
  },
  async chi2gof(form, read) {
    const { x, values, definitions } = await read.data('observed', form.observed, 'values');
    if (form.expected.trim() === '') return { texts: [x, `seq(1, k, 1, ${values.length})`], definitions };
    const expected = await read.data('expected', form.expected, 'values');
    if (expected.values.length !== values.length) {
      throw new FieldProblem(
        'expected',
        `Enter ${countOf(values.length, 'value')}, one for each observed count`,
      );
    }
    return { texts: [x, expected.x], definitions: [...definitions, ...expected.definitions] };
  },
  anova(form, read) {
    const fields = GROUP_FIELDS.slice(0, form.groupCount);
    const filled = fields.filter((field) => form[field].trim() !== '');
    // With too few filled, reading them all puts the message under the first empty box.
    return readLists(filled.length < FEWEST_GROUPS ? fields : filled, form, read);
  },
};

export async function prepareTest(form: TestForm, read: FieldReader): Promise<TestRequest> {
  const { test } = form;
  const { texts, ...rest } = await READERS[test](form, read);
  const { text: level, value: alpha } = await read.number('alpha', form.alpha);
  if (alpha < MIN_ALPHA || alpha > MAX_ALPHA) {
    throw new FieldProblem('alpha', `Must be from ${MIN_ALPHA} to ${MAX_ALPHA}`);
  }
  const tail = hasTails(test) ? form.tail : 0;
  const args = [...texts];
  if (tail !== 0) args.push(level, `${tail}`);
  else if (test !== 'anova' && level !== BLANK_TEST_FORM.alpha) args.push(level);
  return { ...rest, line: `${test}(${args.join(', ')})`, test, alpha, tail };
}
