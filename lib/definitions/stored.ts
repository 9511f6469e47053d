import { isList, isMatrix, type Definition, type Value, type VariableDefinition } from '@/engine';

import { newId, type NamedRecord, type Variable } from '../records';
import { readValueText, writeValueText } from '../storage/value-text';

/** A record before it is given its id and date. */
export type Fields<Item extends NamedRecord> = Omit<Item, 'id' | 'updatedAt'>;

export function variableFields(name: string, value: Value): Fields<Variable> {
  const valueKind = isList(value) ? 'list' : isMatrix(value) ? 'matrix' : 'number';
  return { name, valueText: writeValueText(value), valueKind };
}

/** Puts a freshly dated record first, in place of the one called `ownName` if there is one. */
export function withRecord<Item extends NamedRecord>(
  records: readonly Item[],
  fields: Fields<Item>,
  ownName: string = fields.name,
): Item[] {
  const previous = records.find((record) => record.name === ownName);
  const saved = { id: previous?.id ?? newId(), ...fields, updatedAt: new Date().toISOString() } as Item;
  return [saved].concat(records.filter((record) => record !== previous));
}

function buildDefinition(record: NamedRecord): Definition {
  const { name } = record;
  if ('body' in record) return { kind: 'function', name, params: record.params, body: record.body };
  if ('values' in record) return { kind: 'dataset', name, values: record.values, pairedY: record.pairedY };
  if ('cells' in record) {
    return { kind: 'matrix', name, value: { rows: record.rows, cols: record.cols, cells: record.cells } };
  }
  // The schema lets in no variable whose text doesn't read back.
  return { kind: 'variable', name, value: readValueText(record.valueText) as Value };
}

const definitions = new WeakMap<NamedRecord, Definition>();

/** A record as the engine takes it: the same object for as long as the record is unchanged. */
export function definitionOf(record: NamedRecord): Definition {
  let definition = definitions.get(record);
  if (!definition) {
    definition = buildDefinition(record);
    definitions.set(record, definition);
  }
  return definition;
}

export function valueOfVariable(variable: Variable): Value {
  return (definitionOf(variable) as VariableDefinition).value;
}
