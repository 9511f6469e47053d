export type KeypadName = 'basic' | 'functions' | 'letters';

/** How a key looks. */
export type KeyRole = 'digit' | 'letter' | 'function' | 'operator' | 'control' | 'clear' | 'commit';

export type EditAction =
  /** `text` goes in as it is, a `name` stays apart from its neighbours, and an `operator` can follow `ans`. */
  | { readonly kind: 'text' | 'name' | 'operator' | 'call'; readonly text: string }
  | { readonly kind: 'close' | 'exponent' | 'backspace' | 'left' | 'right' };

export type KeyAction = EditAction | { readonly kind: 'clear' | 'enter' | 'more' | 'shift' };

export interface KeySpec {
  /** What a screen reader says. */
  readonly name: string;
  readonly label?: string;
  readonly icon?: 'backspace-outline' | 'return-down-back' | 'arrow-up' | 'chevron-back' | 'chevron-forward';
  readonly role: KeyRole;
  readonly action: KeyAction;
  /** In columns; 1 unless given. */
  readonly width?: number;
  /** Holding it down presses it again and again. */
  readonly repeats?: boolean;
}

export type KeyRows = readonly (readonly KeySpec[])[];

function plain(role: KeyRole, label: string, name: string = label): KeySpec {
  return { name, label, role, action: { kind: 'text', text: label } };
}

function operator(role: KeyRole, label: string, name: string, text: string = label): KeySpec {
  return { name, label, role, action: { kind: 'operator', text } };
}

function call(text: string, label: string = text, name: string = text): KeySpec {
  return { name, label, role: 'function', action: { kind: 'call', text } };
}

function named(text: string): KeySpec {
  return { name: text, label: text, role: 'function', action: { kind: 'name', text } };
}

function each(role: KeyRole, characters: string): KeySpec[] {
  return characters.split('').map((character) => plain(role, character));
}

const CLEAR: KeySpec = { name: 'AC, clear the line', label: 'AC', role: 'clear', action: { kind: 'clear' } };
const MORE: KeySpec = { name: 'More functions', label: 'more', role: 'control', action: { kind: 'more' } };
const SHIFT: KeySpec = { name: 'Shift', icon: 'arrow-up', role: 'control', action: { kind: 'shift' } };
const ENTER: KeySpec = { name: 'Enter', icon: 'return-down-back', role: 'commit', action: { kind: 'enter' } };
const EXPONENT: KeySpec = {
  name: 'EE, exponent',
  label: 'EE',
  role: 'function',
  action: { kind: 'exponent' },
};
const CLOSE: KeySpec = { name: 'Close bracket', label: ')', role: 'function', action: { kind: 'close' } };

function repeating(kind: 'backspace' | 'left' | 'right', icon: KeySpec['icon'], name: string): KeySpec {
  return { name, icon, role: 'control', action: { kind }, repeats: true };
}

const BACKSPACE = repeating('backspace', 'backspace-outline', 'Backspace');
const OPEN = plain('function', '(', 'Open bracket');
const OPEN_LIST = plain('function', '[', 'Open square bracket');
const CLOSE_LIST = plain('function', ']', 'Close square bracket');
const COMMA = plain('function', ',', 'Comma');
const EQUALS = plain('function', '=', 'Equals');
const POINT = plain('digit', '.', 'Point');
const PLUS = operator('operator', '+', 'Plus');
// Unlike the other operators, minus on an empty line starts a negative number.
const MINUS = plain('operator', '−', 'Minus');
const TIMES = operator('operator', '×', 'Multiply');
const DIVIDE = operator('operator', '÷', 'Divide');
const POWER = operator('function', '^', 'Power');

const BASIC: KeyRows = [
  [CLEAR, MORE, EQUALS, COMMA, BACKSPACE],
  [call('√', '√', 'Square root'), OPEN, CLOSE, POWER, DIVIDE],
  [plain('function', 'π', 'Pi'), ...each('digit', '789'), TIMES],
  [named('x'), ...each('digit', '456'), MINUS],
  [operator('function', 'x²', 'Squared', '²'), ...each('digit', '123'), PLUS],
  [named('ans'), plain('digit', '0'), POINT, EXPONENT, ENTER],
];

const FUNCTIONS: KeyRows = [
  [CLEAR, MORE, operator('function', '%', 'Percent'), COMMA, BACKSPACE],
  [call('if'), OPEN, CLOSE, OPEN_LIST, CLOSE_LIST],
  [call('sin'), call('cos'), call('tan'), call('ln'), call('log')],
  [call('asin'), call('acos'), call('atan'), named('e'), call('abs')],
  [
    operator('function', '!', 'Factorial'),
    operator('function', '°', 'Degree sign'),
    named('i'),
    named('k'),
    operator('function', 'to', 'to', ' to '),
  ],
  [call('solve'), call('integrate', '∫'), call('sum', '∑'), plain('function', '∞', 'Infinity'), ENTER],
];

function letterRows(capitals: boolean): KeyRows {
  const letters = (row: string): KeySpec[] => each('letter', capitals ? row.toUpperCase() : row);
  return [
    [
      OPEN,
      CLOSE,
      OPEN_LIST,
      CLOSE_LIST,
      COMMA,
      plain('function', ';', 'Semicolon'),
      plain('function', '<', 'Less than'),
      plain('function', '>', 'Greater than'),
      EQUALS,
      POWER,
    ],
    each('letter', '1234567890'),
    letters('qwertyuiop'),
    [...letters('asdfghjkl'), plain('letter', '_', 'Underscore')],
    [
      { ...SHIFT, role: capitals ? 'commit' : 'control', width: 1.5 },
      ...letters('zxcvbnm'),
      { ...BACKSPACE, width: 1.5 },
    ],
    [
      PLUS,
      MINUS,
      TIMES,
      DIVIDE,
      { ...plain('letter', ' ', 'Space'), label: 'space', width: 3 },
      POINT,
      { ...ENTER, width: 2 },
    ],
  ];
}

export const KEYPADS: Readonly<Record<KeypadName, KeyRows>> = {
  basic: BASIC,
  functions: FUNCTIONS,
  letters: letterRows(false),
};

export const CAPITAL_LETTERS = letterRows(true);

export const CARET_KEYS: readonly KeySpec[] = [
  repeating('left', 'chevron-back', 'Caret left'),
  repeating('right', 'chevron-forward', 'Caret right'),
];

export const QUIZ_KEYS: KeyRows = [
  [...each('digit', '789'), BACKSPACE],
  [...each('digit', '456'), { ...CLEAR, name: 'AC, clear the answer' }],
  [...each('digit', '123'), MINUS],
  [
    { ...plain('digit', '0'), width: 2 },
    { name: 'Check', label: 'Check', role: 'commit', action: { kind: 'enter' }, width: 2 },
  ],
];
