import { Dimensions } from 'react-native';

/** The presets' window is wide enough for two panes; this makes it a small phone's. */
export function narrowWindow() {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } });
}
