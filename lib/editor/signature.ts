import type { Line } from './edits';
import type { MarkedText } from './error-place';
import type { Vocabulary } from './vocabulary';

interface OpenBracket {
  readonly position: number;
  commas: number;
}

/** The brackets still open at the caret, outermost first. */
function openBrackets({ text, selection }: Line): OpenBracket[] {
  const open: OpenBracket[] = [];
  const marks = /#.*|[()[\],]/g;
  for (let mark = marks.exec(text); mark && mark.index < selection.start; mark = marks.exec(text)) {
    if (mark[0] === '(' || mark[0] === '[') open.push({ position: mark.index, commas: 0 });
    else if (mark[0] === ')' || mark[0] === ']') open.pop();
    else if (mark[0] === ',' && open.length > 0) open[open.length - 1].commas++;
  }
  return open;
}

function nameBefore(text: string, position: number): string {
  let start = position;
  while (/\w/.test(text.charAt(start - 1))) start--;
  return text.slice(start, position).replace(/^\d+/, '');
}

function splitAtParameter(signature: string, index: number): MarkedText {
  const [, ...parameters] = signature.matchAll(/\w+|…/g);
  const parameter = parameters[index] ?? parameters.find((match) => match[0] === '…');
  if (!parameter) return { before: signature, marked: '', after: '' };
  return {
    before: signature.slice(0, parameter.index),
    marked: parameter[0],
    after: signature.slice(parameter.index + parameter[0].length),
  };
}

/** The signature of the innermost known call around the caret, with the current parameter marked. */
export function signatureAt(line: Line, vocabulary: Vocabulary): MarkedText | undefined {
  for (const { position, commas } of openBrackets(line).reverse()) {
    const name = nameBefore(line.text, position);
    const signature = vocabulary.get(name)?.signature;
    if (signature?.startsWith(name + line.text[position])) return splitAtParameter(signature, commas);
  }
  return undefined;
}
