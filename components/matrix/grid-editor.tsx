import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useWidth } from '@/hooks/use-width';
import { columnOf, placesOf, type CellGrid } from '@/lib/tools/cell-grid';
import type { Side } from '@/lib/tools/matrix';

import { CellInput } from './cell-input';

const GAP = 6;
const CHARACTER_WIDTH = 10;
/** A column is as wide as its longest text, within these many characters. */
const [NARROWEST, WIDEST] = [3, 24];
/** A larger grid has its rows and columns numbered. */
const SEEN_AT_A_GLANCE = 4;

interface GridEditorProps {
  readonly side: Side;
  readonly grid: CellGrid;
  readonly faultyPlace: number | undefined;
}

/** The cells. A wide grid scrolls sideways, under row numbers that stay. */
export function GridEditor({ side, grid, faultyPlace }: GridEditorProps): ReactNode {
  const { textScale } = useTheme();
  const [inputs] = useState(() => new Map<number, TextInput | null>());
  const [focusedPlace, setFocusedPlace] = useState<number>();
  const [viewWidth, measure] = useWidth();
  const strip = useRef<ScrollView>(null);

  const rows = placesOf(grid);
  const isNumbered = Math.max(grid.rows, grid.cols) > SEEN_AT_A_GLANCE;
  const widths = rows[0].map((_, col) => {
    const longest = Math.max(NARROWEST, ...rows.map((places) => grid.texts[places[col]]?.length ?? 0));
    return Math.ceil(Math.min(longest, WIDEST) * CHARACTER_WIDTH * textScale) + SPACE.lg + 2;
  });

  const shownPlace = focusedPlace ?? faultyPlace;
  const middle = shownPlace === undefined ? undefined : middleOf(widths, columnOf(shownPlace));
  useEffect(() => {
    if (middle !== undefined) strip.current?.scrollTo({ x: Math.max(0, middle - viewWidth / 2) });
  }, [middle, viewWidth]);

  return (
    <>
      <View role="group" aria-label={`Cells of ${side}`} style={styles.row}>
        {isNumbered && (
          <View aria-hidden style={styles.stack}>
            <AppText variant="caption"> </AppText>
            {rows.map((_, row) => (
              <Ordinal key={row} index={row} />
            ))}
          </View>
        )}
        <ScrollView
          ref={strip}
          horizontal
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.stack, styles.filling]}
          onLayout={measure}
        >
          {isNumbered && (
            <View aria-hidden style={styles.row}>
              {widths.map((width, col) => (
                <Ordinal key={col} index={col} width={width} />
              ))}
            </View>
          )}
          {rows.map((places, row) => (
            <View key={row} style={styles.row}>
              {places.map((place, col) => (
                <CellInput
                  key={place}
                  side={side}
                  place={place}
                  next={places[col + 1] ?? rows[row + 1]?.[0]}
                  text={grid.texts[place] ?? ''}
                  width={widths[col]}
                  invalid={place === faultyPlace}
                  focused={place === focusedPlace}
                  onFocusChange={setFocusedPlace}
                  inputs={inputs}
                />
              ))}
            </View>
          ))}
        </ScrollView>
      </View>
      {viewWidth > 0 && widths.reduce((total, width) => total + GAP + width) > viewWidth && (
        <AppText
          aria-hidden
          variant="caption"
          tone="accent"
        >{`Scroll sideways for all ${grid.cols} columns.`}</AppText>
      )}
    </>
  );
}

function middleOf(widths: readonly number[], col: number): number {
  return widths.slice(0, col).reduce((left, width) => left + width + GAP, widths[col] / 2);
}

function Ordinal({ index, width }: { readonly index: number; readonly width?: number }): ReactNode {
  return (
    <View style={[styles.ordinal, { width }]}>
      <AppText variant="caption" tone="muted" centered>
        {index + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  // The padding leaves room for the focus ring.
  stack: { flexDirection: 'column', gap: GAP, padding: 1, paddingBottom: GAP },
  filling: { flexGrow: 1 },
  ordinal: { flexGrow: 1, justifyContent: 'center' },
});
