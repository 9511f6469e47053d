import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TABLET_SHORT_SIDE = 600;
const TWO_PANE_WIDTH = 720;

export interface Layout {
  /** Less any notch or system bar at the sides. */
  readonly width: number;
  readonly height: number;
  readonly isTablet: boolean;
  readonly isLandscape: boolean;
  /** There is room for input beside result, or a list beside its editor. */
  readonly twoPanes: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return {
    width: width - left - right,
    height,
    isTablet: Math.min(width, height) >= TABLET_SHORT_SIDE,
    isLandscape: width > height,
    twoPanes: width >= TWO_PANE_WIDTH,
  };
}
