import type { Format, Reading } from './formats';
import { collectionJson } from './size';

// No record holds another, and a quote inside a string is escaped, so this can only be the start of a record.
const RECORD_START = /(?=\{\s*"\w+"\s*:)/;

/** The records that still stand whole in text that was cut short or garbled. */
function salvageRecords(text: string): unknown[] {
  return text.split(RECORD_START).flatMap((piece) => {
    try {
      return [JSON.parse(piece.slice(0, piece.lastIndexOf('}') + 1))];
    } catch {
      return [];
    }
  });
}

export function readStoredText<State>(format: Format<State>, text: string): Reading<State> {
  try {
    return format.read(JSON.parse(text));
  } catch {
    return { state: format.read(salvageRecords(text)).state, fault: "the text isn't JSON" };
  }
}

export function writeStoredText<State>(format: Format<State>, state: State): string {
  const json = format.toJson(state);
  return Array.isArray(json) ? collectionJson(json) : JSON.stringify(json);
}
