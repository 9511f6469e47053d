import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KEYPADS } from '@/constants/keypads';
import { TOUCH_SIZE } from '@/constants/theme';
import { useLayout, type Layout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { useSettings } from '@/stores/settings';

/** Where the tape goes: over the display, left of the keys with it, or in a pane with the definitions. */
type Arrangement = 'stacked' | 'sideways' | 'pane-above' | 'pane-beside';

interface DisplaySizes {
  readonly answerSize: number;
  readonly editorSize: number;
  readonly editorMaxHeight: number;
}

interface CalculatorLayout extends DisplaySizes {
  readonly arrangement: Arrangement;
  readonly rowHeight: number;
}

const TALL_FROM = 760;
const TABLET_TYPE_FROM = 700;
const SIDEWAYS_FROM_WIDTH = 560;
const PANE_BESIDE_FROM_WIDTH = 920;
const PANE_ABOVE_FROM_HEIGHT = 900;

const ROW_HEIGHTS = { short: { S: 44, M: 48, L: 52 }, tall: { S: 48, M: 58, L: 66 } } as const;
/** What the keys must leave of the height: their tabs and, unless these are beside them, header and display. */
const TABS_HEIGHT = 54;
const TABS_HEADER_AND_DISPLAY_HEIGHT = 270;

const DISPLAY_SIZES: Record<'short' | 'tall' | 'tablet', DisplaySizes> = {
  short: { answerSize: 40, editorSize: 19, editorMaxHeight: 92 },
  tall: { answerSize: 48, editorSize: 22, editorMaxHeight: 140 },
  tablet: { answerSize: 76, editorSize: 28, editorMaxHeight: 160 },
};

/** On a short screen, a larger answer would no longer fit under a full editor. */
const LARGEST_SHORT_ANSWER = 54;

function arrangementFor({ width, height, isTablet, isLandscape }: Layout): Arrangement {
  if (!isTablet) return isLandscape && width >= SIDEWAYS_FROM_WIDTH ? 'sideways' : 'stacked';
  if (isLandscape && width >= PANE_BESIDE_FROM_WIDTH) return 'pane-beside';
  return height >= PANE_ABOVE_FROM_HEIGHT ? 'pane-above' : 'stacked';
}

export function useCalculatorLayout(): CalculatorLayout {
  const layout = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const { textScale } = useTheme();
  const buttonSize = useSettings((settings) => settings.buttonSize);
  const arrangement = arrangementFor(layout);
  const isTall = layout.height >= TALL_FROM;
  const stature = isTall ? 'tall' : 'short';
  const sizes =
    DISPLAY_SIZES[arrangement.startsWith('pane') && layout.height >= TABLET_TYPE_FROM ? 'tablet' : stature];
  const reserved = arrangement === 'sideways' ? TABS_HEIGHT : TABS_HEADER_AND_DISPLAY_HEIGHT;
  const roomPerRow = Math.floor((layout.height - top - bottom - reserved) / KEYPADS.basic.length);
  return {
    ...sizes,
    answerSize:
      sizes !== DISPLAY_SIZES.short
        ? sizes.answerSize
        : Math.min(sizes.answerSize, LARGEST_SHORT_ANSWER / textScale),
    arrangement,
    rowHeight: Math.max(TOUCH_SIZE, Math.min(ROW_HEIGHTS[stature][buttonSize], roomPerRow)),
  };
}
