import { useWindowDimensions } from 'react-native';

const TABLET_SHORT_SIDE = 600;
const TWO_PANE_WIDTH = 720;

export interface Layout {
  readonly width: number;
  readonly height: number;
  readonly isTablet: boolean;
  readonly isLandscape: boolean;
  /** There is room for input beside result, or a list beside its editor. */
  readonly twoPanes: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isTablet: Math.min(width, height) >= TABLET_SHORT_SIDE,
    isLandscape: width > height,
    twoPanes: width >= TWO_PANE_WIDTH,
  };
}
