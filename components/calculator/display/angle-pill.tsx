import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { updateSettings, useSettings } from '@/stores/settings';

import { DisplayText } from './display-text';

const UNITS = ['deg', 'rad'] as const;

export const AnglePill = memo(function AnglePill(): ReactNode {
  const styles = useStyles();
  const chosen = useSettings((settings) => settings.angleUnit);
  return (
    <View role="radiogroup" aria-label="Angle unit" style={styles.pill}>
      <View style={styles.track} />

      {UNITS.map((angleUnit) => (
        <Touchable
          key={angleUnit}
          role="radio"
          aria-checked={angleUnit === chosen}
          onPress={() => updateSettings({ angleUnit })}
          style={styles.target}
        >
          <View style={[styles.face, angleUnit === chosen && styles.chosen]}>
            <DisplayText variant="overline" ink={angleUnit === chosen ? 'inverse' : 'muted'} centered>
              {angleUnit.toUpperCase()}
            </DisplayText>
          </View>
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = themedStyles(({ display }) => ({
  pill: { flexDirection: 'row', marginLeft: -6, paddingHorizontal: 3 },
  // Slimmer than the targets that lie on it.
  track: {
    position: 'absolute',
    top: 6,
    right: 0,
    bottom: 6,
    left: 0,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: display.line,
    backgroundColor: display.pill,
  },
  target: { justifyContent: 'center' },
  face: { height: 26, justifyContent: 'center', paddingHorizontal: SPACE.sm, borderRadius: CORNER.round },
  chosen: { backgroundColor: display.text },
}));
