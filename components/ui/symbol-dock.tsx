import { createContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, TOUCH_SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { useWidth } from '@/hooks/use-width';

import { AppText } from './app-text';
import { KEEP_FOCUS } from './browser-props';
import { Touchable } from './touchable';

/** What phone keyboards hide or lack, the most needed first: a narrow dock drops the last ones. */
const SYMBOLS = [
  { label: '−', text: '-', name: 'minus' },
  { label: '^', text: '^', name: 'power' },
  { label: '(', text: '(', name: 'open bracket' },
  { label: ')', text: ')', name: 'close bracket' },
  { label: 'π', text: 'π', name: 'pi' },
  { label: '∞', text: '∞', name: 'infinity' },
  { label: '÷', text: '/', name: 'divide' },
  { label: '×', text: '*', name: 'times' },
  { label: '+', text: '+', name: 'plus' },
  { label: '√', text: '√', name: 'square root' },
];

/** Long enough for the tap that ended the typing to land before the layout moves. */
const LINGER_MS = 250;

type Insert = (text: string) => void;

interface Dock {
  /** Shows the keys for a field, until the function that it returns is called. */
  attach(insert: Insert): () => void;
}

export const EnclosingDock = createContext<Dock | undefined>(undefined);

/** Puts a row of symbol keys under its children, so just above the keyboard, while a formula is typed. */
export function SymbolDock({ children }: { readonly children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(false);
  const target = useRef<Insert>(undefined);
  const closing = useRef<ReturnType<typeof setTimeout>>(undefined);

  const dock = useMemo<Dock>(
    () => ({
      attach: (insert) => {
        clearTimeout(closing.current);
        target.current = insert;
        setOpen(true);
        return () => {
          if (target.current !== insert) return;
          target.current = undefined;
          closing.current = setTimeout(() => setOpen(false), LINGER_MS);
        };
      },
    }),
    [],
  );

  return (
    <EnclosingDock value={dock}>
      {children}
      {open && <SymbolKeys onPress={(text) => target.current?.(text)} />}
    </EnclosingDock>
  );
}

function SymbolKeys({ onPress }: { readonly onPress: Insert }): ReactNode {
  const styles = useStyles();
  const [width, measure] = useWidth();
  return (
    <View role="toolbar" aria-label="Symbols" onLayout={measure} style={styles.dock} {...KEEP_FOCUS}>
      {SYMBOLS.slice(0, Math.max(6, Math.floor(width / TOUCH_SIZE))).map(({ label, text, name }) => (
        <Touchable
          key={text}
          aria-label={`Type ${name}`}
          tabIndex={-1}
          onPress={() => onPress(text)}
          style={styles.key}
        >
          <View style={styles.face}>
            <AppText variant="title" tone="accent" centered>
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  dock: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  key: { flex: 1, maxWidth: 72, padding: 3 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: CORNER.sm,
    borderWidth: 1,
    borderColor: accent.line,
    backgroundColor: accent.tint,
  },
}));
