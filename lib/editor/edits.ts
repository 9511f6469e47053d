import type { EditAction } from '@/constants/keypads';
import { WORD_REFERENCE, type WordEntry } from '@/constants/reserved-words';
import { MAX_NAME_LENGTH, type Span } from '@/engine';

/** The editor's text and its selection; an empty selection is the caret. */
export interface Line {
  readonly text: string;
  readonly selection: Span;
}

const BUILT_INS = new Set(WORD_REFERENCE.map((entry) => entry.word));
const STATEMENTS = /[;\n#]|^\w+(\([\w ,]*\))? *=(?!=)/;
/** A number, a name, or one call or bracket. */
const SINGLE_TERM = /^([\d.]+|[A-Za-z_]\w*|([A-Za-z_]\w*)?\([^()]*\))$/;
const SURROGATE_PAIR = /^[\uD800-\uDBFF][\uDC00-\uDFFF]$/;

export function lineOf(text: string, caret: number = text.length): Line {
  return { text, selection: { start: caret, end: caret } };
}

/** The text just before the caret: enough to hold a name, so that a long line costs no more than a short one. */
export function beforeCaret({ text, selection }: Line): string {
  return text.slice(Math.max(0, selection.start - 2 * MAX_NAME_LENGTH), selection.start);
}

/** Replaces the selection, leaving the caret between `head` and `tail`. */
function insertText({ text, selection }: Line, head: string, tail: string = ''): Line {
  const upToCaret = text.slice(0, selection.start) + head;
  return lineOf(upToCaret + tail + text.slice(selection.end), upToCaret.length);
}

/** Inserts text that must not fuse with its neighbours: 2, e, +, 3 would otherwise read as 2000. */
function insertApart(line: Line, head: string, tail: string = ''): Line {
  const before = beforeCaret(line);
  const afterName = /[A-Za-z_]\w*$/.test(before) && /^\w/.test(head);
  const afterNumber = /[\d.]$/.test(before) && /^([\d.]|e(?![a-z]))/i.test(head);
  const beforeName = /\w$/.test(head + tail) && /\w/.test(line.text.charAt(line.selection.end));
  return insertText(line, (afterName || afterNumber ? ' ' : '') + head, tail + (beforeName ? ' ' : ''));
}

/** Whether an operator beside the caret would take only part of an insertion, as in 3×1+2. */
function isBesideOperator(line: Line): boolean {
  return (
    /[-−*×/÷^√] *$/.test(beforeCaret(line)) || /^ *[*×/÷^²!%°]/.test(line.text.slice(line.selection.end))
  );
}

/** Inserts a piece of a line at the caret, but a definition or a program after the rest, as lines of its own. */
export function insertSnippet(line: Line, snippet: string): Line {
  if (line.text.trim() !== '' && STATEMENTS.test(snippet))
    return lineOf(`${line.text.trimEnd()}\n${snippet}`);
  return insertApart(line, isBesideOperator(line) && !SINGLE_TERM.test(snippet) ? `(${snippet})` : snippet);
}

/** Whatever is selected becomes the argument. */
function insertCall(line: Line, name: string): Line {
  return insertApart(line, `${name}(${line.text.slice(line.selection.start, line.selection.end)}`, ')');
}

/** Inserts an operator that needs something on its left: on an empty line, that is the last answer. */
function insertOperator(line: Line, operator: string): Line {
  if (line.text === '') return lineOf(`ans${operator}`);
  return insertText(line, beforeCaret(line).endsWith(' ') ? operator.trimStart() : operator);
}

/** Inserts a word as its signature says it is written: as a call, a plain name or an operator. */
export function insertWord(line: Line, { word, signature }: Pick<WordEntry, 'word' | 'signature'>): Line {
  if (signature === word || signature === `${word}()`) return insertApart(line, signature);
  if (signature.startsWith(`${word}(`)) return insertCall(line, word);
  if (signature.startsWith(`${word} `)) return insertApart(line, `${word} `);
  return insertOperator(line, signature.endsWith(word) ? ` ${word}` : ` ${word} `);
}

/** Steps over the bracket that a function key left, unless the line still needs another. */
function closeBracket(line: Line): Line {
  const { text, selection } = line;
  const atBracket = selection.start === selection.end && text[selection.end] === ')';
  const stepsOver = atBracket && text.split('(').length <= text.split(')').length;
  return stepsOver ? lineOf(text, selection.end + 1) : insertText(line, ')');
}

function moveCaret({ text, selection }: Line, direction: -1 | 1): Line {
  const edge = direction < 0 ? selection.start : selection.end;
  if (selection.start !== selection.end) return lineOf(text, edge);
  const stride = SURROGATE_PAIR.test(text.substring(edge, edge + 2 * direction)) ? 2 : 1;
  return lineOf(text, Math.min(text.length, Math.max(0, edge + stride * direction)));
}

/** The empty call around the caret, if a function key could have made it. */
function emptyCallAround(line: Line): Span | undefined {
  const caret = line.selection.start;
  const name = /(√|[A-Za-z_]\w*)\($/.exec(beforeCaret(line))?.[1] ?? '';
  if (line.text[caret] !== ')' || !(name === '√' || BUILT_INS.has(name))) return undefined;
  return { start: caret - name.length - 1, end: caret + 1 };
}

function deleteBackward(line: Line): Line {
  const { text, selection } = line;
  if (selection.start !== selection.end) return insertText(line, '');
  const span = emptyCallAround(line) ?? { start: moveCaret(line, -1).selection.start, end: selection.end };
  return insertText({ text, selection: span }, '');
}

/** What a key does to the line. */
export function applyEdit(line: Line, action: EditAction): Line {
  switch (action.kind) {
    case 'text':
      return insertText(line, action.text);
    case 'name':
      return insertApart(line, action.text);
    case 'operator':
      return insertOperator(line, action.text);
    case 'call':
      return insertCall(line, action.text);
    case 'close':
      return closeBracket(line);
    case 'exponent':
      return /[\d.]$/.test(beforeCaret(line)) ? insertText(line, 'E') : insertApart(line, '1E');
    case 'backspace':
      return deleteBackward(line);
    case 'left':
      return moveCaret(line, -1);
    case 'right':
      return moveCaret(line, 1);
  }
}
