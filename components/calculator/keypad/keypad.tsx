import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KEEP_FOCUS } from '@/components/ui/browser-props';
import type { Choice } from '@/components/ui/choice';
import { Fill } from '@/components/ui/row';
import { ScaledText } from '@/components/ui/scaled-text';
import { Segmented } from '@/components/ui/segmented';
import { CAPITAL_LETTERS, CARET_KEYS, KEYPADS, type KeyAction, type KeypadName } from '@/constants/keypads';
import { SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { applyEdit } from '@/lib/editor/edits';
import { createDraft } from '@/stores/drafts';
import { clearLine } from '@/stores/entered-lines';
import { useLine } from '@/stores/line';

import { useEnter } from '../use-enter';
import { Key } from './key';
import { KeyGrid } from './key-grid';
import { WordsSheet } from './words-sheet';

const TABS: readonly Choice<KeypadName>[] = [
  { value: 'basic', label: 'Basic' },
  { value: 'functions', label: 'Functions' },
  { value: 'letters', label: 'Letters' },
];

/** The three tabs must share one row with the caret keys. */
const MAX_TAB_SCALE = { narrow: 0.95, usual: 1.15 };
const NARROW_BELOW = 360;

const useChosenTab = createDraft<{ readonly tab: KeypadName }>({ tab: 'basic' });

/** It writes to the line but never reads it, so typing redraws no key. A tablet always shows the Basic keys too. */
export function Keypad(): ReactNode {
  const { width, isTablet, isLandscape } = useLayout();
  const isNarrow = (isLandscape ? width / 2 : width) < NARROW_BELOW;
  const chosen = useChosenTab().tab;
  const tab = isTablet && chosen === 'basic' ? 'functions' : chosen;
  const [shifted, setShifted] = useState(false);
  const [showsWords, setShowsWords] = useState(false);
  const enter = useEnter();

  const onKey = useCallback(
    (action: KeyAction): void => {
      if (shifted) setShifted(false);
      switch (action.kind) {
        case 'shift':
          return setShifted(!shifted);
        case 'more':
          return setShowsWords(true);
        case 'clear':
          return clearLine();
        case 'enter':
          return enter();
        default:
          return useLine.setState((line) => applyEdit(line, action));
      }
    },
    [enter, shifted],
  );

  const rows = tab === 'letters' && shifted ? CAPITAL_LETTERS : KEYPADS[tab];
  const tabbed = isTablet ? styles.fitsLetters : styles.share;
  return (
    <>
      <View style={[styles.keypad, isTablet && styles.roomy]} {...KEEP_FOCUS}>
        <ScaledText maxScale={MAX_TAB_SCALE[isNarrow ? 'narrow' : 'usual']}>
          <View style={[styles.row, isTablet && styles.apart]}>
            <View style={tabbed}>
              <View style={styles.tabs}>
                <Segmented
                  label="Keypads"
                  choices={isTablet ? TABS.slice(1) : TABS}
                  value={tab}
                  onChange={(next) => useChosenTab.setState({ tab: next })}
                />
              </View>
            </View>
            <View style={[styles.row, isTablet ? styles.share : styles.carets]}>
              {CARET_KEYS.map((spec) => (
                <Key key={spec.name} spec={spec} onKey={onKey} />
              ))}
            </View>
          </View>
        </ScaledText>
        <View style={[styles.row, styles.apart]}>
          <View style={tabbed}>
            <KeyGrid label="Keys" rows={rows} onKey={onKey} />
          </View>
          {isTablet && (
            <Fill>
              <KeyGrid label="Basic keys" rows={KEYPADS.basic} onKey={onKey} />
            </Fill>
          )}
        </View>
      </View>
      {showsWords && <WordsSheet onClose={() => setShowsWords(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: 2, paddingHorizontal: 5, paddingBottom: SPACE.xs },
  roomy: { paddingHorizontal: 13, paddingBottom: 13 },
  row: { flexDirection: 'row' },
  apart: { gap: SPACE.md },
  share: { flex: 1 },
  fitsLetters: { width: '54%', minWidth: 320 },
  tabs: { paddingHorizontal: 3 },
  carets: { width: 2 * TOUCH_SIZE },
});
