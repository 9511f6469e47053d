import * as fc from 'fast-check';

import { answered, elapsedMs, newQuiz, paused, resumed, withTyped } from '@/lib/quiz/play';
import { drawQuestions, OPERATIONS, type Question, type QuizSetup } from '@/lib/quiz/questions';
import { questionText } from '@/lib/quiz/wording';

import { solveQuestion } from '../support/quiz';

describe.each([
  [1, 10],
  [2, 100],
  [3, 1000],
] as const)('at level %i', (difficulty, largest) => {
  function forEveryQuiz(check: (questions: Question[], setup: QuizSetup) => void) {
    const ops = fc.subarray([...OPERATIONS], { minLength: 1 });
    const draws = fc.array(fc.nat(2 ** 30 - 1), { minLength: 100, maxLength: 100 });
    fc.assert(
      fc.property(fc.record({ ops, total: fc.integer({ min: 5, max: 50 }) }), draws, (choices, numbers) => {
        const setup = { ...choices, difficulty };
        let used = 0;
        check(
          drawQuestions(setup, () => numbers[used++] / 2 ** 30),
          setup,
        );
      }),
      { seed: 17, numRuns: 150 },
    );
  }

  test('operands are in range, and answers are right and whole', () =>
    forEveryQuiz((questions) => {
      const operands = questions.flatMap(({ left, right }) => [left, right]);
      const answers = questions.map(({ answer }) => answer);
      expect(Math.min(...operands)).toBeGreaterThanOrEqual(1);
      expect(Math.max(...operands)).toBeLessThanOrEqual(largest);
      expect(Math.min(...answers)).toBeGreaterThanOrEqual(difficulty === 1 ? 0 : 1 - largest);
      expect([...operands, ...answers].every(Number.isInteger)).toBe(true);
      expect(answers).toEqual(questions.map(questionText).map(solveQuestion));
    }));

  test('the questions use every chosen operation and no other', () =>
    forEveryQuiz((questions, { ops, total }) => {
      expect(questions).toHaveLength(total);
      expect(new Set(questions.map(({ operation }) => operation))).toEqual(new Set(ops));
    }));

  test('the questions vary, with no immediate repeat and no trivial division', () =>
    forEveryQuiz((questions, { total }) => {
      const texts = questions.map(questionText);
      expect(texts.filter((text, at) => text === texts[at - 1])).toEqual([]);
      // Only eight divisions are worth asking with operands up to 10.
      expect(new Set(texts).size).toBeGreaterThanOrEqual(difficulty === 1 ? Math.min(total, 8) : total);
      expect(texts.filter((text) => /^(\d+) ÷ (1|\1)$/.test(text))).toEqual([]);
    }));
});

describe('play', () => {
  const quiz = newQuiz({ ops: ['+'], difficulty: 1, total: 5 }, () => 0.5);

  test.each([
    ['12−', '-12'],
    ['-12-', '12'],
    ['007', '7'],
    ['1,000 000', '1000000'],
  ])('typing %p leaves %p', (text, typed) => expect(withTyped(quiz, text).typed).toBe(typed));

  test.each(['', '-'])('%p is not an answer', (text) =>
    expect(answered(withTyped(quiz, text), 0).attempts).toEqual([]),
  );

  test('the clock leaves out pauses, and stops at the last answer', () => {
    let played = resumed(paused(resumed(quiz, 1000), 3000), 60_000);
    for (let turn = 0; turn < 5; turn++) played = answered(withTyped(played, '1'), 61_000);
    expect(elapsedMs(resumed(played, 70_000), 99_000)).toBe(3000);
  });
});
