type ThemeName = 'light' | 'dark' | 'high-contrast';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const CORNER = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 860;
export const MAX_TEXT_SCALE = 1.6;

export const TYPEFACE = {
  regular: 'SpaceGrotesk_400Regular',
  medium: 'SpaceGrotesk_500Medium',
  semibold: 'SpaceGrotesk_600SemiBold',
  bold: 'SpaceGrotesk_700Bold',
} as const;

export const TYPE_SCALE = {
  answer: { size: 34, leading: 1.2, weight: 'bold' },
  figure: { size: 20, leading: 1.3, weight: 'bold' },
  title: { size: 18, leading: 1.3, weight: 'bold' },
  heading: { size: 16, leading: 1.35, weight: 'semibold' },
  body: { size: 15, leading: 1.45, weight: 'regular' },
  label: { size: 14, leading: 1.35, weight: 'semibold' },
  caption: { size: 13, leading: 1.4, weight: 'regular' },
  overline: { size: 12, leading: 1.35, weight: 'bold' },
} as const;

interface Palette {
  readonly page: string;
  /** Headers, sheets and dialogs. */
  readonly surface: string;
  readonly card: string;
  /** Fields, and wells inside a card. */
  readonly well: string;
  readonly line: string;
  /** Outlines of fields, and plot axes. */
  readonly strongLine: string;
  readonly text: string;
  readonly muted: string;
  readonly success: string;
  readonly successTint: string;
  readonly warning: string;
  readonly warningTint: string;
  readonly danger: string;
  readonly dangerTint: string;
  readonly scrim: string;
}

/** The Calculator's display, which is dark in every theme. */
interface DisplayPalette {
  readonly gradient: readonly [string, string];
  readonly text: string;
  readonly muted: string;
  readonly warning: string;
  readonly danger: string;
  readonly pill: string;
  readonly line: string;
  /** Text on a pill filled with `text`, `warning` or `danger`. */
  readonly inverse: string;
  readonly caret: string;
}

interface Accent {
  /** Fills, and text on the page, a card or `tint`. */
  readonly solid: string;
  /** Text on `solid`. */
  readonly onSolid: string;
  readonly tint: string;
  readonly line: string;
  /** The faint circles behind a screen. */
  readonly glow: string;
  /** See-through, for areas in plots. */
  readonly shade: string;
}

export interface Theme {
  readonly name: ThemeName;
  readonly colors: Palette;
  readonly display: DisplayPalette;
  readonly accent: Accent;
  /** Colours for up to four curves in one plot. */
  readonly series: readonly string[];
  /** 0.9 to 1.6. `AppText` and the fields apply it themselves. */
  readonly textScale: number;
}

const PALETTES: Record<ThemeName, Palette> = {
  light: {
    page: '#F0F4F8',
    surface: '#FFFFFF',
    card: '#FFFFFF',
    well: '#F8FAFC',
    line: '#DDE3EC',
    strongLine: '#8492A6',
    text: '#0B1120',
    muted: '#475569',
    success: '#046C4E',
    successTint: '#E7F8F0',
    warning: '#92400E',
    warningTint: '#FEF6E0',
    danger: '#B91C1C',
    dangerTint: '#FEF0F0',
    scrim: '#0B112099',
  },
  dark: {
    page: '#0B1120',
    surface: '#131D35',
    card: '#1A2540',
    well: '#0F1829',
    line: '#2C3854',
    strongLine: '#64748B',
    text: '#F0F4FF',
    muted: '#94A3B8',
    success: '#34D399',
    successTint: '#0C2E27',
    warning: '#FBBF24',
    warningTint: '#30250E',
    danger: '#FB8A8A',
    dangerTint: '#38161D',
    scrim: '#000000B3',
  },
  'high-contrast': {
    page: '#000000',
    surface: '#000000',
    card: '#000000',
    well: '#000000',
    line: '#FFFFFF',
    strongLine: '#FFFFFF',
    text: '#FFFFFF',
    muted: '#B8B8B8',
    success: '#6EFFA8',
    successTint: '#000000',
    warning: '#FFC266',
    warningTint: '#000000',
    danger: '#FF9E9E',
    dangerTint: '#000000',
    scrim: '#000000D9',
  },
};

