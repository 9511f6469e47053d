import { memo, useEffect, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { PlainInput } from '@/components/ui/plain-input';
import { useScroller } from '@/components/ui/scroll-pane';
import { useSymbolKeys } from '@/components/ui/use-symbol-keys';
import { CORNER, SPACE } from '@/constants/theme';
import { describePlace, isBlock } from '@/lib/tools/cell-grid';
import type { Side } from '@/lib/tools/matrix';

import { KEEP_LINE_BREAKS, watchBlockPaste } from './block-paste';
import { pasteBlock, typeInCell } from './matrix-draft';

interface CellInputProps {
  readonly side: Side;
  readonly place: number;
  /** Where Next goes; the last cell has nowhere. */
  readonly next: number | undefined;
  readonly text: string;
  readonly width: number;
  readonly invalid: boolean;
  readonly focused: boolean;
  readonly onFocusChange: (place: number | undefined) => void;
  /** The grid's inputs, by place. */
  readonly inputs: Map<number, TextInput | null>;
}

/** Remembered, so that a keystroke redraws one cell of a hundred. */
export const CellInput = memo(function CellInput({
  side,
  place,
  next,
  text,
  width,
  invalid,
  focused,
  onFocusChange,
  inputs,
}: CellInputProps): ReactNode {
  const scroller = useScroller();
  useEffect(
    () => (focused ? watchBlockPaste((block) => pasteBlock(side, block, place)) : undefined),
    [focused, side, place],
  );

  const editing = useSymbolKeys({
    value: text,
    onChangeText: (changed) => {
      const isWhole = Math.abs(changed.length - text.length) > 1 || changed.endsWith(']]');
      if (!(isWhole && isBlock(changed) && pasteBlock(side, changed, place)))
        typeInCell(side, place, changed.replace(/[\r\n]+/g, ' '));
    },
    onFocus: () => {
      onFocusChange(place);
      scroller?.follow(inputs.get(place) ?? null);
      scroller?.reveal(inputs.get(place) ?? null);
    },
    onBlur: () => {
      onFocusChange(undefined);
      scroller?.follow(null);
    },
  });

  return (
    <PlainInput
      ref={(input) => void inputs.set(place, input)}
      aria-label={`${side} ${describePlace(place)}`}
      placeholder="0"
      invalid={invalid}
      selectTextOnFocus
      // Android has no such pad and shows its full keyboard, which a formula needs anyway.
      keyboardType="numbers-and-punctuation"
      enterKeyHint={next === undefined ? 'done' : 'next'}
      submitBehavior={next === undefined ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={() => next !== undefined && inputs.get(next)?.focus()}
      style={[styles.cell, { width }]}
      {...KEEP_LINE_BREAKS}
      {...editing}
    />
  );
});

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.sm,
    textAlign: 'center',
    textAlignVertical: 'center',
  },
});
