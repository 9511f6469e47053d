export enum Char {
  LineFeed = 10,
  Return = 13,
  Space = 32,
  Bang = 33,
  Hash = 35,
  Star = 42,
  Point = 46,
  Zero = 48,
  Nine = 57,
  Equals = 61,
  UpperA = 65,
  UpperE = 69,
  UpperZ = 90,
  Underscore = 95,
  LowerA = 97,
  LowerE = 101,
  LowerZ = 122,
  LastAscii = 127,
  Pi = 0x3c0,
  Lemniscate = 0x221e,
}

/** The text that a sticky pattern matches at a position, or '' where it doesn't. */
export function matchAt(pattern: RegExp, text: string, at: number): string {
  pattern.lastIndex = at;
  return pattern.exec(text)?.[0] ?? '';
}
