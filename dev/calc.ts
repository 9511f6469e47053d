// Answers one JSON request a line from standard input, for trying the engine from a shell:
//   echo '{"lines": ["a = 3", "a*2"], "angle": "rad", "digits": 10, "notation": "auto"}' | npm run -s calc
//   echo '{"paste": "1,5; 2,5", "box": "values"}' | npm run -s calc
import { createInterface } from 'node:readline';

import { isList, isMatrix, type AngleUnit, type Notation, type Value } from '@/engine';
import { readData } from '@/lib/paste/read-data';

import { commitLines } from './commit-lines';

interface LinesRequest {
  readonly lines: readonly string[];
  readonly angle?: AngleUnit;
  readonly digits?: number;
  readonly notation?: Notation;
}

interface PasteRequest {
  readonly paste: string;
  readonly box: Parameters<typeof readData>[1];
}

function toJson(value: Value): unknown {
  if (typeof value === 'number') return Number.isFinite(value) ? value : String(value);
  if (isList(value)) return value.map(toJson);
  if (!isMatrix(value)) return { re: toJson(value.re), im: toJson(value.im) };
  const { rows, cols, cells } = value;
  return Array.from({ length: rows }, (_, row) => toJson(cells.slice(row * cols, (row + 1) * cols)));
}

async function answerLines({
  lines,
  angle = 'rad',
  digits = 10,
  notation = 'auto',
}: LinesRequest): Promise<object> {
  const outcome = await commitLines(lines, { angleUnit: angle, digits, notation });
  if (!outcome.ok) return { ok: false, error: outcome.error.message, hint: outcome.error.hint };
  const { value, text, unit, warnings, details } = outcome;
  return {
    ok: true,
    value: value === undefined ? undefined : toJson(value),
    text,
    unit,
    warnings,
    details: Object.fromEntries(Object.entries(details).map(([name, detail]) => [name, toJson(detail)])),
  };
}

function answerPaste({ paste, box }: PasteRequest): object {
  const reading = readData(paste, box);
  return reading.ok ? { ok: true, value: reading.value, warnings: reading.warnings } : reading;
}

async function serve(): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (!line.trim()) continue;
    const request: LinesRequest | PasteRequest = JSON.parse(line);
    console.log(JSON.stringify('lines' in request ? await answerLines(request) : answerPaste(request)));
  }
}

void serve();
