export interface Unit {
  /** How a line spells it. */
  readonly id: string;
  /** What is shown after a number. */
  readonly symbol: string;
  readonly name: string;
  /** The name of its category. */
  readonly category: string;
  /** Its size in the SI unit of its category; in bits, for data. */
  readonly factor: number;
  /** For a temperature: how many of its degrees lie between absolute zero and its own zero. */
  readonly offset?: number;
  readonly otherSpellings: readonly string[];
}

export interface UnitCategory {
  readonly name: UnitCategoryName;
  readonly units: readonly Unit[];
}

/** A name of one word is a spelling too, as is its plural. */
type Row = readonly [
  id: string,
  name: string,
  factor: number,
  otherSpellings?: string,
  more?: Partial<Pick<Unit, 'symbol' | 'offset'>>,
];

// Each of these is exact by definition.
const INCH = 0.0254;
const FOOT = 0.3048;
const YARD = 0.9144;
const MILE = 1609.344;
const NAUTICAL_MILE = 1852;
const ASTRONOMICAL_UNIT = 149_597_870_700;
const POUND = 0.45359237;
const HOUR = 3600;
const DAY = 86_400;
const JULIAN_YEAR = 365.25 * DAY;
const US_GALLON = 3.785411784e-3;
const IMPERIAL_GALLON = 4.54609e-3;
const GRAVITY = 9.80665;
const POUND_FORCE = POUND * GRAVITY;
const PSI = POUND_FORCE / INCH ** 2;
const ATMOSPHERE = 101_325;
const MILLIMETRE_OF_MERCURY = 133.322387415;
const BTU = 1055.05585262;
const ELECTRONVOLT = 1.602176634e-19;

