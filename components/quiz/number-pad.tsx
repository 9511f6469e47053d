import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { KEEP_FOCUS } from '@/components/ui/browser-props';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { CORNER, TOUCH_SIZE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { themedStyles } from '@/hooks/use-theme';
import { useSettings } from '@/stores/settings';

const DIGIT_ROWS = ['789', '456', '123'];
/** A row's share of the window's height, for each button size. */
const ROW_SHARES = { S: 0.06, M: 0.07, L: 0.08 };

interface NumberPadProps {
  readonly canCheck: boolean;
  readonly onEdit: (edit: (typed: string) => string) => void;
  readonly onCheck: () => void;
}

export function NumberPad({ canCheck, onEdit, onCheck }: NumberPadProps): ReactNode {
  const styles = useStyles();
  const share = useSettings((settings) => ROW_SHARES[settings.buttonSize]);
  const row = [styles.row, { height: Math.max(TOUCH_SIZE, Math.round(useLayout().height * share)) }];

  const digitKey = (digit: string): ReactNode => (
    <Touchable
      key={digit}
      aria-label={digit}
      style={styles.key}
      onPress={() => onEdit((typed) => typed + digit)}
    >
      <View style={styles.face}>
        <AppText variant="figure">{digit}</AppText>
      </View>
    </Touchable>
  );

  return (
    <View role="group" aria-label="Number pad" {...KEEP_FOCUS}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={row}>
          {digits.split('').map(digitKey)}
        </View>
      ))}
      <View style={row}>
        <Touchable aria-label="Minus" style={styles.key} onPress={() => onEdit((typed) => `-${typed}`)}>
          <View style={[styles.face, styles.tinted]}>
            <Icon name="remove" size={24} tone="accent" />
          </View>
        </Touchable>
        {digitKey('0')}
        <Touchable
          aria-label="Backspace"
          style={styles.key}
          onPress={() => onEdit((typed) => typed.slice(0, -1))}
        >
          <View style={[styles.face, styles.tinted]}>
            <Icon name="backspace-outline" size={24} tone="accent" />
          </View>
        </Touchable>
      </View>
      <Button label="Check" icon="checkmark" disabled={!canCheck} style={styles.check} onPress={onCheck} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  row: { flexDirection: 'row' },
  key: { flex: 1, padding: 3 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tinted: { borderColor: accent.line, backgroundColor: accent.tint },
  check: { margin: 3 },
}));
