import { WORD_REFERENCE, type WordEntry } from '@/constants/reserved-words';
import { formatValue, isList, isMatrix, type Definition, type NumberFormat, type Value } from '@/engine';

import { countOf } from '../phrases';

/** Every name that a line can use: the user's own first, then the built-ins. */
export type Vocabulary = ReadonlyMap<string, WordEntry>;

export const OWN_GROUP = 'Your definitions';

const LONGEST_BODY = 120;

function summarise(value: Value, format: NumberFormat): string {
  if (isList(value)) return `List of ${countOf(value.length, 'value')}`;
  return isMatrix(value) ? `${value.rows}×${value.cols} matrix` : `= ${formatValue(value, format)}`;
}

function describe(definition: Definition, format: NumberFormat): string {
  switch (definition.kind) {
    case 'function':
      return `= ${definition.body.slice(0, LONGEST_BODY)}${definition.body.length > LONGEST_BODY ? '…' : ''}`;
    case 'dataset':
      return `Dataset of ${countOf(definition.values.length, definition.pairedY ? 'pair' : 'value')}`;
    default:
      return summarise(definition.value, format);
  }
}

export function buildVocabulary(
  definitions: ReadonlyMap<string, Definition>,
  format: NumberFormat,
): Vocabulary {
  const vocabulary = new Map<string, WordEntry>();
  definitions.forEach((definition, word) => {
    const signature = definition.kind === 'function' ? `${word}(${definition.params.join(', ')})` : word;
    vocabulary.set(word, { word, group: OWN_GROUP, signature, description: describe(definition, format) });
  });
  for (const entry of WORD_REFERENCE) {
    if (!vocabulary.has(entry.word)) vocabulary.set(entry.word, entry);
  }
  return vocabulary;
}