const ROWS = {
  Length: [
    ['nm', 'Nanometre', 1e-9],
    ['µm', 'Micrometre', 1e-6, 'micron microns'],
    ['mm', 'Millimetre', 1e-3],
    ['cm', 'Centimetre', 0.01],
    ['m', 'Metre', 1],
    ['km', 'Kilometre', 1000],
    ['thou', 'Thousandth of an inch', INCH / 1000, 'mil mils'],
    ['in', 'Inch', INCH, 'inches'],
    ['ft', 'Foot', FOOT, 'feet'],
    ['yd', 'Yard', YARD, 'yds'],
    ['mi', 'Mile', MILE],
    ['nmi', 'Nautical mile', NAUTICAL_MILE],
    ['angstrom', 'Ångström', 1e-10, 'angstroms', { symbol: 'Å' }],
    ['au', 'Astronomical unit', ASTRONOMICAL_UNIT, 'AU'],
    ['ly', 'Light-year', 299_792_458 * JULIAN_YEAR, 'lightyear lightyears'],
    ['pc', 'Parsec', (ASTRONOMICAL_UNIT * 648_000) / Math.PI],
  ],
  Mass: [
    ['µg', 'Microgram', 1e-9, 'mcg'],
    ['mg', 'Milligram', 1e-6],
    ['g', 'Gram', 1e-3],
    ['kg', 'Kilogram', 1, 'kilo kilos'],
    ['t', 'Tonne', 1000],
    ['oz', 'Ounce', POUND / 16],
    ['lb', 'Pound', POUND, 'lbs lbm'],
    ['st', 'Stone', 14 * POUND],
    ['slug', 'Slug', POUND_FORCE / FOOT],
    ['tonUS', 'US short ton', 2000 * POUND, '', { symbol: 'US ton' }],
    ['tonUK', 'Imperial long ton', 2240 * POUND, '', { symbol: 'imp ton' }],
    ['ozt', 'Troy ounce', 0.0311034768],
  ],
  Time: [
    ['ns', 'Nanosecond', 1e-9],
    ['µs', 'Microsecond', 1e-6],
    ['ms', 'Millisecond', 1e-3],
    ['s', 'Second', 1, 'sec secs'],
    ['min', 'Minute', 60, 'mins'],
    ['h', 'Hour', HOUR, 'hr hrs'],
    ['d', 'Day', DAY],
    ['wk', 'Week', 7 * DAY],
    ['mo', 'Month (1/12 year)', JULIAN_YEAR / 12, 'month months'],
    ['yr', 'Year (365.25 days)', JULIAN_YEAR, 'yrs year years'],
  ],
  Temperature: [
    ['°C', 'Celsius', 1, 'degC C ℃', { offset: 273.15 }],
    ['°F', 'Fahrenheit', 5 / 9, 'degF F ℉', { offset: 459.67 }],
    ['K', 'Kelvin', 1, '', { offset: 0 }],
    ['degR', 'Rankine', 5 / 9, '', { offset: 0, symbol: '°R' }],
  ],
  Area: [
    ['mm²', 'Square millimetre', 1e-6],
    ['cm²', 'Square centimetre', 1e-4],
    ['m²', 'Square metre', 1, 'sqm'],
    ['ha', 'Hectare', 1e4],
    ['km²', 'Square kilometre', 1e6],
    ['in²', 'Square inch', INCH ** 2, 'sqin'],
    ['ft²', 'Square foot', FOOT ** 2, 'sqft'],
    ['yd²', 'Square yard', YARD ** 2, 'sqyd'],
    ['acre', 'Acre', 4840 * YARD ** 2, 'ac'],
    ['mi²', 'Square mile', MILE ** 2, 'sqmi'],
  ],
  Volume: [
    ['µL', 'Microlitre', 1e-9, 'µl'],
    ['mL', 'Millilitre', 1e-6, 'ml'],
    ['cL', 'Centilitre', 1e-5, 'cl'],
    ['dL', 'Decilitre', 1e-4, 'dl'],
    ['L', 'Litre', 1e-3, 'l dm³'],
    ['mm³', 'Cubic millimetre', 1e-9],
    ['cm³', 'Cubic centimetre', 1e-6, 'cc'],
    ['m³', 'Cubic metre', 1],
    ['in³', 'Cubic inch', US_GALLON / 231],
    ['ft³', 'Cubic foot', 0.028316846592],
    ['yd³', 'Cubic yard', 0.764554857984],
    ['tsp', 'US teaspoon', US_GALLON / 768, 'teaspoon teaspoons', { symbol: 'US tsp' }],
    ['tbsp', 'US tablespoon', US_GALLON / 256, 'tablespoon tablespoons', { symbol: 'US tbsp' }],
    ['floz', 'US fluid ounce', US_GALLON / 128, 'flozUS', { symbol: 'US fl oz' }],
    ['cup', 'US cup', US_GALLON / 16, 'cups', { symbol: 'US cup' }],
    ['pt', 'US pint', US_GALLON / 8, 'pint pints ptUS', { symbol: 'US pt' }],
    ['qt', 'US quart', US_GALLON / 4, 'quart quarts qtUS', { symbol: 'US qt' }],
    ['gal', 'US gallon', US_GALLON, 'gallon gallons galUS', { symbol: 'US gal' }],
    ['bbl', 'Oil barrel', 42 * US_GALLON],
    ['flozUK', 'Imperial fluid ounce', IMPERIAL_GALLON / 160, '', { symbol: 'imp fl oz' }],
    ['ptUK', 'Imperial pint', IMPERIAL_GALLON / 8, '', { symbol: 'imp pt' }],
    ['qtUK', 'Imperial quart', IMPERIAL_GALLON / 4, '', { symbol: 'imp qt' }],
    ['galUK', 'Imperial gallon', IMPERIAL_GALLON, '', { symbol: 'imp gal' }],
  ],
  Speed: [
    ['mm/s', 'Millimetre per second', 1e-3],
    ['cm/s', 'Centimetre per second', 0.01],
    ['m/min', 'Metre per minute', 1 / 60],
    ['m/s', 'Metre per second', 1],
    ['km/h', 'Kilometre per hour', 1000 / HOUR, 'kph kmh km/hr'],
    ['km/s', 'Kilometre per second', 1000],
    ['in/s', 'Inch per second', INCH],
    ['ft/min', 'Foot per minute', FOOT / 60, 'fpm'],
    ['ft/s', 'Foot per second', FOOT, 'fps'],
    ['mph', 'Mile per hour', MILE / HOUR, 'mi/h mi/hr'],
    ['knot', 'Knot', NAUTICAL_MILE / HOUR, 'kt kts', { symbol: 'kn' }],
  ],
  Energy: [
    ['mJ', 'Millijoule', 1e-3],
    ['J', 'Joule', 1],
    ['kJ', 'Kilojoule', 1e3],
    ['MJ', 'Megajoule', 1e6],
    ['GJ', 'Gigajoule', 1e9],
    ['cal', 'Calorie', 4.184],
    ['kcal', 'Kilocalorie', 4184, 'Cal Calorie Calories'],
    ['Wh', 'Watt-hour', HOUR, 'W·h'],
    ['kWh', 'Kilowatt-hour', 1e3 * HOUR, 'kW·h'],
    ['MWh', 'Megawatt-hour', 1e6 * HOUR, 'MW·h'],
    ['eV', 'Electronvolt', ELECTRONVOLT],
    ['keV', 'Kiloelectronvolt', 1e3 * ELECTRONVOLT],
    ['MeV', 'Megaelectronvolt', 1e6 * ELECTRONVOLT],
    ['erg', 'Erg', 1e-7],
    ['ft·lbf', 'Foot-pound', FOOT * POUND_FORCE, 'ftlbf'],
    ['BTU', 'British thermal unit', BTU, 'Btu btu'],
    ['therm', 'Therm', 1e5 * BTU],
  ],
  Pressure: [
    ['Pa', 'Pascal', 1, 'N/m²'],
    ['hPa', 'Hectopascal', 100],
    ['kPa', 'Kilopascal', 1e3, 'kN/m²'],
    ['MPa', 'Megapascal', 1e6, 'N/mm²'],
    ['GPa', 'Gigapascal', 1e9],
    ['mbar', 'Millibar', 100],
    ['bar', 'Bar', 1e5],
    ['atm', 'Atmosphere', ATMOSPHERE],
    ['psi', 'Pound per square inch', PSI, 'lbf/in²'],
    ['ksi', 'Kip per square inch', 1e3 * PSI],
    ['psf', 'Pound per square foot', PSI / 144, 'lbf/ft²'],
    ['torr', 'Torr', ATMOSPHERE / 760],
    ['mmHg', 'Millimetre of mercury', MILLIMETRE_OF_MERCURY],
    ['inHg', 'Inch of mercury', 25.4 * MILLIMETRE_OF_MERCURY],
  ],
  Force: [
    ['mN', 'Millinewton', 1e-3],
    ['N', 'Newton', 1],
    ['kN', 'Kilonewton', 1e3],
    ['MN', 'Meganewton', 1e6],
    ['dyn', 'Dyne', 1e-5],
    ['kgf', 'Kilogram-force', GRAVITY],
    ['ozf', 'Ounce-force', POUND_FORCE / 16],
    ['lbf', 'Pound-force', POUND_FORCE],
    ['kip', 'Kip', 1e3 * POUND_FORCE],
  ],
  Power: [
    ['mW', 'Milliwatt', 1e-3],
    ['W', 'Watt', 1, 'J/s'],
    ['kW', 'Kilowatt', 1e3],
    ['MW', 'Megawatt', 1e6],
    ['GW', 'Gigawatt', 1e9],
    ['hp', 'Mechanical horsepower', 550 * FOOT * POUND_FORCE, 'horsepower'],
    ['PS', 'Metric horsepower', 75 * GRAVITY],
    ['BTU/h', 'BTU per hour', BTU / HOUR, 'Btu/h BTU/hr'],
    ['kcal/h', 'Kilocalorie per hour', 4184 / HOUR],
    ['TR', 'Ton of refrigeration', (12_000 * BTU) / HOUR],
  ],
  Torque: [
    ['N·mm', 'Newton-millimetre', 1e-3, 'Nmm'],
    ['N·cm', 'Newton-centimetre', 0.01, 'Ncm'],
    ['N·m', 'Newton-metre', 1, 'Nm'],
    ['kN·m', 'Kilonewton-metre', 1e3, 'kNm'],
    ['kgf·cm', 'Kilogram-force centimetre', GRAVITY / 100],
    ['kgf·m', 'Kilogram-force metre', GRAVITY],
    ['lbf·in', 'Pound-force inch', POUND_FORCE * INCH, 'lb·in in·lb in·lbf'],
    ['lbf·ft', 'Pound-force foot', POUND_FORCE * FOOT, 'lb·ft ft·lb lbft ftlb'],
  ],
  Angle: [
    ['deg', 'Degree', Math.PI / 180, '°'],
    ['rad', 'Radian', 1],
    ['mrad', 'Milliradian', 1e-3],
    ['grad', 'Gradian', Math.PI / 200, 'gon'],
    ['arcmin', 'Arcminute', Math.PI / 10_800],
    ['arcsec', 'Arcsecond', Math.PI / 648_000],
    ['rev', 'Revolution', 2 * Math.PI, 'turn turns'],
  ],
  'Data size': [
    ['bit', 'Bit', 1],
    ['kbit', 'Kilobit', 1e3],
    ['Mbit', 'Megabit', 1e6],
    ['Gbit', 'Gigabit', 1e9],
    ['B', 'Byte', 8],
    ['kB', 'Kilobyte', 8e3],
    ['MB', 'Megabyte', 8e6],
    ['GB', 'Gigabyte', 8e9],
    ['TB', 'Terabyte', 8e12],
    ['KiB', 'Kibibyte', 8 * 2 ** 10],
    ['MiB', 'Mebibyte', 8 * 2 ** 20],
    ['GiB', 'Gibibyte', 8 * 2 ** 30],
    ['TiB', 'Tebibyte', 8 * 2 ** 40],
  ],
} satisfies Record<string, readonly Row[]>;

export type UnitCategoryName = keyof typeof ROWS;

function unitOf([id, name, factor, otherSpellings, more]: Row, category: string): Unit {
  return {
    id,
    symbol: id,
    name,
    category,
    factor,
    otherSpellings: otherSpellings?.match(/\S+/g) ?? [],
    ...more,
  };
}

export const UNIT_CATEGORIES: readonly UnitCategory[] = (Object.keys(ROWS) as UnitCategoryName[]).map(
  (name) => ({ name, units: ROWS[name].map((row) => unitOf(row, name)) }),
);
