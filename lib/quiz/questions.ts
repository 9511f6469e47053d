export const OPERATIONS = ['+', '−', '×', '÷'] as const;
export type Operation = (typeof OPERATIONS)[number];

export const DIFFICULTIES = [1, 2, 3] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const LARGEST_OPERAND: Record<Difficulty, number> = { 1: 10, 2: 100, 3: 1000 };
export const FEWEST_QUESTIONS = 5;
export const MOST_QUESTIONS = 50;

export interface QuizSetup {
  readonly ops: readonly Operation[];
  readonly difficulty: Difficulty;
  readonly total: number;
}

export interface Question {
  readonly left: number;
  readonly operation: Operation;
  readonly right: number;
  readonly answer: number;
}

type Operands = readonly [left: number, right: number];

/** Every pair of operands that a question may have, by number. */
interface Pool {
  readonly size: number;
  at(index: number): Operands;
}

const ANSWERS: Record<Operation, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '−': (left, right) => left - right,
  '×': (left, right) => left * right,
  '÷': (left, right) => left / right,
};

/** Whole quotients, leaving out n ÷ 1 and n ÷ n, which teach nothing. */
function divisions(largest: number): Operands[] {
  const pairs: Operands[] = [];
  for (let right = 2; 2 * right <= largest; right++) {
    for (let left = 2 * right; left <= largest; left += right) pairs.push([left, right]);
  }
  return pairs;
}

function listed(pairs: readonly Operands[]): Pool {
  return { size: pairs.length, at: (index) => pairs[index] };
}

function poolOf(operation: Operation, difficulty: Difficulty): Pool {
  const largest = LARGEST_OPERAND[difficulty];
  if (operation === '÷') return listed(divisions(largest));
  const size = largest * largest;
  const at = (index: number): Operands => [1 + Math.floor(index / largest), 1 + (index % largest)];
  if (operation !== '−' || difficulty > 1) return { size, at };
  return listed(
    Array.from({ length: size }, (_, index) => at(index)).filter(([left, right]) => left >= right),
  );
}

/** Deals no question twice until all have been dealt, and even then none twice running. */
function dealerOf(operation: Operation, difficulty: Difficulty, random: () => number): () => Question {
  const pool = poolOf(operation, difficulty);
  let dealt: number[] = [];
  return () => {
    if (dealt.length === pool.size) dealt = dealt.slice(-1);
    let index = Math.floor(random() * pool.size);
    while (dealt.includes(index)) index = (index + 1) % pool.size;
    dealt.push(index);
    const [left, right] = pool.at(index);
    return { left, operation, right, answer: ANSWERS[operation](left, right) };
  };
}

/** An even share of each chosen operation, in random order. `random` gives numbers from 0 up to 1. */
export function drawQuestions({ ops, difficulty, total }: QuizSetup, random: () => number): Question[] {
  const dealers = ops.map((operation) => dealerOf(operation, difficulty, random));
  return Array.from({ length: total }, (_, turn) => ({
    deal: dealers[turn % dealers.length],
    place: random(),
  }))
    .sort((a, b) => a.place - b.place)
    .map(({ deal }) => deal());
}