const BLUE_DISPLAY: DisplayPalette = {
  gradient: ['#0F172A', '#1D4ED8'],
  text: '#FFFFFF',
  muted: '#DBEAFE',
  warning: '#FDE68A',
  danger: '#FFD5D5',
  pill: '#0B112059',
  line: '#FFFFFF38',
  inverse: '#0B1120',
  caret: '#7DD3FC',
};

const BLACK_DISPLAY: DisplayPalette = {
  gradient: ['#000000', '#000000'],
  text: '#FFFFFF',
  muted: '#E5E5E5',
  warning: '#FFC266',
  danger: '#FF9E9E',
  pill: '#000000',
  line: '#FFFFFF',
  inverse: '#000000',
  caret: '#FFE600',
};

/** Each is deep or bright enough to be read as text in its theme, so one colour serves fills and labels. */
const HUES = {
  indigo: { light: '#4F46E5', dark: '#9AA5FB' },
  blue: { light: '#1D4ED8', dark: '#7DB5FB' },
  sky: { light: '#0369A1', dark: '#38BDF8' },
  teal: { light: '#0D6E67', dark: '#2DD4BF' },
  green: { light: '#147236', dark: '#4ADE80' },
  amber: { light: '#975408', dark: '#FBBF24' },
  orange: { light: '#B43B0B', dark: '#FB9F55' },
  rose: { light: '#BE123C', dark: '#FC8C9C' },
  fuchsia: { light: '#A21CAF', dark: '#EA8BFA' },
  violet: { light: '#6D28D9', dark: '#B7A2FB' },
} as const;

export type AccentName = keyof typeof HUES;
export const ACCENT_NAMES = Object.keys(HUES) as AccentName[];

const YELLOW_ACCENT: Accent = {
  solid: '#FFE600',
  onSolid: '#000000',
  tint: '#000000',
  line: '#FFE600',
  glow: '#00000000',
  shade: '#FFE60066',
};

/** An opaque blend, so that text on it has the same contrast whatever lies beneath. */
function blend(color: string, ground: string, share: number): string {
  const channel = (hex: string, at: number): number => parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) =>
    Math.round(channel(color, at) * share + channel(ground, at) * (1 - share)),
  );
  return `#${mixed.map((level) => level.toString(16).padStart(2, '0')).join('')}`;
}

function accentOf(name: ThemeName, accent: AccentName): Accent {
  if (name === 'high-contrast') return YELLOW_ACCENT;
  const solid = HUES[accent][name];
  const { surface, page } = PALETTES[name];
  return {
    solid,
    onSolid: name === 'light' ? surface : page,
    tint: blend(solid, surface, name === 'light' ? 0.1 : 0.14),
    line: blend(solid, surface, 0.32),
    glow: `${solid}0F`,
    shade: `${solid}40`,
  };
}

const built = new Map<string, Theme>();

/** The same object for the same arguments, so that styles can be cached against it. */
export function themeOf(name: ThemeName, accent: AccentName, textScale: number): Theme {
  const key = `${name} ${accent} ${textScale}`;
  const theme = built.get(key) ?? {
    name,
    colors: PALETTES[name],
    display: name === 'high-contrast' ? BLACK_DISPLAY : BLUE_DISPLAY,
    accent: accentOf(name, accent),
    series: [HUES.sky, HUES.orange, HUES.green, HUES.fuchsia].map((hue) =>
      name === 'light' ? hue.light : hue.dark,
    ),
    textScale,
  };
  built.set(key, theme);
  return theme;
}
