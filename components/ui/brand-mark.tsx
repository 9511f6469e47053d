import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** Mantissa's mark, an "m" and its decimal point, on the 100-unit grid of `assets/mark.svg`. */
export function BrandMark({ size = 32 }: { readonly size?: number }): ReactNode {
  const { solid, onSolid } = useTheme().accent;
  const unit = size / 100;
  const arch = {
    position: 'absolute',
    top: 31 * unit,
    width: 31 * unit,
    height: 38 * unit,
    borderWidth: 9 * unit,
    borderBottomWidth: 0,
    borderTopLeftRadius: 15.5 * unit,
    borderTopRightRadius: 15.5 * unit,
    borderColor: onSolid,
  } as const;
  const point = {
    left: 73 * unit,
    top: 57 * unit,
    width: 12 * unit,
    height: 12 * unit,
    borderRadius: 6 * unit,
  };
  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius: 28 * unit, backgroundColor: solid }}>
      <View style={[arch, { left: 15 * unit }]} />
      <View style={[arch, { left: 37 * unit }]} />
      <View style={[point, { position: 'absolute', backgroundColor: onSolid }]} />
    </View>
  );
}
