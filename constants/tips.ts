import type { IconName } from './icons';

interface Tip {
  readonly text: string;
  /** A line that runs with no definitions. */
  readonly example?: string;
}

export interface TipPage {
  readonly title: string;
  readonly icon: IconName;
  readonly tips: readonly Tip[];
}

export const TIP_PAGES: readonly TipPage[] = [
  {
    title: 'First steps',
    icon: 'calculator-outline',
    tips: [
      {
        text: 'The answer appears as you type. Nothing is stored until you press Enter. Tap the answer to copy it.',
      },
      {
        text: 'Write formulas as a textbook does. Brackets left open at the end close themselves.',
        example: '2(3 + 4)^2',
      },
      {
        text: 'The last answer is ans. A line that starts with +, ×, ÷ or ^ carries on from it.',
        example: '6*7; ans + 8',
      },
      { text: 'A percentage added to a number is a share of that number.', example: '200 + 10%' },
    ],
  },
  {
    title: 'Variables and functions',
    icon: 'code-slash-outline',
    tips: [
      {
        text: 'A name and = store a value. A semicolon separates steps; if one fails, none is stored.',
        example: 'r = 1.5; 2 pi r',
      },
      {
        text: 'A function has its parameters in brackets. Other names are looked up each time it runs.',
        example: 'area(r) = pi r^2; area(2)',
      },
      {
        text: 'Use if to choose. A function may call itself, up to 1,000 calls deep.',
        example: 'tri(n) = if(n == 0, 0, n + tri(n - 1)); tri(100)',
      },
      { text: 'Anything after # is a note to yourself.', example: 'g = 9.81 # m/s²' },
    ],
  },
  {
    title: 'Angles and complex numbers',
    icon: 'compass-outline',
    tips: [
      {
        text: 'Trig follows the DEG/RAD switch. An angle marked ° is in degrees either way.',
        example: 'sin(30°)',
      },
      {
        text: 'Arithmetic, roots, logs and trig take complex numbers, with i as the imaginary unit.',
        example: '(3 + 4i)*(1 - 2i)',
      },
      { text: 'Read one as a size and an angle with "to polar".', example: '3 + 4i to polar' },
    ],
  },
  {
    title: 'Lists, matrices and data',
    icon: 'grid-outline',
    tips: [
      { text: 'Operators and functions act on each value of a list.', example: 'sqrt([1, 4, 9]) + 1' },
      {
        text: 'A matrix is a list of rows. Positions count from 1.',
        example: 'A = [[1, 2], [3, 4]]; inv(A)[2, 1]',
      },
      {
        text: 'Paste columns from a spreadsheet into Statistics, Curve Fit or Matrix. The line under the box says how they were read.',
      },
      {
        text: 'Saved datasets and matrices work by name in the Calculator. A saved set of pairs called run gives run.x and run.y.',
      },
    ],
  },
  {
    title: 'Units and other forms',
    icon: 'swap-horizontal-outline',
    tips: [
      { text: 'Convert with "to". Several terms of one kind add up.', example: '5 ft + 11 in to cm' },
      {
        text: 'The same word shows a number as a fraction, or in hex, bin or eng.',
        example: '0.375 to fraction',
      },
      { text: 'Physical constants start with "const." and are in SI units.', example: 'const.me*const.c^2' },
    ],
  },
  {
    title: 'Tools in one line',
    icon: 'apps-outline',
    tips: [
      {
        text: 'The tools are built on words, which can go inside your own functions.',
        example: 'solve(x^3 = x + 1, x, 1)',
      },
      {
        text: 'Some words give details beside their answer. A dot and its name picks one.',
        example: 'ttest([5, 6, 7, 8, 9], 5).statistic',
      },
      {
        text: 'For a tiny upper tail use .upper, since 1 minus the CDF would round to 0.',
        example: 'normcdf(9).upper',
      },
      {
        text: 'Graph draws up to four functions, your own included, and lists their roots, extrema and intersections.',
      },
    ],
  },
  {
    title: 'Trusting an answer',
    icon: 'shield-checkmark-outline',
    tips: [
      {
        text: 'Where people read a line in two ways, as they do 1/2π, a warning says which was taken. Brackets settle it.',
        example: '1/(2π)',
      },
      {
        text: 'After "No convergence", try a nearer guess, or a bracket around the root.',
        example: 'solve(exp(x) = 3x, x, 2, [1, 3])',
      },
      { text: 'An integral can miss a very narrow peak on a long range. Split the range at the peak.' },
      { text: 'Terms that cancel give 0, not the speck that rounding leaves.', example: '0.1 + 0.2 - 0.3' },
    ],
  },
  {
    title: 'Keyboard',
    icon: 'keypad-outline',
    tips: [
      { text: 'The "more" key lists every built-in and all your own definitions.' },
      { text: 'Inside a call, its arguments show under the result. Those marked ? can be left out.' },
      {
        text: 'On a hardware keyboard, Enter commits, Shift+Enter breaks the line, Tab finishes a name, Up recalls earlier lines and Escape clears.',
      },
    ],
  },
  {
    title: 'Keeping your work',
    icon: 'save-outline',
    tips: [
      { text: 'Everything stays on this device. Mantissa collects nothing and uses no network.' },
      { text: 'History keeps 5,000 entries and drops the oldest first. Pinned entries are never dropped.' },
      { text: 'To hand in or share your working, select entries in History and make a report.' },
      {
        text: "Removing the app, or clearing a browser's data, erases your work. Back it up to a file in Settings, and restore that on any device.",
      },
    ],
  },
];
