/** Stored records with only the required fields. */

const DATE = '2025-03-14T09:26:53.000Z';

export const variable = (name: string, valueText = '1', valueKind = 'number') => ({
  id: `variable-${name}`,
  name,
  valueText,
  valueKind,
  updatedAt: DATE,
});

export const userFunction = (name: string, body: string, fields: object = {}) => ({
  id: `function-${name}`,
  name,
  params: ['x'],
  body,
  isRecursive: false,
  source: 'user',
  updatedAt: DATE,
  ...fields,
});

export const entry = (input: string, resultText = '1', fields: object = {}) => ({
  id: `entry-${input}`,
  input,
  resultText,
  kind: 'expr',
  pinned: false,
  createdAt: DATE,
  ...fields,
});

/** `1+1` up to `count+1`, ten minutes apart, newest first. */
export const manyEntries = (count: number, fields: (n: number) => object = () => ({})) =>
  Array.from({ length: count }, (_, i) => {
    const n = count - i;
    const createdAt = new Date(Date.parse(DATE) + n * 600_000).toISOString();
    return entry(`${n}+1`, `${n + 1}`, { createdAt, ...fields(n) });
  });

export const dataset = (name: string, values: number[], pairedY?: number[]) => ({
  id: `dataset-${name}`,
  name,
  values,
  pairedY,
  updatedAt: DATE,
});
