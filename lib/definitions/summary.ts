import { formatValue, isList, isMatrix, type NumberFormat, type Value } from '@/engine';

import type { DefinitionRecord } from './form';
import { valueOfVariable } from './stored';
import { countOf } from '../phrases';

/** A definition as a row of a list shows it. */
interface DefinitionSummary {
  readonly title: string;
  readonly text: string;
  readonly marks: readonly string[];
}

const MAX_SHOWN_VALUES = 16;

function openingText(value: Value, format: NumberFormat): string {
  const cells = isMatrix(value) ? value.cells : value;
  if (!isList(cells) || cells.length <= MAX_SHOWN_VALUES) return formatValue(value, format);
  const count = isMatrix(value) ? Math.min(value.cols, MAX_SHOWN_VALUES) : MAX_SHOWN_VALUES;
  const opening = formatValue(cells.slice(0, count), format).slice(0, -1);
  return `${isMatrix(value) ? '[' : ''}${opening}, …`;
}

export function summarise(record: DefinitionRecord, format: NumberFormat): DefinitionSummary {
  if ('body' in record) {
    const marks = [record.isRecursive && 'Recursive', record.source === 'fit' && 'Fitted'];
    const title = `${record.name}(${record.params.join(', ')})`;
    return { title, text: record.body, marks: marks.filter((mark) => mark !== false) };
  }
  const value = valueOfVariable(record);
  const marks = [
    isList(value) && countOf(value.length, 'value'),
    isMatrix(value) && `${value.rows}×${value.cols} matrix`,
  ];
  return {
    title: record.name,
    text: openingText(value, format),
    marks: marks.filter((mark) => mark !== false),
  };
}

/** Matches names, and the bodies of functions, whatever their case. */
export function searchDefinitions(records: readonly DefinitionRecord[], query: string): DefinitionRecord[] {
  const wanted = query.trim().toLowerCase();
  return records.filter((record) =>
    ('body' in record ? `${record.name} ${record.body}` : record.name).toLowerCase().includes(wanted),
  );
}
