import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScaledText } from '@/components/ui/scaled-text';
import type { KeyAction, KeyRows } from '@/constants/keypads';

import { useCalculatorLayout } from '../use-calculator-layout';
import { Key } from './key';

const MAX_LABEL_SCALE = 1.3;
const MOST_WIDE_KEYS = 5;

interface KeyGridProps {
  readonly label: string;
  readonly rows: KeyRows;
  readonly onKey: (action: KeyAction) => void;
}

export const KeyGrid = memo(function KeyGrid({ label, rows, onKey }: KeyGridProps): ReactNode {
  const { rowHeight } = useCalculatorLayout();
  return (
    <ScaledText maxScale={MAX_LABEL_SCALE}>
      <View role="group" aria-label={label}>
        {rows.map((keys, row) => (
          <View key={row} style={{ flexDirection: 'row', height: rowHeight }}>
            {keys.map((spec, column) => (
              <Key key={column} spec={spec} narrow={keys.length > MOST_WIDE_KEYS} onKey={onKey} />
            ))}
          </View>
        ))}
      </View>
    </ScaledText>
  );
});
