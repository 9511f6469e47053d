import { WORD_REFERENCE, type WordEntry } from '@/constants/reserved-words';
import { MAX_NAME_LENGTH, UNIT_CATEGORIES, type Unit } from '@/engine';

import { beforeCaret, insertWord, lineOf, type Line } from './edits';
import { OWN_GROUP, type Vocabulary } from './vocabulary';

type Completion = Pick<WordEntry, 'word' | 'signature'>;
type Name = Omit<WordEntry, 'description'>;

const MOST_NAMES = 6;
const NAME_AT_END = /[A-Za-z_][\w.]*$/;
/** `2E` and `0xF` end in letters that belong to the number. */
const NUMBER_AT_END = /(^|[^\w.])([\d.]+E|0x[\da-fA-F]*)$/;
const CONVERSION_AT_END = /([^\s\d.)\]][^\s)\]]*)?\s+to\s+\w*$/;
const DEFINITION_HEAD = /(?:^|[;\n]) *([A-Za-z_]\w*)(\([\w ,]*\))? *=(?!=)/g;

const DISPLAY_FORMS = WORD_REFERENCE.filter(({ word }) => word.startsWith('to ')).map(({ word }) =>
  word.slice('to '.length),
);

function typedName(line: Line): string {
  const before = beforeCaret(line);
  return NUMBER_AT_END.test(before) ? '' : (NAME_AT_END.exec(before)?.[0] ?? '');
}

function isInComment({ text, selection }: Line): boolean {
  return text.lastIndexOf('#', selection.start - 1) > text.lastIndexOf('\n', selection.start - 1);
}

/** What can follow `to`: the source unit's relatives, nearest in size first, or, with no unit, the display forms. */
function conversionTargets(source: string): string[] {
  for (const { units } of UNIT_CATEGORIES) {
    const from = units.find((unit) => [unit.id, unit.symbol, ...unit.otherSpellings].includes(source));
    if (!from) continue;
    const gap = ({ factor }: Unit): number => Math.abs(Math.log(factor / from.factor));
    return units
      .filter((unit) => unit !== from)
      .sort((a, b) => gap(a) - gap(b))
      .map((unit) => unit.id);
  }
  return DISPLAY_FORMS;
}

/** What the line itself has named before the caret: its definitions, and the parameters of the one being typed. */
function namesInLine({ text, selection }: Line): Name[] {
  const before = text.slice(0, selection.start);
  return Array.from(before.matchAll(DEFINITION_HEAD)).flatMap((head) => {
    const [, word, brackets = ''] = head;
    const parameters = /[;\n]/.test(before.slice(head.index + 1)) ? [] : (brackets.match(/\w+/g) ?? []);
    return [
      { word, signature: word + brackets, group: OWN_GROUP },
      ...parameters.map((name) => ({ word: name, signature: name, group: OWN_GROUP })),
    ];
  });
}

function namesStartingWith(typed: string, line: Line, vocabulary: Vocabulary): Completion[] {
  const start = typed.toLowerCase();
  const names = new Map<string, Name>(vocabulary);
  for (const name of namesInLine(line)) names.set(name.word, name);
  const rank = ({ word, group }: Name): number => word.length + (group === OWN_GROUP ? 0 : MAX_NAME_LENGTH);
  return Array.from(names.values())
    .filter(
      ({ word, signature }) =>
        word.toLowerCase().startsWith(start) && signature !== typed && !word.includes(' '),
    )
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, MOST_NAMES);
}

/** Ways to finish the name that ends at the caret, the user's own first. */
export function completionsAt(line: Line, vocabulary: Vocabulary): Completion[] {
  const { text, selection } = line;
  if (selection.start !== selection.end || /[\w(]/.test(text.charAt(selection.end))) return [];
  if (isInComment(line)) return [];
  const typed = typedName(line);
  const conversion = CONVERSION_AT_END.exec(beforeCaret(line));
  if (conversion) {
    return conversionTargets(conversion[1])
      .filter((word) => word.startsWith(typed) && word !== typed)
      .map((word) => ({ word, signature: word }));
  }
  // One letter is nearly always a whole name, such as x, and would hide the signature of the call that it is in.
  return typed.length < 2 ? [] : namesStartingWith(typed, line, vocabulary);
}

export function applyCompletion(line: Line, completion: Completion): Line {
  const { text, selection } = line;
  const start = selection.start - typedName(line).length;
  return insertWord(lineOf(text.slice(0, start) + text.slice(selection.end), start), completion);
}
