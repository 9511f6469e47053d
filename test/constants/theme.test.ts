import { ACCENT_NAMES, themeOf } from '@/constants/theme';

function luminance(color: string) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(color.slice(at, at + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a: string, b: string) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const pairs = (inks: string[], grounds: readonly string[]) =>
  inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['high-contrast', 7],
] as const)('all text in the %s theme has a contrast of %d', (name, least) => {
  for (const accentName of ACCENT_NAMES) {
    const { colors: c, accent, display } = themeOf(name, accentName, 1);
    const used = [
      ...pairs(
        [c.text, c.muted, c.success, c.warning, c.danger, accent.solid],
        [c.page, c.surface, c.card, c.well, accent.tint],
      ),
      ...pairs([c.text, c.success], [c.successTint]),
      ...pairs([c.text, c.warning], [c.warningTint]),
      ...pairs([c.text, c.danger], [c.dangerTint]),
      ...pairs(
        [display.text, display.muted, display.warning, display.danger],
        [...display.gradient, display.inverse],
      ),
      [accent.onSolid, accent.solid],
    ];
    expect(used.filter(([ink, ground]) => contrast(ink, ground) < least)).toEqual([]);
  }
});
