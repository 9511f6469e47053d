import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import type { ChoiceProps } from './choice';
import { Touchable } from './touchable';

interface SegmentedProps<Key> extends ChoiceProps<Key> {
  /** Tabs switch what the screen shows; radios set a value. */
  readonly role?: 'tab' | 'radio';
}

export function Segmented<Key>({
  label,
  choices,
  value,
  onChange,
  role = 'tab',
}: SegmentedProps<Key>): ReactNode {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role={role}
            aria-label={choice.spokenLabel ?? choice.label}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              <AppText variant="label" tone={chosen ? 'onAccent' : 'muted'} centered>
                {choice.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, accent }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: CORNER.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  target: { flexGrow: 1, padding: 3 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.xl,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: accent.solid },
}));
