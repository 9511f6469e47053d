import { nearestWhole } from '../noise';
import type { NumberFormat } from '../settings';

const MOST_DIGITS = 15;
/** With this few digits shown, the last three of a double can be spared to tell a tie through its noise. */
const NOISE_FREE_DIGITS = 12;
const TIE_NUDGE = 1 + 1e-15;
const FIRST_LONG_WHOLE = 1e15;
const SMALLEST_PLAIN_EXPONENT = -6;

/** The number d.ddd × 10^exponent. */
interface Digits {
  readonly digits: string;
  readonly exponent: number;
}

function digitsOf(size: number, decimals?: number): Digits {
  const text = size.toExponential(decimals);
  const mark = text.indexOf('e');
  return { digits: text[0] + text.slice(2, mark), exponent: +text.slice(mark + 1) };
}

/** Rounds the decimal that the double stands for, ties up: 1.005 gives 1.01, though in binary it falls short. */
function rounded(size: number, count: number): Digits {
  const { digits, exponent } = digitsOf(size, count <= NOISE_FREE_DIGITS ? MOST_DIGITS - 1 : undefined);
  if (digits.length <= count) return { digits: digits.padEnd(count, '0'), exponent };
  const kept = digits.slice(0, count);
  if (digits[count] < '5') return { digits: kept, exponent };
  const raised = `${+kept + 1}`;
  return raised.length > count
    ? { digits: raised.slice(0, count), exponent: exponent + 1 }
    : { digits: raised, exponent };
}

function trimmed({ digits, exponent }: Digits): Digits {
  let end = digits.length;
  while (end > 1 && digits[end - 1] === '0') end--;
  return { digits: digits.slice(0, end), exponent };
}

function positional(digits: string, exponent: number): string {
  if (exponent < 0) return `0.${'0'.repeat(-exponent - 1)}${digits}`;
  const point = exponent + 1;
  return digits.length <= point
    ? digits.padEnd(point, '0')
    : `${digits.slice(0, point)}.${digits.slice(point)}`;
}

function scientific({ digits, exponent }: Digits): string {
  return `${positional(digits, 0)}e${exponent}`;
}

function positionalIfItFits(number: Digits, count: number): string {
  const fits = number.exponent >= SMALLEST_PLAIN_EXPONENT && number.exponent < count;
  return fits ? positional(number.digits, number.exponent) : scientific(number);
}

function writeAuto(size: number, count: number): string {
  const whole = nearestWhole(size);
  if (whole !== undefined && whole < FIRST_LONG_WHOLE) return `${whole}`;
  if (count <= NOISE_FREE_DIGITS && size < FIRST_LONG_WHOLE) {
    // Most results end here, with one native call. The nudge tips a tie over, as `rounded` would.
    const text = (size * TIE_NUDGE).toPrecision(count);
    if (!text.includes('e')) return text[text.length - 1] === '0' ? `${+text}` : text;
  }
  return positionalIfItFits(trimmed(rounded(size, count)), count);
}

function writeScientific(size: number, count: number): string {
  return scientific(rounded(size, count));
}

function writeFixed(size: number, places: number): string {
  if (size === 0) return `0.${'0'.repeat(places)}`;
  const leading = digitsOf(size);
  const count = Math.min(leading.exponent + 1 + places, MOST_DIGITS);
  if (count === 0 && leading.digits >= '5') return positional('1', -places);
  if (count <= 0) return writeScientific(size, places);
  const { digits, exponent } = rounded(size, count);
  if (exponent >= MOST_DIGITS) return writeScientific(size, places);
  return positional(digits.padEnd(Math.min(exponent + 1 + places, MOST_DIGITS), '0'), exponent);
}

function writeEngineering(size: number, count: number): string {
  const { digits, exponent } = trimmed(rounded(size, count));
  const thousands = 3 * Math.floor(exponent / 3);
  return positional(digits, exponent - thousands) + (thousands === 0 ? '' : `e${thousands}`);
}

function writeSignificant(size: number, count: number): string {
  return positionalIfItFits(rounded(size, count), count);
}

function signed(x: number, count: number, write: (size: number, count: number) => string): string {
  if (x - x !== 0) return `${x}`;
  return x < 0 ? `-${write(-x, count)}` : write(x + 0, count);
}

const WRITERS = { auto: writeAuto, sci: writeScientific, fixed: writeFixed };

export function formatNumber(x: number, format: NumberFormat): string {
  return signed(x, format.digits, WRITERS[format.notation]);
}

/** Exactly this many significant digits, trailing zeros included. */
export function formatSignificant(x: number, digits: number): string {
  return signed(x, digits, writeSignificant);
}

/** With an exponent that is a multiple of three. */
export function formatEngineering(x: number, digits: number): string {
  return signed(x, digits, writeEngineering);
}
