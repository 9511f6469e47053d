import { valueFromText, valueToText, type Value } from '@/engine';

// A text that has just been written is checked and then used, and reading a long list back takes many frames.
let latest: { readonly text: string; readonly value: Value | undefined } | undefined;

export function writeValueText(value: Value): string {
  latest = { text: valueToText(value), value };
  return latest.text;
}

export function readValueText(text: string): Value | undefined {
  if (latest?.text !== text) latest = { text, value: valueFromText(text) };
  return latest.value;
}
