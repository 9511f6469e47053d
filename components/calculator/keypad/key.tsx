import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type Tone } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { KeyAction, KeyRole, KeySpec } from '@/constants/keypads';
import { CORNER, TYPEFACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';

import { useRepeat } from './use-repeat';

const TONES: Record<KeyRole, Tone> = {
  digit: 'text',
  letter: 'text',
  function: 'text',
  operator: 'accent',
  control: 'muted',
  clear: 'danger',
  commit: 'onAccent',
};

const ICON_SIZE = 22;

interface KeyProps {
  readonly spec: KeySpec;
  /** One of ten in a row, so its gaps and corners are smaller. */
  readonly narrow?: boolean;
  readonly onKey: (action: KeyAction) => void;
}

function labelKind({ role, label = '' }: KeySpec): 'sign' | 'figure' | 'word' | 'symbol' {
  if (role === 'operator' || /^[=^,°∞<>]$/.test(label)) return 'sign';
  if (role === 'digit') return 'figure';
  return /^[a-z]{2}/i.test(label) ? 'word' : 'symbol';
}

/** The gap around a key's face is part of its target, so no touch falls between two keys. */
export function Key({ spec, narrow, onKey }: KeyProps): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const { name, label, icon, role, action, width = 1, repeats } = spec;
  const press = (): void => onKey(action);
  const repeat = useRepeat(press);
  return (
    <Touchable
      aria-label={name}
      onPress={press}
      style={[styles.target, { flex: width }]}
      {...(repeats && repeat)}
    >
      <View style={[styles.face, styles[role], narrow && styles.narrow]}>
        {icon ? (
          <Icon name={icon} size={ICON_SIZE * textScale} tone={TONES[role]} />
        ) : (
          <AppText tone={TONES[role]} style={styles[labelKind(spec)]}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ name, colors, accent, textScale }) => {
  const raised = { backgroundColor: colors.card, borderColor: colors.line };
  const recessed = {
    backgroundColor: name === 'light' ? colors.well : colors.surface,
    borderColor: colors.line,
  };
  const lineHeight = 32 * textScale;
  return {
    target: { minWidth: 0 },
    face: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      margin: 3,
      borderRadius: CORNER.lg,
      borderWidth: 1,
    },
    narrow: { marginHorizontal: 2, borderRadius: CORNER.sm },
    digit: raised,
    letter: raised,
    function: recessed,
    control: recessed,
    clear: recessed,
    operator: { backgroundColor: accent.tint, borderColor: accent.line },
    commit: { backgroundColor: accent.solid, borderColor: accent.solid },
    // The typeface draws these small.
    sign: { fontFamily: TYPEFACE.medium, fontSize: 28 * textScale, lineHeight, userSelect: 'none' },
    figure: { fontFamily: TYPEFACE.bold, fontSize: 23 * textScale, lineHeight, userSelect: 'none' },
    symbol: { fontFamily: TYPEFACE.medium, fontSize: 19 * textScale, lineHeight, userSelect: 'none' },
    word: { fontFamily: TYPEFACE.semibold, fontSize: 15 * textScale, lineHeight, userSelect: 'none' },
  };
});
